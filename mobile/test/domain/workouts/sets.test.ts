import fc from 'fast-check';

import { addSet, copyLastTime } from '../../../src/domain/workouts/exercise-edits';
import { exercisesToKeep } from '../../../src/domain/workouts/finish';
import { ghostsOf } from '../../../src/domain/workouts/ghosts';
import { tickSet, typeIntoSet } from '../../../src/domain/workouts/set-edits';
import { fieldsFor, parseField, weightField } from '../../../src/domain/workouts/set-fields';
import { NO_VALUES } from '../../../src/domain/workouts/workout';
import { formatSet } from '../../../src/ui/format-set';
import { aDraftExercise, aDraftSet } from '../../support/logging';
import { aSet } from '../../support/workouts';

const FIELDS = fieldsFor({ logging: 'weight_reps', equipment: 'barbell' }, 'kg');
const [WEIGHT, REPS, RPE] = FIELDS;
const WARM_UP = { kind: 'warmup' };

const weightsOf = (sets) => sets.map((set) => set.weightKg);

describe('typing', () => {
  test('82,5 is 82.5', () => {
    expect(typeIntoSet(aDraftSet(), WEIGHT, '82,5').weightKg).toBe(82.5);
  });

  test.each([
    { field: WEIGHT, text: '1000.5' },
    { field: WEIGHT, text: '-5' },
    { field: REPS, text: '0' },
    { field: REPS, text: '101' },
    { field: REPS, text: '5.5' },
    { field: RPE, text: '5.5' },
    { field: RPE, text: '8.2' },
  ])('$text is refused as $field.name', ({ field, text }) => {
    expect(parseField(field, text)).toBeNull();
  });

  test('a refused text does not keep the value of its first digits', () => {
    expect(typeIntoSet(aDraftSet({ weightKg: 100 }), WEIGHT, '1005').weightKg).toBeNull();
  });

  test('any weight typed in pounds is shown as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 8000 }), (quarters) => {
        const text = String(quarters / 4);
        const set = aSet(parseField(weightField('lb'), text), 5);
        expect(formatSet(set, 'weight_reps', 'lb')).toBe(`${text} × 5`);
      }),
    );
  });

  test('a run is typed in kilometres and minutes', () => {
    const [distance, time] = fieldsFor({ logging: 'distance', equipment: 'body_weight' }, 'kg');
    const run = typeIntoSet(typeIntoSet(aDraftSet(), distance, '5'), time, '27,5');
    expect(formatSet(run, 'distance', 'kg')).toBe('5 km · 27:30');
  });

  test('a ticked set whose reps were cleared cannot enter the history', () => {
    const cleared = typeIntoSet(aDraftSet({ ...aSet(100, 5), isDone: true }), REPS, '');
    expect(() => exercisesToKeep([aDraftExercise('Squat', [cleared])])).toThrow(
      'Correct the marked value in Squat first.',
    );
  });
});

describe('ticking', () => {
  test('typed values win over ghosts', () => {
    expect(tickSet(aDraftSet({ reps: 6 }), FIELDS, aSet(100, 5))).toMatchObject(aSet(100, 6));
  });

  test('a missing value is asked for', () => {
    expect(tickSet(aDraftSet({ weightKg: 60 }), FIELDS, NO_VALUES)).toMatchObject({
      isDone: false,
      invalidTexts: { reps: '' },
    });
  });

  test('a ghost never replaces a mistyped value', () => {
    expect(tickSet(typeIntoSet(aDraftSet(), REPS, '500'), FIELDS, aSet(100, 5)).isDone).toBe(false);
  });

  test('an imported ghost beyond the limits is not accepted', () => {
    expect(tickSet(aDraftSet(), FIELDS, aSet(20, 150)).isDone).toBe(false);
  });

  test('a body-weight set needs no weight', () => {
    const fields = fieldsFor({ logging: 'body_weight', equipment: 'body_weight' }, 'kg');
    expect(tickSet(aDraftSet({ reps: 10 }), fields, NO_VALUES).isDone).toBe(true);
  });
});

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

  test('leaves ticked sets alone', () => {
    expect(copy([aDraftSet({ ...aSet(105, 5), isDone: true })], [aSet(100, 5)])).toEqual([105]);
  });
});
