import type { DailySummary } from '@baseline/contract/shared-items';
import { differenceBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { DateRange } from '../../domain/calendar';
import type { SummaryChange } from '../../domain/coaching/summary-changes';
import { insertRows } from '../insert-rows';
import type { Cache } from './cache';

/** Oldest first. SQLite does the comparing, so the days that are unchanged are never loaded. */
export async function readSummaryChanges(
  cache: Cache,
  coachId: string,
  { from, to }: DateRange,
): Promise<SummaryChange[]> {
  const rows = await cache
    .selectFrom('scores')
    .leftJoin('sharedSummaries as shared', (join) =>
      join.on('shared.coachId', '=', coachId).onRef('shared.date', '=', 'scores.date'),
    )
    .select(['scores.date', 'scores.sleep', 'scores.recovery', 'scores.strain'])
    .select(({ fn }) => [
      'shared.date as sharedDate',
      fn.coalesce('shared.sleep', 'shared.recovery').as('sharedWearableScore'),
    ])
    .where((row) => row.between('scores.date', from, to))
    .where(
      sql<boolean>`(scores.date, scores.sleep, scores.recovery, scores.strain)
        is not (shared.date, shared.sleep, shared.recovery, shared.strain)`,
    )
    .orderBy('scores.date')
    .execute();
  return rows.map(({ sharedDate, sharedWearableScore, ...summary }) => ({
    summary,
    isOnRecord: sharedDate !== null,
    replacesWearableScore: sharedWearableScore !== null,
  }));
}

export async function recordSummaries(
  cache: Cache,
  coachId: string,
  summaries: DailySummary[],
): Promise<void> {
  const rows = summaries.map((summary) => ({ ...summary, coachId }));
  const dates = summaries.map((summary) => summary.date);
  await cache.transaction().execute(async (transaction: Cache) => {
    await transaction
      .deleteFrom('sharedSummaries')
      .where('coachId', '=', coachId)
      .where('date', 'in', dates)
      .execute();
    await insertRows(transaction, 'sharedSummaries', rows);
  });
}

/** A date that is on record stays as it is, since a newer summary may be queued for it. */
export async function recordMissingSummaries(
  cache: Cache,
  coachId: string,
  summaries: DailySummary[],
): Promise<void> {
  const onRecord = await cache
    .selectFrom('sharedSummaries')
    .select('date')
    .where('coachId', '=', coachId)
    .execute();
  await recordSummaries(
    cache,
    coachId,
    differenceBy(summaries, onRecord, ({ date }) => date),
  );
}

export async function forgetSummaries(cache: Cache, coachId: string): Promise<void> {
  await cache.deleteFrom('sharedSummaries').where('coachId', '=', coachId).execute();
}

export async function forgetAllSummaries(cache: Cache): Promise<void> {
  await cache.deleteFrom('sharedSummaries').execute();
}
