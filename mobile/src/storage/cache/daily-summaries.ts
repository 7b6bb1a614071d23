import type { DailySummary } from '@baseline/contract/shared-items';

import type { DateRange } from '../../domain/calendar';
import type { Cache } from './cache';

/** Oldest first. A date that lost all its scores is among them, and one never scored is not. */
export function readDailySummaries(cache: Cache, { from, to }: DateRange): Promise<DailySummary[]> {
  return cache
    .selectFrom('scores')
    .select(['date', 'sleep', 'recovery', 'strain'])
    .where((row) => row.between('date', from, to))
    .orderBy('date')
    .execute();
}
