import type { ZoneHistory } from '../../domain/health/zone-history';
import { HealthStoreBusyError } from '../../ports/health-store';
import { noteZone } from '../../storage/log/settings/zone-changes';
import { SCORING_TURN } from '../scores/rescore';
import type { Services } from '../services';
import type { InTurn } from '../turns';

const HEALTH_SYNC_TURN = 'healthSync';

/** A sync is postponed until onboarding is over, and while the phone is locked or out of quota. */
export type SyncOutcome = 'done' | 'postponed';

/** Notes the phone's zone, and runs one piece of syncing while no other runs. */
export function inSyncTurn<Result>(
  { inTurn, settings, log, clock }: Services,
  work: (zones: ZoneHistory) => Promise<Result>,
): Promise<Result | 'postponed'> {
  return inTurn(HEALTH_SYNC_TURN, async () => {
    if (settings.getState().disclaimerAcceptedAtMs === null) return 'postponed';
    try {
      return await work(await noteZone(log, { fromMs: clock.nowMs(), zone: clock.zone() }));
    } catch (error) {
      if (error instanceof HealthStoreBusyError) return 'postponed';
      throw error;
    }
  });
}

/** Takes both turns, always in this order: two callers in opposite orders would wait for ever. */
export function withoutSyncOrScoring(inTurn: InTurn, work: () => Promise<void>): Promise<void> {
  return inTurn(HEALTH_SYNC_TURN, () => inTurn(SCORING_TURN, work));
}
