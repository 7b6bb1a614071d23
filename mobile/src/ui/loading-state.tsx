import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { SPACE } from './tokens';
import { useColors } from './use-colors';

export function LoadingState(): ReactNode {
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      color={useColors().textMuted}
      style={{ flexGrow: 1, padding: SPACE.huge }}
    />
  );
}
