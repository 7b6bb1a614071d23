import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './use-colors';

export function Separator(): ReactNode {
  return (
    <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().separator }} />
  );
}
