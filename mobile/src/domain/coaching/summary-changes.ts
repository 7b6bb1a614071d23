import type { DailySummary } from '@baseline/contract/shared-items';

import type { LocalDate } from '../calendar';

export interface SummaryChange {
  date: LocalDate;
  /** JSON. Null when the date no longer has any score. */
  payload: string | null;
}

function payloadOf({ date, sleep, recovery, strain }: DailySummary): string | null {
  const hasScore = (sleep ?? recovery ?? strain) !== null;
  return hasScore ? JSON.stringify({ date, sleep, recovery, strain }) : null;
}

function isFromWearable(payload: string): boolean {
  const { sleep, recovery }: DailySummary = JSON.parse(payload);
  return (sleep ?? recovery) !== null;
}

/**
 * The summaries that differ from what the coach was given. While the health cache is being rebuilt,
 * its scores lack readings, so they replace no summary that was made from a wearable's.
 */
export function findSummaryChanges(
  summaries: DailySummary[],
  sharedPayloads: Map<LocalDate, string>,
  isHealthDataComplete: boolean,
): SummaryChange[] {
  return summaries
    .map((summary) => ({ date: summary.date, payload: payloadOf(summary) }))
    .filter(({ date, payload }) => {
      const shared = sharedPayloads.get(date) ?? null;
      if (payload === shared) return false;
      return shared === null || isHealthDataComplete || !isFromWearable(shared);
    });
}
