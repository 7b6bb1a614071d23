import { chunk } from 'es-toolkit';

import type { Backup } from '../../domain/backup/backup-schema';
import { checkBackupAsWhole, parseBackup, parseWorkout } from '../../domain/backup/parse-backup';
import type { Workout } from '../../domain/workouts/workout';
import type { PickedFile } from '../../ports/files';
import { readPickedText } from '../read-picked-text';
import type { Services } from '../services';
import { requireNoRunningWorkout } from './require-no-workout';

const WORKOUTS_PER_CHECK = 100;

/** Checks the whole file and changes nothing. */
export async function readBackup(
  services: Services,
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<Backup> {
  requireNoRunningWorkout(services);
  const unchecked = parseBackup(await readPickedText(file));
  const workouts: Workout[] = [];
  for (const batch of chunk(unchecked.workouts, WORKOUTS_PER_CHECK)) {
    for (const workout of batch) workouts.push(parseWorkout(workout, workouts.length));
    onProgress(workouts.length / unchecked.workouts.length);
    await services.clock.pause(0);
  }
  const backup = { ...unchecked, workouts };
  checkBackupAsWhole(backup);
  return backup;
}
