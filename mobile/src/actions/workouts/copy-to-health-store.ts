import { attemptAsync } from 'es-toolkit';

import type { HealthWorkout } from '../../ports/health-store';
import {
  clearCopyDeletion,
  markWritten,
  readCopyDeletions,
  readUnwrittenWorkouts,
} from '../../storage/log/workouts/health-store-copies';
import type { Services } from '../services';

/** One refused workout must not hold up the rest, but this many means that access is off. */
const FAILURES_BEFORE_GIVING_UP = 3;

async function tryEach<Item>(items: Item[], work: (item: Item) => Promise<void>): Promise<void> {
  let failures = 0;
  for (const item of items) {
    const [error] = await attemptAsync(() => work(item));
    if (error) failures += 1;
    if (failures === FAILURES_BEFORE_GIVING_UP) return;
  }
}

async function writeCopy({ log, healthStore }: Services, workout: HealthWorkout): Promise<void> {
  await markWritten(log, workout, await healthStore.saveWorkout(workout));
}

async function deleteCopy({ log, healthStore }: Services, workoutId: string): Promise<void> {
  await healthStore.deleteWorkout(workoutId);
  await clearCopyDeletion(log, workoutId);
}

/** Brings the health store's copies in line with the log. What fails stays due for the next call. */
export function copyWorkoutsToHealthStore(services: Services): Promise<void> {
  return services.inTurn('healthStoreCopies', async () => {
    await tryEach(await readCopyDeletions(services.log), (id) => deleteCopy(services, id));
    await tryEach(await readUnwrittenWorkouts(services.log), (workout) =>
      writeCopy(services, workout),
    );
  });
}
