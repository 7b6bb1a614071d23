import type { Services } from '../../src/actions/services';
import { todayOn } from '../../src/actions/today';
import type { Workout } from '../../src/domain/workouts/workout';
import { insertWorkouts } from '../../src/storage/log/workouts/insert-workouts';
import { requestRescore } from '../../src/storage/rescore-requests';
import { makeTraining, type TrainingSize } from './make-training';

/** Stores a training history and gives it back, oldest first. Strain follows at the next rescore. */
export async function seedTraining(
  { log, clock, newId, changes }: Services,
  size: TrainingSize,
  seed: number,
): Promise<Workout[]> {
  const workouts = makeTraining(size, seed, { today: todayOn(clock), zone: clock.zone(), newId });
  await log.transaction().execute(async (transaction) => {
    await insertWorkouts(transaction, workouts);
    if (workouts[0]) await requestRescore(transaction, workouts[0].date);
  });
  changes.announce('workouts');
  return workouts;
}
