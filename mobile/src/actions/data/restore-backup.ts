import { chunk } from 'es-toolkit';

import type { Backup } from '../../domain/backup/backup-schema';
import { checkNothingRepeats, parseBackup, parseWorkout } from '../../domain/backup/parse-backup';
import { UserError } from '../../domain/user-error';
import type { Workout } from '../../domain/workouts/workout';
import type { PickedFile } from '../../ports/files';
import { replaceBelongings } from '../../storage/log/belongings';
import { insertWorkouts } from '../../storage/log/workouts/insert-workouts';
import { BEFORE_ALL_DATES, requestRescore } from '../../storage/rescore-requests';
import { TOPICS } from '../changes';
import { clearHealthCache } from '../health/clear-health-cache';
import type { Services } from '../services';
import { requireNoRunningWorkout } from './require-no-workout';

/** About 350,000 sets, where ten years of hard training are 50,000. */
const MAX_BACKUP_MB = 50;
const BYTES_PER_MB = 1_000_000;
const WORKOUTS_PER_BATCH = 100;

type OnProgress = (fraction: number) => void;

/** Checks the whole file and changes nothing. */
export async function readBackup(
  services: Services,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<Backup> {
  requireNoRunningWorkout(services);
  if (file.sizeBytes > MAX_BACKUP_MB * BYTES_PER_MB) {
    throw new UserError(
      `This file is over ${MAX_BACKUP_MB} MB, the largest backup that can be restored.`,
    );
  }
  const unchecked = parseBackup(await file.readText());
  const workouts: Workout[] = [];
  for (const batch of chunk(unchecked.workouts, WORKOUTS_PER_BATCH)) {
    for (const workout of batch) workouts.push(parseWorkout(workout, workouts.length));
    onProgress(workouts.length / unchecked.workouts.length);
    await services.clock.pause(0);
  }
  const backup = { ...unchecked, workouts };
  checkNothingRepeats(backup);
  return backup;
}

/** Replaces what the user made, all or nothing. The next refresh works out the scores afresh. */
export async function restoreBackup(
  services: Services,
  backup: Backup,
  onProgress: OnProgress,
): Promise<void> {
  await services.log.transaction().execute(async (transaction) => {
    await replaceBelongings(transaction, backup);
    await requestRescore(transaction, BEFORE_ALL_DATES);
    const batches = chunk(backup.workouts, WORKOUTS_PER_BATCH);
    for (const [index, batch] of batches.entries()) {
      await insertWorkouts(transaction, batch);
      onProgress((index + 1) / batches.length);
      await services.clock.pause(0);
    }
  });
  services.settings.setState(backup.settings);
  services.changes.announce(...TOPICS);
  // The cache's days were cut by the zone changes that have just been replaced.
  await clearHealthCache(services);
}
