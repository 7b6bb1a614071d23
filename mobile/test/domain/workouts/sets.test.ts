import fc from 'fast-check';

import { exercisesToKeep } from '../../../src/domain/workouts/finish';
import { tickSet, typeIntoSet } from '../../../src/domain/workouts/set-edits';
import { fieldsFor, parseField, weightField } from '../../../src/domain/workouts/set-fields';
import { NO_VALUES } from '../../../src/domain/workouts/workout';
import { formatSet } from '../../../src/ui/format-set';
import { aDraftExercise, aDraftSet } from '../../support/logging';
import { aSet } from '../../support/workouts';

const FIELDS = fieldsFor({ logging: 'weight_reps', equipment: 'barbell' }, 'kg');
const [WEIGHT, REPS, RPE] = FIELDS;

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

  test('half a mile is shown as it was typed', () => {
    const [distance] = fieldsFor({ logging: 'distance', equipment: 'body_weight' }, 'lb');
    expect(formatSet(typeIntoSet(aDraftSet(), distance, '0.5'), 'distance', 'lb')).toBe('0.5 mi');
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
