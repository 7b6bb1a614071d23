import { removeImport } from '../../storage/log/import/remove-import';
import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import type { ImportPreview } from './preview-import';
import { storeImport } from './store-import';

/** It never fails: the change is saved, and the next refresh scores whatever is still due. */
async function followChange(services: Services): Promise<void> {
  services.changes.announce('workouts', 'exercises');
  await Promise.allSettled([rescore(services)]);
}

/** Gives the number of workouts added. */
export async function confirmImport(
  services: Services,
  preview: ImportPreview,
  onProgress?: (fraction: number) => void,
): Promise<number> {
  const workoutCount = await storeImport(services, preview, onProgress);
  await followChange(services);
  return workoutCount;
}

export async function undoImport(services: Services, importId: string): Promise<void> {
  await services.log.transaction().execute((transaction) => removeImport(transaction, importId));
  await followChange(services);
}
