import type { Workout } from '../../../domain/workouts/workout';
import type { Clock } from '../../../ports/clock';
import type { Log } from '../log';
import { readWorkouts } from './workouts';

const WORKOUTS_PER_PAGE = 200;

/** Oldest first. It pauses between pages, so that the screen keeps moving. */
export async function readAllWorkouts(log: Log, clock: Clock): Promise<Workout[]> {
  const newestFirst: Workout[] = [];
  let page: Workout[];
  do {
    page = await readWorkouts(log, WORKOUTS_PER_PAGE, newestFirst.at(-1));
    newestFirst.push(...page);
    await clock.pause(0);
  } while (page.length === WORKOUTS_PER_PAGE);
  return newestFirst.reverse();
}

export async function removeAllWorkouts(log: Log): Promise<void> {
  await log.deleteFrom('workouts').execute();
}

/** A workout that is back in the log keeps its copy in the health store. */
export async function cancelDeletionsOfRestored(log: Log): Promise<void> {
  await log
    .deleteFrom('healthStoreDeletions')
    .where('workoutId', 'in', log.selectFrom('workouts').select('id'))
    .execute();
}
