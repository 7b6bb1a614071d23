import { rescore } from '../../../src/actions/scores/rescore';
import { copyWorkoutsToHealthStore } from '../../../src/actions/workouts/copy-to-health-store';
import { finishWorkout } from '../../../src/actions/workouts/finish-workout';
import { deleteWorkout } from '../../../src/actions/workouts/revise-workout';
import { createFaultyDatabases } from '../../support/faulty-databases';
import { scoresOn } from '../../support/health';
import { correct, history, logWorkout, running, tickSets } from '../../support/logging';
import { onboardedApp, restartApp } from '../../support/services';
import { aSet } from '../../support/workouts';

const weightsIn = (workout) =>
  workout?.exercises.flatMap(({ sets }) => sets.map((set) => set.weightKg)) ?? [];

async function stateAfterRestart(killed) {
  const services = await restartApp(killed);
  await rescore(services);
  await copyWorkoutsToHealthStore(services);
  return {
    runningKg: weightsIn(running(services)),
    finishedKg: (await history(services)).flatMap(weightsIn),
    strain: (await scoresOn(services)).strain.value,
    copyVersions: [...services.healthStore.workouts.values()].map((copy) => copy.version),
  };
}

/** A change that reports a failure must leave `before`, and one that does not must leave `after`. */
async function failEachWriteInTurn({ prepare, change, before, after }) {
  for (let writes = 0, hasFailed = true; hasFailed; writes++) {
    const services = await onboardedApp({ databases: createFaultyDatabases() });
    const prepared = await prepare(services);
    services.databases.failAfter(writes);
    const expected = await change(services, prepared).then(
      () => after,
      () => before,
    );
    if (writes === 0) expect(expected).toBe(before);

    hasFailed = services.databases.hasFailed();
    services.databases.recover();
    expect(await stateAfterRestart(services)).toEqual(expected);
    if (!hasFailed) expect(expected).toBe(after);
  }
}

const FINISHED = { runningKg: [], finishedKg: [100], strain: 5, copyVersions: [1] };

test('whichever write of finishing fails, nothing is lost or doubled', () =>
  failEachWriteInTurn({
    prepare: (services) => tickSets(services, [aSet(100, 10)]),
    change: (services) => finishWorkout(services),
    before: { runningKg: [100], finishedKg: [], strain: null, copyVersions: [] },
    after: FINISHED,
  }));

test('whichever write of an edit fails, the log, Strain and the copy agree', () =>
  failEachWriteInTurn({
    prepare: (services) => logWorkout(services, [aSet(100, 10)]),
    change: (services, { id }) => correct(services, id, { sets: [aSet(200, 10)] }),
    before: FINISHED,
    after: { runningKg: [], finishedKg: [200], strain: 10, copyVersions: [2] },
  }));

test('whichever write of a deletion fails, the log, Strain and the copy agree', () =>
  failEachWriteInTurn({
    prepare: (services) => logWorkout(services, [aSet(100, 10)]),
    change: (services, { id }) => deleteWorkout(services, id),
    before: FINISHED,
    after: { runningKg: [], finishedKg: [], strain: null, copyVersions: [] },
  }));
