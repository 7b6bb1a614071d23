import { sharedSessionSchema } from '@baseline/contract/shared-items';
import fc from 'fast-check';

import { toSharedSession } from '../../../src/domain/coaching/shared-session';
import { LOGGING_KINDS } from '../../../src/domain/exercises/exercise';
import { fieldsFor } from '../../../src/domain/workouts/set-fields';
import { anExercise, aSet, aWorkout, BENCH_PRESS } from '../../support/workouts';

const anyAmount = fc.oneof(
  fc.integer({ min: 0, max: 240 }).map((halves) => halves / 2),
  fc.integer({ min: 0, max: 2_000_000 }),
);

function sessionOf(sets, exerciseCount = 1) {
  const exercise = anExercise(BENCH_PRESS, sets, { name: 'Bench' });
  return toSharedSession(aWorkout('2027-01-07', Array(exerciseCount).fill(exercise)));
}

test('every value that a set’s field accepts is shared as it is', () => {
  const fields = LOGGING_KINDS.flatMap((logging) =>
    fieldsFor({ logging, equipment: 'other' }, 'kg'),
  );
  const property = fc.property(fc.constantFrom(...fields), anyAmount, ({ key, schema }, amount) => {
    fc.pre(schema.safeParse(amount).success);
    const set = aSet(null, null, { [key]: amount });
    expect(sessionOf([set]).exercises[0].sets).toEqual([set]);
  });
  fc.assert(property);
});

test('the server accepts a workout whatever numbers its sets hold', () => {
  const anyValues = fc.dictionary(
    fc.constantFrom('weightKg', 'reps', 'seconds', 'distanceM', 'rpe'),
    anyAmount,
  );
  const property = fc.property(anyValues, (values) => {
    expect(sharedSessionSchema.safeParse(sessionOf([aSet(100, 5, values)])).success).toBe(true);
  });
  fc.assert(property);
});

test('the server accepts more than 100 sets of an exercise', () => {
  expect(sharedSessionSchema.safeParse(sessionOf(Array(101).fill(aSet(20, 1)))).success).toBe(true);
});

test('the server accepts more than 100 exercises', () => {
  expect(sharedSessionSchema.safeParse(sessionOf([aSet(20, 1)], 101)).success).toBe(true);
});
