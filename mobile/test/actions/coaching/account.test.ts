import { createStandInSecrets } from '../../../dev/stand-ins/secrets';
import { deleteAccount, signOut } from '../../../src/actions/coaching/account';
import { joinCoach } from '../../../src/actions/coaching/coaches';
import { deleteLocalData } from '../../../src/actions/data/delete-local-data';
import { refresh } from '../../../src/actions/refresh';
import { MS_PER_HOUR } from '../../../src/domain/durations';
import {
  aPlan,
  coachedApp,
  coachingRows,
  coachTab,
  EMAIL,
  sentItems,
  sharedWorkoutIds,
  signInAs,
  train,
  turn,
} from '../../support/coaching';
import { COACH } from '../../support/fake-coach-server';
import { restartApp } from '../../support/services';

/** Online again, with one workout due to be sent. */
async function appWithQueuedWorkout() {
  const services = await coachedApp(['session']);
  services.network.goOffline();
  const workoutId = await train(services);
  services.network.reconnect();
  services.clock.advance(MS_PER_HOUR);
  return { services, workoutId };
}

function restoreOnNewPhone(services) {
  return restartApp({ ...services, secrets: createStandInSecrets() });
}

test('the token and the email address are in the secure store, and not in the log', async () => {
  const services = await coachedApp();
  const { token } = JSON.parse(await services.secrets.read('coachSession'));
  expect(JSON.stringify(await coachingRows(services))).not.toMatch(new RegExp(`${token}|${EMAIL}`));
});

test('an expired sign-in keeps the queue, which is sent after signing in again', async () => {
  const services = await coachedApp(['session']);
  services.server.expireTokens();
  const ids = [await train(services), await train(services)];
  expect(await coachTab(services)).toMatchObject({ isExpired: true, outbox: { waiting: 2 } });

  await signInAs(services);
  await refresh(services);
  expect(sharedWorkoutIds(services).sort()).toEqual(ids.sort());
});

test('nothing queued under one account is sent under another', async () => {
  const { services } = await appWithQueuedWorkout();
  await signInAs(services, 'other@example.com');
  await joinCoach(services, COACH.inviteCode);
  await turn(services, 'session', true);
  await refresh(services);
  expect(sentItems(services)).toEqual([]);
});

test('a log restored without its token loses its links and outbox', async () => {
  const { services } = await appWithQueuedWorkout();
  const restored = await restoreOnNewPhone(services);
  await refresh(restored);
  expect(await coachingRows(restored)).toEqual([]);
});

test('signing in straight after a restore does not bring the queue back', async () => {
  const { services } = await appWithQueuedWorkout();
  const restored = await restoreOnNewPhone(services);
  await signInAs(restored);
  await refresh(restored);
  expect(sentItems(restored)).toEqual([]);
});

test('a secure store that cannot be read is not taken for a sign-out', async () => {
  const { services, workoutId } = await appWithQueuedWorkout();
  const locked = { ...services.secrets, read: () => Promise.reject(new Error('Locked')) };
  await refresh({ ...services, secrets: locked });
  await refresh(services);
  expect(sharedWorkoutIds(services)).toEqual([workoutId]);
});

test('signing out leaves nothing of the account on the phone', async () => {
  const { services } = await appWithQueuedWorkout();
  await signOut(services);
  expect(await coachingRows(services)).toEqual([]);
  expect(await services.secrets.read('coachSession')).toBeNull();
});

test('signing out forgets which scores a coach was sent', async () => {
  const services = await coachedApp(['summary']);
  await train(services);
  await signOut(services);
  expect(await services.cache.selectFrom('sharedSummaries').selectAll().execute()).toEqual([]);
});

test('deleting the account erases it on the server and signs out', async () => {
  const services = await coachedApp();
  await deleteAccount(services);
  expect(services.server.accounts.size).toBe(0);
  expect(await coachTab(services)).toBeNull();
});

test('a deletion that did not reach the server fails, and the user stays signed in', async () => {
  const services = await coachedApp();
  services.network.goOffline();
  await expect(deleteAccount(services)).rejects.toThrow('can’t be reached');
  expect(await coachTab(services)).toMatchObject({ email: EMAIL });
});

test.each(['/shared', '/links', '/plans'])(
  'the reply to %s writes nothing once local data is deleted',
  async (pathInFlight) => {
    const { services } = await appWithQueuedWorkout();
    services.server.sendPlan(EMAIL, aPlan());
    services.server.intercept = async ({ path }, answer) => {
      if (path.startsWith(pathInFlight)) await deleteLocalData(services);
      return answer();
    };
    await refresh(services);
    expect(await coachingRows(services)).toEqual([]);
  },
);
