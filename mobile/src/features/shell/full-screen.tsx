import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '../../ui/use-colors';

/** The ground for what shows outside any navigator. */
export function FullScreen({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ flex: 1, backgroundColor: useColors().background }}>{children}</View>;
}
