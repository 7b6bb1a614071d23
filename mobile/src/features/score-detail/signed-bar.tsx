import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

/** Grows from the middle: to the right for a fraction up to 1, to the left for one down to −1. */
export function SignedBar({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  const side = fraction > 0 ? styles.rightwards : styles.leftwards;
  const backgroundColor = fraction > 0 ? colors.recoveryHigh : colors.recoveryLow;
  return (
    <View style={[styles.track, { backgroundColor: colors.field }]}>
      <View style={[styles.bar, side, { backgroundColor, width: `${Math.abs(fraction) * 50}%` }]} />
      <View style={[styles.middle, { backgroundColor: colors.textMuted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  bar: { position: 'absolute', height: 8 },
  rightwards: { left: '50%', borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  leftwards: { right: '50%', borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
  middle: { width: 2, height: 14, borderRadius: 1 },
});
