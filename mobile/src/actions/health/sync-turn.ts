import type { ZoneHistory } from '../../domain/health/zone-history';
import { HealthStoreBusyError } from '../../ports/health-store';
import { noteZone } from '../../storage/log/settings/zone-changes';
import type { Services } from '../services';

export const HEALTH_SYNC_TURN = 'healthSync';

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
