import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toKg, type WeightUnit } from '../../../domain/units';
import { Row } from '../../../ui/layout';
import { RADIUS } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';

const LARGEST_PLATE = { weightKg: 25, height: 112, width: 26 };

/** A drawing of one end of the loaded bar. */
export function BarSleeve({ plates, unit }: { plates: number[]; unit: WeightUnit }): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden gap="hair" style={styles.drawing}>
      <View style={[styles.bar, { backgroundColor: colors.separator }]} />
      <View style={[styles.collar, { backgroundColor: colors.textMuted }]} />
      {plates.map((plate, index) => {
        const scale = Math.cbrt(toKg(plate, unit) / LARGEST_PLATE.weightKg);
        const size = { height: LARGEST_PLATE.height * scale, width: LARGEST_PLATE.width * scale };
        return (
          <View key={index} style={[styles.plate, size, { backgroundColor: colors.strain }]} />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { height: LARGEST_PLATE.height },
  bar: { position: 'absolute', left: 0, right: 0, height: 12, borderRadius: RADIUS.small },
  collar: { marginLeft: '28%', width: 10, height: 30, borderRadius: RADIUS.small },
  plate: { flexShrink: 1, borderRadius: RADIUS.small },
});
