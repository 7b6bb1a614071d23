import type { DailySummary, SharedSession } from '@baseline/contract/shared-items';

import type { LocalDate } from '../../domain/calendar';
import { toSharedSession } from '../../domain/coaching/shared-session';
import { readDailySummaries } from '../../storage/cache/daily-summaries';
import { readWorkoutsPage } from '../../storage/log/workouts/workout-reports';
import type { Services } from '../services';

export interface SharingPreview {
  session: SharedSession | null;
  summary: DailySummary;
}

/** The latest workout and today's scores, made by the same code as the items that are sent. */
export async function readSharingPreview(
  { log, cache }: Services,
  today: LocalDate,
): Promise<SharingPreview> {
  const [workout] = await readWorkoutsPage(log);
  const [summary] = await readDailySummaries(cache, { from: today, to: today });
  return {
    session: workout ? toSharedSession(workout) : null,
    summary: summary ?? { date: today, sleep: null, recovery: null, strain: null },
  };
}
