import { DEFAULT_SETTINGS } from '../../domain/settings';
import { eraseDeletedRows } from '../../storage/erase-deleted-rows';
import { emptyLog } from '../../storage/log/empty-log';
import { TOPICS } from '../changes';
import { abandonGoogleHealth } from '../google-health/disconnect-google-health';
import { clearHealthCache } from '../health/clear-health-cache';
import type { Services } from '../services';
import { clearWidgets } from '../widgets/update-widgets';
import { reloadActiveWorkout } from '../workouts/edit-active-workout';
import { removeSecrets } from './remove-secrets';

/** Leaves the health store alone. Resetting the settings returns the app to onboarding. */
export async function deleteLocalData(services: Services): Promise<void> {
  // The log goes late, so that after a failure the user is still in Settings to try again.
  await abandonGoogleHealth(services);
  await removeSecrets(services);
  await services.files.clearTemporary();
  await clearHealthCache(services);
  await emptyLog(services.log);

  services.settings.setState(DEFAULT_SETTINGS);
  await reloadActiveWorkout(services);
  services.changes.announce(...TOPICS);

  // A sync may have run since the first clearing. With the settings reset, no other can.
  await clearHealthCache(services);
  await clearWidgets(services);
  await eraseDeletedRows(services.log);
}
