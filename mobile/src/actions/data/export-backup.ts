import { BACKUP_FORMAT, BACKUP_VERSION } from '../../domain/backup/backup-schema';
import { readScoreValues } from '../../storage/cache/scores';
import { readBelongings } from '../../storage/log/belongings';
import { readAllWorkouts } from '../../storage/log/workouts/all-workouts';
import { BEFORE_ALL_DATES } from '../../storage/rescore-requests';
import type { Services } from '../services';
import { todayOn } from '../today';
import { requireNoRunningWorkout } from './require-no-workout';

export async function exportBackup(services: Services): Promise<void> {
  const { log, cache, clock, files } = services;
  requireNoRunningWorkout(services);
  const today = todayOn(clock);
  const dailyScores = await readScoreValues(cache, { from: BEFORE_ALL_DATES, to: today });
  const backup = await log.transaction().execute(async (transaction) => ({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAtMs: clock.nowMs(),
    ...(await readBelongings(transaction)),
    workouts: await readAllWorkouts(transaction, clock),
    dailyScores,
  }));
  await files.shareJson(`baseline-${today}.json`, JSON.stringify(backup));
}
