import fc from 'fast-check';

import { fromKg, toKg } from '../../../src/domain/units';
import { estimateOneRepMaxKg, liftLoadOf, volumeKgOf } from '../../../src/domain/workouts/lifting';
import { loadBar } from '../../../src/domain/workouts/plates';
import { bestsOfExercise } from '../../../src/domain/workouts/records';
import { NO_PAST, setLinesOf } from '../../../src/domain/workouts/set-lines';
import { aDraftExercise, aDraftSet } from '../../support/logging';
import { anExercise, aSet, BENCH_PRESS } from '../../support/workouts';

function lifting(sets, logging = 'weight_reps', bodyWeightKg = 80) {
  return { bodyWeightKg, exercises: [anExercise('any', sets, { logging, bodyWeightShare: 1 })] };
}

describe('estimated 1RM', () => {
  test('200 kg × 1 gives 200', () => {
    expect(estimateOneRepMaxKg(200, 1)).toBe(200);
  });

  test('60 kg × 12 gives 84', () => {
    expect(estimateOneRepMaxKg(60, 12)).toBeCloseTo(84);
  });

  test('60 kg × 13 gives none', () => {
    expect(estimateOneRepMaxKg(60, 13)).toBeNull();
  });
});

describe('volume and load', () => {
  test('a warm-up counts for load and not for volume', () => {
    const warmUp = lifting([aSet(50, 10, { kind: 'warmup' })]);
    expect([liftLoadOf(warmUp), volumeKgOf(warmUp)]).toEqual([4, 0]);
  });

  test('RPE scales the load', () => {
    expect(liftLoadOf(lifting([aSet(100, 5, { rpe: 10 })]))).toBe(5);
  });

  test('an unknown body weight counts as 75 kg', () => {
    expect(volumeKgOf(lifting([aSet(null, 10)], 'body_weight', null))).toBe(750);
  });

  test('assistance beyond the body weight lifts nothing', () => {
    expect(volumeKgOf(lifting([aSet(90, 10)], 'assisted'))).toBe(0);
  });

  test.each(['time', 'distance'])('a %s set adds no load', (logging) => {
    expect(liftLoadOf(lifting([aSet(40, 1, { seconds: 60, distanceM: 40 })], logging))).toBe(0);
  });
});

describe('badges', () => {
  function badges(weightsKg, past) {
    const sets = weightsKg.map((weightKg) => aDraftSet({ ...aSet(weightKg, 5), isDone: true }));
    return setLinesOf(aDraftExercise('A', sets), past, 80).map(({ records }) => records.length > 0);
  }
  const past = {
    lastSets: [],
    bests: bestsOfExercise(anExercise(BENCH_PRESS, [aSet(100, 5)]), 80),
  };

  test('a set must beat the history and the sets above it', () => {
    expect(badges([100, 105, 105, 110], past)).toEqual([false, true, false, true]);
  });

  test('an exercise’s first workout has none', () => {
    expect(badges([100, 105], NO_PAST)).toEqual([false, false]);
  });

  test('a set that is not ticked has none', () => {
    const [line] = setLinesOf(aDraftExercise('A', [aDraftSet(aSet(120, 5))]), past, 80);
    expect(line.records).toEqual([]);
  });
});

describe('plates', () => {
  test('225 lb is two 45s a side', () => {
    expect(loadBar(225, 45, 'lb').platesPerSide).toEqual([45, 45]);
  });

  test('a weight that plates cannot make is rounded down', () => {
    expect(loadBar(61, 20, 'kg')).toEqual({ platesPerSide: [20], total: 60 });
  });

  test('every 5 lb step is made exactly, though it was stored in kilograms', () => {
    fc.assert(
      fc.property(fc.integer({ min: 9, max: 200 }), (steps) => {
        const stored = fromKg(toKg(steps * 5, 'lb'), 'lb');
        expect(loadBar(stored, 45, 'lb').total).toBe(steps * 5);
      }),
    );
  });
});
