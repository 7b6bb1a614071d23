import type { Kysely } from 'kysely';

import type { LocalDate } from '../../domain/calendar';
import type { ReadState } from '../../domain/google-health/read-state';
import type { BodyMean } from '../../domain/health/body-means';
import type { SampleType } from '../../domain/health/samples';
import type { SyncState } from '../../domain/health/sync-plan';
import type { VitalKind } from '../../domain/health/vitals';
import type { DayScoreValues } from '../../domain/scores/daily-score';
import type { RescoreTables } from '../rescore-requests';

export interface CacheTables extends RescoreTables {
  syncStates: SyncState;
  sampleDays: { utcDay: number; type: SampleType; samplesJson: string };
  heartRateDays: { utcDay: number; bpmByMinute: Uint8Array };
  secondServiceValues: { date: LocalDate; kind: VitalKind; value: number };
  secondServiceReads: ReadState;
  healthDays: { date: LocalDate; hasNight: 0 | 1; dayJson: string };
  bodyMeans: BodyMean;
  scores: DayScoreValues & { scoresJson: string };
  /** What was last queued for each coach. It is here so that no backup carries the scores. */
  sharedSummaries: DayScoreValues & { coachId: string };
}

/** The database of what was read from wearables, or a transaction on it. */
export type Cache = Kysely<CacheTables>;
