import { deleteWorkout } from '../../../src/actions/workouts/revise-workout';
import { recordHistory } from '../../../src/domain/workouts/records';
import { parseField, weightField } from '../../../src/domain/workouts/set-fields';
import { readExerciseFacts } from '../../../src/storage/log/workouts/exercise-facts';
import { readBestsPerWorkout } from '../../../src/storage/log/workouts/exercise-history';
import { readWorkouts } from '../../../src/storage/log/workouts/workouts';
import { formatSet } from '../../../src/ui/format-set';
import { scoresOn } from '../../support/health';
import { correct, logWorkout } from '../../support/logging';
import { onboardedApp } from '../../support/services';
import {
  aBenchWorkout,
  anExercise,
  aSet,
  aWorkout,
  BENCH_PRESS,
  PLANK,
  PULL_UP,
  storeWorkouts,
} from '../../support/workouts';

async function pastOf({ log, clock }, exerciseId = BENCH_PRESS) {
  const facts = await readExerciseFacts(log, [{ id: 'only', exerciseId }], clock.nowMs());
  return facts.only.past;
}

describe('225 lb', () => {
  async function appWith225() {
    const services = await onboardedApp({ settings: { unit: 'lb' } });
    await logWorkout(services, [aSet(parseField(weightField('lb'), '225'), 5)]);
    return services;
  }

  test('repeated after a switch to kg and back is 225, and no record', async () => {
    const services = await appWith225();
    services.settings.setState({ unit: 'kg' });
    services.settings.setState({ unit: 'lb' });
    const repeated = await logWorkout(services, (await pastOf(services)).lastSets);
    expect(formatSet(repeated.exercises[0].sets[0], 'weight_reps', 'lb')).toBe('225 × 5');
    expect(repeated.records).toEqual([]);
  });

  test('typed again as the 102.06 kg that is shown is no record', async () => {
    expect((await logWorkout(await appWith225(), [aSet(102.06, 5)])).records).toEqual([]);
  });
});

describe('with a heaviest of 105, a mistyped 1000 × 5', () => {
  async function appWithTypo() {
    const services = await onboardedApp();
    await logWorkout(services, [aSet(105, 5)]);
    const typo = await logWorkout(services, [aSet(1000, 5)]);
    return { services, typoId: typo.id };
  }

  async function standing(services) {
    const { bests, lastSets } = await pastOf(services);
    return {
      heaviestKg: bests.heaviestKg,
      lastKg: lastSets[0].weightKg,
      strain: (await scoresOn(services)).strain.value,
    };
  }

  test('counts until it is put right', async () => {
    const { services } = await appWithTypo();
    expect(await standing(services)).toEqual({ heaviestKg: 1000, lastKg: 1000, strain: 26 });
  });

  test('edited to 100 gives back 105, and Strain and last time follow', async () => {
    const { services, typoId } = await appWithTypo();
    await correct(services, typoId, { sets: [aSet(100, 5)] });
    expect(await standing(services)).toEqual({ heaviestKg: 105, lastKg: 100, strain: 5 });
  });

  test('deleted gives back 105, and Strain and last time follow', async () => {
    const { services, typoId } = await appWithTypo();
    await deleteWorkout(services, typoId);
    expect(await standing(services)).toEqual({ heaviestKg: 105, lastKg: 105, strain: 3 });
  });
});

test('8 reps with 20 kg of help beat 8 reps with 30 kg', async () => {
  const services = await onboardedApp();
  await logWorkout(services, [aSet(30, 8)], 'assisted-pull-up');
  const second = await logWorkout(services, [aSet(20, 8)], 'assisted-pull-up');
  expect(second.records).toContainEqual(
    expect.objectContaining({ kind: 'heaviestKg', value: 55, previousValue: 45 }),
  );
});

test('a 120 s plank is saved as the longest hold', async () => {
  const services = await onboardedApp();
  await logWorkout(services, [aSet(null, null, { seconds: 120 })], PLANK);
  expect(recordHistory(await readBestsPerWorkout(services.log, PLANK))).toMatchObject([
    { kind: 'longestSeconds', value: 120 },
  ]);
});

test('plain pull-ups have only a record of most reps', async () => {
  const services = await onboardedApp();
  await logWorkout(services, [aSet(null, 8)], PULL_UP);
  const second = await logWorkout(services, [aSet(null, 9)], PULL_UP);
  expect(second.records).toMatchObject([{ kind: 'mostReps', value: 9 }]);
});

test('an exercise’s first workout breaks no record', async () => {
  expect((await logWorkout(await onboardedApp(), [aSet(100, 5)])).records).toEqual([]);
});

test('back-dating a workout reorders the records', async () => {
  const services = await onboardedApp();
  await storeWorkouts(services, [aBenchWorkout('2027-01-04', aSet(100, 5))]);
  const { id } = await logWorkout(services, [aSet(105, 5)]);
  await correct(services, id, { date: '2027-01-02' });
  const records = recordHistory(await readBestsPerWorkout(services.log, BENCH_PRESS));
  expect(records.filter(({ kind }) => kind === 'heaviestKg')).toMatchObject([
    { value: 105, date: '2027-01-02' },
  ]);
});

test('an exercise that is in a workout twice has two last times', async () => {
  const services = await onboardedApp();
  const exercises = [aSet(120, 1), aSet(80, 10)].map((set) => anExercise(BENCH_PRESS, [set]));
  await storeWorkouts(services, [aWorkout('2027-01-04', exercises)]);
  const slots = ['heavy', 'light'].map((id) => ({ id, exerciseId: BENCH_PRESS }));
  const { heavy, light } = await readExerciseFacts(services.log, slots, services.clock.nowMs());
  expect([heavy.past.lastSets, light.past.lastSets]).toEqual([[aSet(120, 1)], [aSet(80, 10)]]);
});

test('paging skips no workout, though several start at the same time', async () => {
  const services = await onboardedApp();
  await storeWorkouts(
    services,
    ['a', 'b', 'c'].map((id) => ({ ...aWorkout('2027-01-04'), id })),
  );
  const first = await readWorkouts(services.log, 2);
  const second = await readWorkouts(services.log, 2, first.at(-1));
  expect([...first, ...second].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});
