import type { DailySummary } from '@baseline/contract/shared-items';
import type { ReactNode } from 'react';

import { SCORE_KINDS } from '../../../domain/scores/daily-score';
import { formatDate } from '../../../ui/format-time';
import { SCORE_TITLES } from '../../../ui/score-look';
import { Stats } from '../../../ui/stats';
import { Text } from '../../../ui/text';

/** Shows every field of a daily summary as it is sent. */
export function SummaryPreview({ summary }: { summary: DailySummary }): ReactNode {
  const stats = SCORE_KINDS.map((kind) => ({
    label: SCORE_TITLES[kind],
    value: String(summary[kind] ?? '–'),
  }));
  return (
    <>
      <Text variant="strong">{formatDate(summary.date, 'full')}</Text>
      <Stats stats={stats} />
    </>
  );
}
