import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { LocalDate } from '../../domain/calendar';
import { Row } from '../layout';
import { Text } from '../text';
import type { ColorRole } from '../tokens';
import { useColors } from '../use-colors';
import type { ChartData } from './chart-data';

interface LegendEntryProps {
  label: string;
  color: ColorRole;
  dashes?: string;
}

function LegendEntry({ label, color, dashes }: LegendEntryProps): ReactNode {
  return (
    <Row>
      <Svg width={17} height={4}>
        <Line
          x2={17}
          y1={2}
          y2={2}
          stroke={useColors()[color]}
          strokeWidth={3}
          strokeDasharray={dashes}
        />
      </Svg>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({ data, date }: { data: ChartData; date: LocalDate }): ReactNode {
  const average = data.sevenDayAverage?.find((point) => point.date === date);
  if (!average && data.goal === undefined) return null;
  return (
    <Row wrap gap="medium">
      {average && (
        <LegendEntry
          label={`7-day average ${data.formatValue(average.value)}`}
          color={data.color}
        />
      )}
      {data.goal !== undefined && (
        <LegendEntry label={`Goal ${data.formatValue(data.goal)}`} color="positive" dashes="6 5" />
      )}
    </Row>
  );
}
