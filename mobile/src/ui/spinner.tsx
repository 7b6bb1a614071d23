import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useColors } from './use-colors';

/** Left to itself, Android would draw it in the system's accent colour. */
export function Spinner(props: ActivityIndicatorProps): ReactNode {
  return <ActivityIndicator color={useColors().textMuted} {...props} />;
}
