import { BACKUP_FORMAT, BACKUP_VERSION } from '../../domain/backup/backup-schema';
import type { Workout } from '../../domain/workouts/workout';
import { readScoreValues } from '../../storage/cache/scores';
import { readBelongings } from '../../storage/log/belongings';
import type { Log } from '../../storage/log/log';
import { readWorkouts } from '../../storage/log/workouts/workouts';
import { BEFORE_ALL_DATES } from '../../storage/rescore-requests';
import type { Clock } from '../../ports/clock';
import type { Services } from '../services';
import { todayOn } from '../today';
import { requireNoRunningWorkout } from './require-no-workout';

const WORKOUTS_PER_PAGE = 200;

async function readAllWorkouts(log: Log, clock: Clock): Promise<Workout[]> {
  const newestFirst: Workout[] = [];
  let page: Workout[];
  do {
    page = await readWorkouts(log, WORKOUTS_PER_PAGE, newestFirst.at(-1));
    newestFirst.push(...page);
    await clock.pause(0);
  } while (page.length === WORKOUTS_PER_PAGE);
  return newestFirst.reverse();
}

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
