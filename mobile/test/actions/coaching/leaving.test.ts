import { joinCoach, leaveAllCoaches, leaveCoach } from '../../../src/actions/coaching/coaches';
import { refresh } from '../../../src/actions/refresh';
import {
  aPlan,
  coachedApp,
  coachTab,
  EMAIL,
  flushEnded,
  linkOnServer,
  reconnect,
  sentItems,
  train,
} from '../../support/coaching';
import { COACH } from '../../support/fake-coach-server';
import { restartApp } from '../../support/services';

const ENDED = { status: 'ended', shareSessions: false, shareSummaries: false };

async function leaveOffline(services) {
  services.network.goOffline();
  await leaveCoach(services, COACH.coachId);
  await flushEnded(services);
}

test('leaving offline drops what was queued and stops what comes after', async () => {
  const services = await coachedApp(['session', 'summary']);
  services.network.goOffline();
  await train(services);
  await leaveOffline(services);
  await train(services);
  await reconnect(services);
  expect(sentItems(services)).toEqual([]);
});

test('a Leave made offline reaches the server after a restart', async () => {
  const services = await coachedApp();
  await leaveOffline(services);
  await reconnect(await restartApp(services));
  expect(linkOnServer(services)).toBeUndefined();
});

test('leaving removes that coach’s plans', async () => {
  const services = await coachedApp();
  services.server.sendPlan(EMAIL, aPlan());
  await refresh(services);
  await leaveOffline(services);
  expect((await coachTab(services)).planCount).toBe(0);
});

test('a list of links that was already on its way does not undo a Leave', async () => {
  const services = await coachedApp();
  services.server.intercept = async ({ path }, answer) => {
    if (path === '/links') await leaveCoach(services, COACH.coachId);
    return answer();
  };
  await refresh(services);
  await flushEnded(services);
  expect(linkOnServer(services)).toBeUndefined();
});

test('joining again first sends the Leave, so the old items go and the new link stays', async () => {
  const services = await coachedApp(['session']);
  await train(services);
  await leaveOffline(services);
  services.network.reconnect();
  await joinCoach(services, COACH.inviteCode);
  await refresh(services);
  expect(linkOnServer(services).items).toEqual({});
  expect((await coachTab(services)).coaches).toMatchObject([
    { status: 'active', shareSessions: false },
  ]);
});

test('a 403 shows the link as ended, with its switches off', async () => {
  const services = await coachedApp(['session', 'summary']);
  services.server.accounts.get(EMAIL).links = {};
  await train(services);
  expect(await coachTab(services)).toMatchObject({ coaches: [ENDED], outbox: { waiting: 0 } });
});

test('a link that the server no longer lists has ended', async () => {
  const services = await coachedApp(['session']);
  services.server.accounts.get(EMAIL).links = {};
  await refresh(services);
  expect((await coachTab(services)).coaches).toMatchObject([ENDED]);
});

test('leaving every coach fails while the server cannot be told', async () => {
  const services = await coachedApp();
  services.network.goOffline();
  await expect(leaveAllCoaches(services)).rejects.toThrow('can’t be reached');
});
