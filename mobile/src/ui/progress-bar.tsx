import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorRole } from './tokens';
import { useColors } from './use-colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Leave it out where the text beside the bar already says the same. */
  label?: string;
  color?: ColorRole;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.field }]}
    >
      <View style={[styles.bar, { backgroundColor: colors[color], width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
