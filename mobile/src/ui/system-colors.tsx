import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from './tokens';
import { ColorsContext } from './use-colors';

/** Has everything inside it follow the phone's light or dark setting. */
export function SystemColors({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
