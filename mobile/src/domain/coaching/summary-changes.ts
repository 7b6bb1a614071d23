import type { DailySummary } from '@baseline/contract/shared-items';
import { partition } from 'es-toolkit';

import type { LocalDate } from '../calendar';

/** A day whose scores differ from the phone's record of what a coach was given. */
export interface SummaryChange {
  summary: DailySummary;
  isOnRecord: boolean;
  /** The summary on record has a Sleep or a Recovery. */
  replacesWearableScore: boolean;
}

export interface DueSummaries {
  summaries: DailySummary[];
  /** The coach has a day that is not on record, so only the server knows whether it changed. */
  needsCopyCheck: boolean;
}

export function hasScore({ sleep, recovery, strain }: DailySummary): boolean {
  return (sleep ?? recovery ?? strain) !== null;
}

/**
 * While the health cache is being rebuilt, its scores lack readings, so they replace no summary
 * that was made from a wearable's.
 */
export function chooseDueSummaries(
  changes: SummaryChange[],
  sentDates: Set<LocalDate>,
  isHealthDataComplete: boolean,
): DueSummaries {
  const [certain, uncertain] = partition(
    changes,
    (change) => change.isOnRecord || !sentDates.has(change.summary.date),
  );
  return {
    summaries: certain
      .filter((change) => isHealthDataComplete || !change.replacesWearableScore)
      .map((change) => change.summary),
    needsCopyCheck: uncertain.length > 0,
  };
}
