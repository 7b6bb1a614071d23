import type { ReactNode } from 'react';

import type { BodyOverview } from '../../actions/body/read-body-overview';
import { toShownValue, type BodyUnit } from '../../domain/body/body-value';
import type { DatedValue } from '../../domain/daily-series';
import { LineChart } from '../../ui/chart/line-chart';
import { formatShownValue, METRIC_TITLES } from './body-labels';

interface TrendChartProps {
  overview: BodyOverview;
  unit: BodyUnit;
}

export function TrendChart({ overview, unit }: TrendChartProps): ReactNode {
  const { metric, trend, goal } = overview;
  const inShownUnit = ({ date, value }: DatedValue): DatedValue => ({
    date,
    value: toShownValue(value, unit),
  });
  return (
    <LineChart
      // The day that was tapped on one chart is not carried over to another.
      key={`${metric} ${trend.rangeDays}`}
      title={METRIC_TITLES[metric]}
      unit={unit}
      color="body"
      range={trend.range}
      points={trend.days.map(inShownUnit)}
      sevenDayAverage={trend.sevenDayAverage.map(inShownUnit)}
      goal={goal === null ? undefined : toShownValue(goal, unit)}
      formatValue={(shownValue) => formatShownValue(shownValue, unit)}
    />
  );
}
