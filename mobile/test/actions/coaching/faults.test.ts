import { noop, uniqBy } from 'es-toolkit';

import { joinCoach, leaveCoach } from '../../../src/actions/coaching/coaches';
import { refresh } from '../../../src/actions/refresh';
import { finishWorkout } from '../../../src/actions/workouts/finish-workout';
import { deleteWorkout } from '../../../src/actions/workouts/revise-workout';
import { MS_PER_HOUR } from '../../../src/domain/durations';
import {
  aPlan,
  coachedApp,
  coachHas,
  coachTab,
  EMAIL,
  flushEnded,
  linkOnServer,
  sentItems,
  sharedWorkoutIds,
  train,
  turn,
} from '../../support/coaching';
import { OTHER_COACH } from '../../support/fake-coach-server';
import { createFaultyDatabases } from '../../support/faulty-databases';
import { scoresOn } from '../../support/health';
import { history, tickSets } from '../../support/logging';
import { restartApp, TODAY } from '../../support/services';
import { aSet } from '../../support/workouts';

/** Gives the app as it restarts after the disk filled up at the work's first write, its second... */
async function* afterEachFailedWrite(prepare, work) {
  for (let goodWrites = 0; ; goodWrites++) {
    const databases = createFaultyDatabases();
    const services = await prepare({ databases });
    databases.failAfter(goodWrites);
    await work(services).catch(noop);
    await flushEnded(services);
    if (!databases.hasFailed()) return;
    databases.recover();
    yield restartApp(services);
  }
}

/** Due to be sent are a Leave, a switch change, a removal, two workouts and a summary. */
async function appWithFullOutbox(givenParts) {
  const services = await coachedApp(['session'], givenParts);
  await joinCoach(services, OTHER_COACH.inviteCode);
  const mistake = await train(services);
  services.network.goOffline();
  await deleteWorkout(services, mistake);
  await leaveCoach(services, OTHER_COACH.coachId);
  await train(services);
  await train(services);
  await turn(services, 'summary', true);
  services.network.reconnect();
  services.clock.advance(MS_PER_HOUR);
  services.server.sendPlan(EMAIL, aPlan());
  services.server.calls = [];
  return services;
}

async function appAboutToFinish(givenParts) {
  const services = await coachedApp(['session', 'summary'], givenParts);
  await tickSets(services, [aSet(100, 5)]);
  return services;
}

async function expectNothingLostOrDoubled(services) {
  const workoutIds = (await history(services)).map((workout) => workout.id);
  expect(sharedWorkoutIds(services).sort()).toEqual(workoutIds.sort());
  expect(coachHas(services, 'summary')[TODAY].strain).toBe((await scoresOn(services)).strain.value);

  // The server stores an item again only under a new version.
  const sent = sentItems(services);
  expect(uniqBy(sent, (item) => item.version)).toEqual(uniqBy(sent, (item) => item.key));
}

test('whichever write of a flush fails, a restart loses and doubles nothing', async () => {
  expect.hasAssertions();
  for await (const services of afterEachFailedWrite(appWithFullOutbox, refresh)) {
    await refresh(services);
    await expectNothingLostOrDoubled(services);
    expect(linkOnServer(services, OTHER_COACH)).toBeUndefined();
    expect(await coachTab(services)).toMatchObject({ planCount: 1, outbox: { waiting: 0 } });
  }
});

test('whichever write of finishing fails, the coach gets the workout and its day once', async () => {
  expect.hasAssertions();
  for await (const services of afterEachFailedWrite(appAboutToFinish, finishWorkout)) {
    if (services.activeWorkout.getState().workout) await finishWorkout(services);
    await refresh(services);
    expect(await history(services)).toHaveLength(1);
    await expectNothingLostOrDoubled(services);
  }
});
