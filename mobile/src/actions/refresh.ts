import { syncCoaching } from './coaching/sync-coaching';
import { syncGoogleHealth } from './google-health/sync-google-health';
import { syncRecent } from './health/sync-recent';
import type { Services } from './services';
import { updateWidgets } from './widgets/update-widgets';
import { copyWorkoutsToHealthStore } from './workouts/copy-to-health-store';

const STEPS = {
  readHealthStore: syncRecent,
  syncGoogleHealth,
  copyWorkoutsToHealthStore,
  updateWidgets,
} satisfies Record<string, (services: Services) => Promise<unknown>>;

export type RefreshFailures = Partial<Record<keyof typeof STEPS | 'syncCoaching', Error>>;

/**
 * Brings everything up to date, with or without a screen. The steps run side by side, so one that
 * is slow or fails does not hold up the others.
 */
export async function refresh(services: Services): Promise<RefreshFailures> {
  const failures: Record<string, Error> = {};
  await Promise.all(
    Object.entries(STEPS).map(([name, step]) =>
      step(services).catch((error: Error) => (failures[name] = error)),
    ),
  );
  // Last, so that scores worked out in a background wake leave in that same wake.
  await syncCoaching(services).catch((error: Error) => (failures.syncCoaching = error));
  return failures;
}
