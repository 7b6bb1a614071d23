import type { ReactNode } from 'react';

import { MIN_RATE_SPAN_DAYS, RECENT_DAYS, type BodyTrend } from '../../domain/body/body-trend';
import type { BodyUnit } from '../../domain/body/body-value';
import { Stats, type Stat } from '../../ui/stats';
import { Text } from '../../ui/text';
import { formatBodyChange } from './body-labels';
import { rangeLabel } from './body-ranges';

function rateStat(rate: number, overDays: number, unit: BodyUnit): Stat {
  return { label: `Per week, over ${rangeLabel(overDays)}`, value: formatBodyChange(rate, unit) };
}

export function WeeklyRates({ trend, unit }: { trend: BodyTrend; unit: BodyUnit }): ReactNode {
  const { rangeDays, weeklyRate, recentWeeklyRate } = trend;
  if (weeklyRate === null) {
    return (
      <Text variant="caption" color="textMuted">
        The weekly rate needs two values at least {MIN_RATE_SPAN_DAYS} days apart.
      </Text>
    );
  }
  const stats = [rateStat(weeklyRate, rangeDays, unit)];
  if (rangeDays > RECENT_DAYS && recentWeeklyRate !== null) {
    stats.push(rateStat(recentWeeklyRate, RECENT_DAYS, unit));
  }
  return <Stats stats={stats} />;
}
