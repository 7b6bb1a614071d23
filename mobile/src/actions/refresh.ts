import { syncCoaching } from './coaching/sync-coaching';
import { syncGoogleHealth } from './google-health/sync-google-health';
import { syncRecent } from './health/sync-recent';
import type { Services } from './services';
import { updateWidgets } from './widgets/update-widgets';
import { copyWorkoutsToHealthStore } from './workouts/copy-to-health-store';

/** Fails only if reading the health store does. The other steps stay due for the next refresh. */
export async function refreshOnPhone(services: Services): Promise<void> {
  const otherSteps = Promise.allSettled([
    copyWorkoutsToHealthStore(services),
    updateWidgets(services),
  ]);
  await syncRecent(services).finally(() => otherSteps);
}

/** Never fails: each service keeps its own state for its screen. */
export async function refreshOnline(services: Services): Promise<void> {
  // Google goes first, so that a coach is sent a Recovery that includes its HRV.
  await Promise.allSettled([syncGoogleHealth(services)]);
  await Promise.allSettled([syncCoaching(services)]);
}

/** Brings everything up to date without any screen. A step that fails does not stop the others. */
export async function refresh(services: Services): Promise<void> {
  await refreshOnPhone(services).finally(() => refreshOnline(services));
}
