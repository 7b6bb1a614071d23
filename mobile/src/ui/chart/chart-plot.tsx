import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { DatedValue } from '../../domain/daily-series';
import { DAYS_PER_WEEK } from '../../domain/durations';
import type { ColorRole } from '../tokens';
import { useColors } from '../use-colors';
import type { ChartData } from './chart-data';
import { areaPath, dotsPath, linePath, PLOT_HEIGHT, type ChartScales } from './chart-geometry';
import { ChartShade } from './chart-shade';

const CROWDED_POINT_COUNT = 45;
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface ChartPlotProps {
  data: ChartData;
  scales: ChartScales;
  width: number;
  selected: DatedValue;
}

export function ChartPlot({ data, scales, width, selected }: ChartPlotProps): ReactNode {
  const colors = useColors();
  const { points, sevenDayAverage, goal, maxGapDays = 1 } = data;
  const stroke = colors[data.color];
  const colorOf = (point: DatedValue): ColorRole => data.pointColor?.(point.value) ?? data.color;
  const dotSize = points.length > CROWDED_POINT_COUNT ? 2.5 : 5.5;
  const shadePath = sevenDayAverage
    ? areaPath(sevenDayAverage, DAYS_PER_WEEK, scales)
    : areaPath(points, maxGapDays, scales);
  const selectedX = scales.x(selected.date);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <ChartShade path={shadePath} color={stroke} />
      {scales.valueTicks.map((tick) => (
        <Line
          key={tick}
          x2={width}
          y1={scales.y(tick)}
          y2={scales.y(tick)}
          stroke={colors.separator}
        />
      ))}
      <Line x1={selectedX} x2={selectedX} y2={PLOT_HEIGHT} stroke={colors.textMuted} />
      {goal !== undefined && (
        <Line
          testID="goal-line"
          x2={width}
          y1={scales.y(goal)}
          y2={scales.y(goal)}
          stroke={colors.positive}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      )}
      <Path
        {...ROUND_STROKE}
        d={linePath(points, maxGapDays, scales)}
        stroke={stroke}
        strokeWidth={sevenDayAverage ? 1.25 : 2.5}
        opacity={sevenDayAverage ? 0.3 : 1}
      />
      {uniq(points.map(colorOf)).map((color) => (
        <Path
          {...ROUND_STROKE}
          key={color}
          d={dotsPath(
            points.filter((point) => colorOf(point) === color),
            scales,
          )}
          stroke={colors[color]}
          strokeWidth={dotSize}
          opacity={0.75}
        />
      ))}
      {sevenDayAverage && (
        <Path
          {...ROUND_STROKE}
          testID="average-line"
          d={linePath(sevenDayAverage, DAYS_PER_WEEK, scales)}
          stroke={stroke}
          strokeWidth={3}
        />
      )}
      <Circle
        cx={selectedX}
        cy={scales.y(selected.value)}
        r={5}
        fill={colors.surface}
        stroke={colors[colorOf(selected)]}
        strokeWidth={3}
      />
    </Svg>
  );
}
