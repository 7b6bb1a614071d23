import { replaceExercise } from '../../../src/domain/workouts/replacement';
import { NO_VALUES } from '../../../src/domain/workouts/workout';
import { aDraftExercise, aDraftSet } from '../../support/logging';
import { aSet } from '../../support/workouts';

const TICKED = aDraftSet({ ...aSet(100, 5), isDone: true });
const PLANNED = aDraftSet({}, aSet(100, 5));
const FRONT_SQUAT = aDraftExercise('Front Squat', []);
const PULL_UP = aDraftExercise('Pull-Up', [], { logging: 'body_weight' });
const PLANK = aDraftExercise('Plank', [], { logging: 'time' });

const squatWith = (sets, rest) => aDraftExercise('Squat', sets, rest);

test('ticked sets move to an exercise that is logged alike', () => {
  expect(replaceExercise(squatWith([TICKED]), FRONT_SQUAT).sets).toEqual([TICKED]);
});

test('a set still to do keeps its planned reps and not its weight', () => {
  const [set] = replaceExercise(squatWith([PLANNED]), FRONT_SQUAT).sets;
  expect(set.planned).toEqual({ ...NO_VALUES, reps: 5 });
});

test('the notes, rest and superset stay', () => {
  const kept = { notes: 'Belt on', restSeconds: 180, superset: 1 };
  expect(replaceExercise(squatWith([PLANNED], kept), FRONT_SQUAT)).toMatchObject(kept);
});

test('ticked sets are never read in another way of logging', () => {
  expect(() => replaceExercise(squatWith([TICKED]), PULL_UP)).toThrow('logged in another way');
});

test('an exercise that is logged in another way starts with empty sets', () => {
  expect(replaceExercise(squatWith([PLANNED]), PLANK).sets[0].planned).toEqual(NO_VALUES);
});
