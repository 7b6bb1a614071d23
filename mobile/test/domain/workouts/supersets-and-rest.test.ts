import {
  leaveSuperset,
  removeExercise,
  supersetLetter,
  supersetWithNext,
} from '../../../src/domain/workouts/arrangement';
import { restAfterSet } from '../../../src/domain/workouts/rest';
import { aDraftExercise, aDraftSet } from '../../support/logging';

const DONE = aDraftSet({ isDone: true });
const TO_DO = aDraftSet();

const inSuperset = (name, sets = [TO_DO]) => aDraftExercise(name, sets, { superset: 1 });
const alone = (name) => aDraftExercise(name, [TO_DO]);
const lettersOf = (exercises) => exercises.map((exercise) => supersetLetter(exercises, exercise));

test('in a superset of A and B there is no rest after A', () => {
  const exercises = [inSuperset('A', [DONE, TO_DO]), inSuperset('B', [TO_DO, TO_DO])];
  expect(restAfterSet(exercises, 'A', 0)).toBeNull();
});

test('in a superset of A and B there is rest after B, and A is next', () => {
  const exercises = [inSuperset('A', [DONE, TO_DO]), inSuperset('B', [DONE, TO_DO])];
  expect(restAfterSet(exercises, 'B', 0)).toEqual({
    startedAtMs: 0,
    endsAtMs: 90_000,
    nextUp: 'A',
  });
});

test('A gets its rest once B has no sets left', () => {
  const exercises = [inSuperset('A', [DONE, DONE, TO_DO]), inSuperset('B', [DONE])];
  expect(restAfterSet(exercises, 'A', 0)).toMatchObject({ endsAtMs: 90_000 });
});

test('there is no rest before a drop set', () => {
  const exercise = aDraftExercise('A', [DONE, aDraftSet({ kind: 'drop' })]);
  expect(restAfterSet([exercise], 'A', 0)).toBeNull();
});

test('there is no rest where it is turned off', () => {
  expect(restAfterSet([aDraftExercise('A', [DONE], { restSeconds: 0 })], 'A', 0)).toBeNull();
});

test('after an exercise’s last set, the next exercise is up', () => {
  expect(restAfterSet([aDraftExercise('A', [DONE]), alone('B')], 'A', 0).nextUp).toBe('B');
});

test('a third exercise joins an existing superset', () => {
  const exercises = [inSuperset('curl'), inSuperset('dip'), alone('row'), alone('squat')];
  expect(lettersOf(supersetWithNext(exercises, 1))).toEqual(['A', 'A', 'A', null]);
});

test('a second superset gets its own letter', () => {
  const exercises = [inSuperset('curl'), inSuperset('dip'), alone('row'), alone('squat')];
  expect(lettersOf(supersetWithNext(exercises, 2))).toEqual(['A', 'A', 'B', 'B']);
});

test('a superset of two ends when one leaves it', () => {
  expect(lettersOf(leaveSuperset([inSuperset('curl'), inSuperset('dip')], 'dip'))).toEqual([
    null,
    null,
  ]);
});

test('a superset of two ends when one is removed', () => {
  expect(lettersOf(removeExercise([inSuperset('curl'), inSuperset('dip')], 'dip'))).toEqual([null]);
});
