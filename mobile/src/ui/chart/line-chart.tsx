import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

import type { LocalDate } from '../../domain/calendar';
import { formatDate } from '../format-time';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { AxisLabel, DateAxis, ValueAxis } from './chart-axes';
import type { ChartData } from './chart-data';
import { createScales, extentOf, nearestPoint, VALUE_AXIS_WIDTH } from './chart-geometry';
import { ChartLegend } from './chart-legend';
import { ChartPlot } from './chart-plot';

const WIDTH_BEFORE_LAYOUT = 220;

function spokenSummary({ title, range, points, formatValue }: ChartData): string {
  const values = points.map((point) => point.value);
  const dates = `${formatDate(range.from, 'full')} to ${formatDate(range.to, 'full')}`;
  return `${title} chart, ${dates}. Lowest ${formatValue(Math.min(...values))}, highest ${formatValue(Math.max(...values))}.`;
}

function drawnValues({ points, sevenDayAverage = [], goal }: ChartData): number[] {
  const values = [...points, ...sevenDayAverage].map((point) => point.value);
  return goal === undefined ? values : [...values, goal];
}

/** Shows the latest value until the user taps or drags to another. */
export function LineChart(data: ChartData): ReactNode {
  const [plotWidth, setPlotWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { points, range } = data;
  const selected = points.find((point) => point.date === selectedDate) ?? points.at(-1);
  if (!selected) return null;

  const scales = createScales(range, data.extent ?? extentOf(drawnValues(data)), plotWidth);
  const value = data.formatValue(selected.value);
  const date = formatDate(selected.date, 'full');

  const selectTouched = ({ nativeEvent }: GestureResponderEvent): void => {
    setSelectedDate(nearestPoint(points, nativeEvent.locationX, scales)?.date);
  };
  const selectNeighbour = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedDate((points[points.indexOf(selected) + step] ?? selected).date);
  };

  return (
    <Column gap="medium">
      <Row justify="space-between" align="flex-end">
        <Column gap="none" grow>
          <Text variant="caption" color="textMuted">
            {date}
          </Text>
          <Text variant="title">{value}</Text>
        </Column>
        <AxisLabel>{data.unit}</AxisLabel>
      </Row>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={spokenSummary(data)}
        aria-valuetext={`${date}: ${value}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={selectNeighbour}
        onLayout={({ nativeEvent }) =>
          setPlotWidth(Math.max(0, nativeEvent.layout.width - VALUE_AXIS_WIDTH))
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouched}
        onResponderMove={selectTouched}
      >
        <Column gap="tiny" style={{ pointerEvents: 'none' }}>
          <ChartPlot data={data} scales={scales} width={plotWidth} selected={selected} />
          <ValueAxis scales={scales} />
          <DateAxis scales={scales} range={range} />
        </Column>
      </View>
      <ChartLegend data={data} date={selected.date} />
    </Column>
  );
}
