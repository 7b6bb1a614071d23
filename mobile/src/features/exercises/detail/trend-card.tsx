import { useState, type ReactNode } from 'react';

import { daysEndingOn } from '../../../domain/calendar';
import type { ExerciseTrend } from '../../../domain/exercises/trend';
import { fromKg } from '../../../domain/units';
import type { RecordKind } from '../../../domain/workouts/records';
import { Card } from '../../../ui/card';
import { LineChart } from '../../../ui/chart/line-chart';
import { formatNumber } from '../../../ui/format-number';
import { RECORD_NAMES } from '../../../ui/format-set';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { useSettings } from '../../shell/use-settings';

const SPANS = [
  { value: 91, label: '3 months' },
  { value: 365, label: '1 year' },
  { value: null, label: 'All' },
];

/** A lift is done about once a week, so only a longer break shows as a gap. */
const MAX_GAP_DAYS = 35;

const OTHER_UNITS: Partial<Record<RecordKind, string>> = { mostReps: 'reps', longestSeconds: 's' };

/** Its span ends on the latest workout, so that a lift that was set aside still has a chart. */
export function TrendCard({ trend: { kind, points } }: { trend: ExerciseTrend }): ReactNode {
  const { unit: weightUnit } = useSettings();
  const [spanDays, setSpanDays] = useState<number | null>(365);
  const lastDate = points.at(-1)?.date;
  if (lastDate === undefined) return null;

  const span = spanDays === null ? null : daysEndingOn(lastDate, spanDays);
  const unit = OTHER_UNITS[kind] ?? weightUnit;
  const shown = points
    .filter(({ date }) => span === null || date >= span.from)
    .map(({ date, value }) => ({
      date,
      value: unit === weightUnit ? fromKg(value, weightUnit) : value,
    }));
  return (
    <Card>
      <Text role="heading" variant="strong">
        {RECORD_NAMES[kind]}
      </Text>
      <LineChart
        title={RECORD_NAMES[kind]}
        unit={unit}
        range={{ from: shown[0]?.date ?? lastDate, to: lastDate }}
        points={shown}
        color="strain"
        maxGapDays={MAX_GAP_DAYS}
        formatValue={(value) => `${formatNumber(value, 1)} ${unit}`}
      />
      <SegmentedControl label="Range" options={SPANS} value={spanDays} onChange={setSpanDays} />
    </Card>
  );
}
