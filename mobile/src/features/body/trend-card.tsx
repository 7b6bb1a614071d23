import type { ReactNode } from 'react';

import type { BodyOverview } from '../../actions/body/read-body-overview';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { formatDate } from '../../ui/format-time';
import { SegmentedControl } from '../../ui/segmented-control';
import { useServices } from '../shell/services-context';
import { formatBodyValue, metricName } from './body-labels';
import { RANGE_OPTIONS } from './body-ranges';
import { TrendChart } from './trend-chart';
import { useBodyUnit } from './use-body-unit';
import { WeeklyRates } from './weekly-rates';

interface TrendCardProps {
  overview: BodyOverview;
  onChooseRange(rangeDays: number): void;
}

export function TrendCard({ overview, onChooseRange }: TrendCardProps): ReactNode {
  const { metric, latest, trend } = overview;
  const { healthStore } = useServices();
  const unit = useBodyUnit(metric);

  if (!latest) {
    return (
      <Card>
        <EmptyState
          icon="scale-outline"
          title="No measurements yet"
          message={`Add an entry, or use a scale that shares with ${healthStore.name}.`}
        />
      </Card>
    );
  }
  const hasDaysInRange = trend.days.length > 0;
  return (
    <Card>
      {hasDaysInRange ? (
        <TrendChart overview={overview} unit={unit} />
      ) : (
        <EmptyState
          icon="scale-outline"
          title="Nothing in this range"
          message={`Your latest ${metricName(metric)} is ${formatBodyValue(latest.value, unit)}, from ${formatDate(latest.date, 'full')}.`}
        />
      )}
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={trend.rangeDays}
        onChange={onChooseRange}
      />
      {hasDaysInRange && <WeeklyRates trend={trend} unit={unit} />}
    </Card>
  );
}
