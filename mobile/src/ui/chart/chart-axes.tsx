import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { daysBetween, type DateRange } from '../../domain/calendar';
import { formatNumber } from '../format-number';
import { formatDate } from '../format-time';
import { Row } from '../layout';
import { Text } from '../text';
import { PLOT_HEIGHT, VALUE_AXIS_WIDTH, type ChartScales } from './chart-geometry';

const LABEL_HEIGHT = 20;
const LONG_RANGE_DAYS = 180;

export function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="axis" color="textMuted" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

export function ValueAxis({ scales }: { scales: ChartScales }): ReactNode {
  return (
    <View style={styles.valueAxis}>
      {scales.valueTicks.map((tick) => (
        <View key={tick} style={[styles.valueLabel, { top: scales.y(tick) - LABEL_HEIGHT / 2 }]}>
          <AxisLabel>{formatNumber(tick, 1)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

export function DateAxis({ scales, range }: { scales: ChartScales; range: DateRange }): ReactNode {
  const style = daysBetween(range.from, range.to) > LONG_RANGE_DAYS ? 'month' : 'day';
  return (
    <Row justify={scales.dateTicks.length > 1 ? 'space-between' : 'center'} style={styles.dateAxis}>
      {scales.dateTicks.map((date) => (
        <AxisLabel key={date}>{formatDate(date, style)}</AxisLabel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  valueAxis: { position: 'absolute', right: 0, width: VALUE_AXIS_WIDTH, height: PLOT_HEIGHT },
  valueLabel: { position: 'absolute', right: 0, height: LABEL_HEIGHT, justifyContent: 'center' },
  dateAxis: { marginRight: VALUE_AXIS_WIDTH },
});
