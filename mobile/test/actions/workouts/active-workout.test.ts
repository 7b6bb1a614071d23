import fc from 'fast-check';

import { editActiveWorkout } from '../../../src/actions/workouts/edit-active-workout';
import { discardWorkout, finishWorkout } from '../../../src/actions/workouts/finish-workout';
import {
  adjustRest,
  completeRest,
  startRest,
  stopRest,
} from '../../../src/actions/workouts/rest-timer';
import { startWorkout } from '../../../src/actions/workouts/start-workout';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/durations';
import {
  moveExercise,
  removeExercise,
  supersetWithNext,
} from '../../../src/domain/workouts/arrangement';
import { addSet, changeById } from '../../../src/domain/workouts/exercise-edits';
import { EMPTY_OUTLINE } from '../../../src/domain/workouts/outline';
import { durationMinOf } from '../../../src/domain/workouts/workout';
import { aDraftExercise, history, running, tickSets } from '../../support/logging';
import { NOW, onboardedApp, restartApp } from '../../support/services';
import { anExercise, aSet, aWorkout, BENCH_PRESS, storeWorkouts } from '../../support/workouts';

const NOW_MS = Date.parse(NOW);

async function restingApp(givenParts) {
  const services = await onboardedApp(givenParts);
  await tickSets(services, [aSet(100, 5), aSet(100, 5), aSet(100, 4)]);
  return services;
}

describe('starting', () => {
  test('only one workout runs at a time', async () => {
    await expect(startWorkout(await restingApp(), EMPTY_OUTLINE)).rejects.toThrow(
      'already running',
    );
  });

  test('an exercise gets last time’s kinds of sets and rest', async () => {
    const services = await onboardedApp();
    const sets = [aSet(40, 10, { kind: 'warmup' }), aSet(100, 5)];
    await storeWorkouts(services, [
      aWorkout('2027-01-04', [anExercise(BENCH_PRESS, sets, { restSeconds: 180 })]),
    ]);
    await startWorkout(services, { exercises: [{ exerciseId: BENCH_PRESS }] });
    expect(running(services).exercises).toMatchObject([
      { restSeconds: 180, sets: [{ kind: 'warmup' }, { kind: 'working' }] },
    ]);
  });

  test('a plan brings its RPE and notes', async () => {
    const services = await onboardedApp();
    await startWorkout(services, {
      exercises: [{ exerciseId: BENCH_PRESS, notes: 'Paused', sets: [{ rpe: 8 }] }],
    });
    expect(running(services).exercises).toMatchObject([
      { notes: 'Paused', sets: [{ planned: { rpe: 8 } }] },
    ]);
  });
});

describe('killing the app', () => {
  test('after 3 ticked sets, the sets and the timer’s deadline are back', async () => {
    const workout = running(await restartApp(await restingApp()));
    expect(workout.exercises[0].sets.map((set) => set.isDone && set.reps)).toEqual([5, 5, 4]);
    expect(workout.rest.endsAtMs).toBe(NOW_MS + 90_000);
  });

  test('loses none of any burst of edits', async () => {
    const edits = {
      add: (all) => [...all, aDraftExercise(crypto.randomUUID(), [])],
      addSet: (all, index) =>
        changeById(all, all[index]?.id, (one) => addSet(one, crypto.randomUUID())),
      moveToTop: (all, index) => moveExercise(all, all[index]?.id, 0),
      remove: (all, index) => removeExercise(all, all[index]?.id),
      supersetWithNext,
    };
    const bursts = fc.array(fc.array(fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.nat(3))));
    await fc.assert(
      fc.asyncProperty(bursts, async (allBursts) => {
        const services = await restingApp();
        const apply = ([name, index]) =>
          editActiveWorkout(services, ({ exercises }) => ({
            exercises: edits[name](exercises, index),
          }));
        for (const burst of allBursts) await Promise.all(burst.map(apply));
        expect(running(await restartApp(services))).toEqual(running(services));
      }),
    );
  });
});

describe('the rest timer', () => {
  /** Of the alert and of the Lock Screen timer, which no action waits for. */
  async function deadlinesOutsideApp({ restAlerts, restActivity }) {
    await new Promise(setImmediate);
    return [restAlerts.dueAtMs(), restActivity.showing()?.endsAtMs ?? null];
  }

  test('with 15 s added there is one alert, at 105 s', async () => {
    const services = await restingApp();
    await adjustRest(services, 15);
    expect(await deadlinesOutsideApp(services)).toEqual([NOW_MS + 105_000, NOW_MS + 105_000]);
  });

  test.each([
    ['skipping it', stopRest],
    ['shortening it to nothing', (services) => adjustRest(services, -90)],
    ['finishing', finishWorkout],
    ['discarding', discardWorkout],
  ])('%s cancels the alert and the Lock Screen timer', async (_name, end) => {
    const services = await restingApp();
    await end(services);
    expect(await deadlinesOutsideApp(services)).toEqual([null, null]);
  });

  test('a rest that ended while the app was away does not buzz on return', async () => {
    const services = await restingApp();
    services.clock.advance(5 * MS_PER_MINUTE);
    await completeRest(services, running(services).rest);
    expect(services.haptics.felt).toEqual([]);
  });

  test('an unanswered permission prompt holds up no save', async () => {
    const services = await restingApp({
      restAlerts: { schedule: () => new Promise(() => {}), cancel: async () => {} },
    });
    await finishWorkout(services);
    expect(await history(services)).toHaveLength(1);
  });
});

test('a workout that is finished hours late ends at its last set', async () => {
  const services = await restingApp();
  services.clock.advance(40 * MS_PER_MINUTE);
  await startRest(services, running(services).exercises[0].id);
  services.clock.advance(13 * MS_PER_HOUR);
  await finishWorkout(services);
  expect((await history(services)).map(durationMinOf)).toEqual([40]);
});
