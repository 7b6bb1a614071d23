import { addSet, copyLastTime } from '../../../src/domain/workouts/exercise-edits';
import { ghostsOf } from '../../../src/domain/workouts/ghosts';
import { aDraftExercise, aDraftSet } from '../../support/logging';
import { aSet } from '../../support/workouts';

const WARM_UP = { kind: 'warmup' };

const weightsOf = (sets) => sets.map((set) => set.weightKg);

describe('ghosts', () => {
  test('last time fills in what the plan leaves open', () => {
    expect(ghostsOf([aDraftSet({}, { reps: 8 })], [aSet(100, 5)])).toMatchObject([
      { weightKg: 100, reps: 8 },
    ]);
  });

  test('a working set is not paired with a warm-up', () => {
    expect(weightsOf(ghostsOf([aDraftSet()], [aSet(40, 10, WARM_UP), aSet(100, 5)]))).toEqual([
      100,
    ]);
  });

  test('a set that last time did not have follows the set above', () => {
    const sets = [aDraftSet({ ...aSet(105, 5), isDone: true }), aDraftSet()];
    expect(ghostsOf(sets, [aSet(100, 5)])[1].weightKg).toBe(105);
  });

  test('last time’s RPE is not suggested', () => {
    expect(ghostsOf([aDraftSet()], [aSet(100, 5, { rpe: 9 })])[0].rpe).toBeNull();
  });

  test('an added set suggests what was typed above it', () => {
    const { sets } = addSet(aDraftExercise('A', [aDraftSet(aSet(60, 8))]), 'new');
    expect(ghostsOf(sets, [])[1]).toMatchObject({ weightKg: 60, reps: 8 });
  });
});

describe('Copy last', () => {
  const copy = (sets, lastSets) =>
    weightsOf(copyLastTime(aDraftExercise('A', sets), lastSets, () => crypto.randomUUID()).sets);

  test('adds the sets that are missing, warm-ups first', () => {
    expect(copy([aDraftSet()], [aSet(40, 10, WARM_UP), aSet(100, 5), aSet(90, 8)])).toEqual([
      40, 100, 90,
    ]);
  });

  test('puts a missing warm-up after the one that is there', () => {
    const lastSets = [aSet(40, 10, WARM_UP), aSet(70, 3, WARM_UP), aSet(100, 5)];
    expect(copy([aDraftSet(WARM_UP), aDraftSet()], lastSets)).toEqual([40, 70, 100]);
  });

  test('copies no value that the exercise has no field for', () => {
    const plank = aDraftExercise('Plank', [aDraftSet()], { logging: 'time' });
    const { sets } = copyLastTime(plank, [aSet(null, 150, { seconds: 60 })], () => 'new');
    expect(sets).toMatchObject([{ seconds: 60, reps: null }]);
  });

  test('leaves ticked sets alone', () => {
    expect(copy([aDraftSet({ ...aSet(105, 5), isDone: true })], [aSet(100, 5)])).toEqual([105]);
  });
});
