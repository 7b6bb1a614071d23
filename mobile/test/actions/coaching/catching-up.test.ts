import { signOut } from '../../../src/actions/coaching/account';
import { refresh } from '../../../src/actions/refresh';
import {
  coachedApp,
  coachHas,
  reconnect,
  remove,
  rename,
  sentItems,
  sharedWorkoutIds,
  signedInApp,
  signInAs,
  train,
  turn,
} from '../../support/coaching';
import { history } from '../../support/logging';
import { storeWorkouts } from '../../support/workouts';

async function appWithSharedWorkout() {
  const services = await coachedApp(['session']);
  const id = await train(services);
  services.server.calls = [];
  return { services, id };
}

async function signInAndShare(services) {
  await signInAs(services);
  await refresh(services);
  await turn(services, 'session', true);
}

test('a deletion sends nothing while the switch is off', async () => {
  const { services, id } = await appWithSharedWorkout();
  await turn(services, 'session', false);
  await remove(services, id);
  await turn(services, 'summary', true);
  expect(sentItems(services)).toEqual([]);
});

test('a workout deleted while the switch was off is removed when it goes on', async () => {
  const { services, id } = await appWithSharedWorkout();
  await turn(services, 'session', false);
  await remove(services, id);
  await turn(services, 'session', true);
  expect(sharedWorkoutIds(services)).toEqual([]);
});

test('an edit made while the switch was off stays private when it goes on', async () => {
  const { services, id } = await appWithSharedWorkout();
  await turn(services, 'session', false);
  await rename(services, id, 'Renamed');
  await turn(services, 'session', true);
  expect(sentItems(services)).toEqual([]);
});

test('a deleted workout that has been restored stays with the coach', async () => {
  const { services, id } = await appWithSharedWorkout();
  const workouts = await history(services);
  await turn(services, 'session', false);
  await remove(services, id);
  await storeWorkouts(services, workouts);
  await turn(services, 'session', true);
  expect(sharedWorkoutIds(services)).toEqual([id]);
});

test('a workout deleted while signed out is removed when sharing is on again', async () => {
  const { services, id } = await appWithSharedWorkout();
  await signOut(services);
  await remove(services, id);
  await signInAndShare(services);
  expect(sharedWorkoutIds(services)).toEqual([]);
});

test('after signing in again, an edit made offline updates the coach’s copy', async () => {
  const { services, id } = await appWithSharedWorkout();
  await signOut(services);
  await signInAs(services);
  await refresh(services);
  services.network.goOffline();
  await turn(services, 'session', true);
  await rename(services, id, 'Renamed');
  await reconnect(services);
  expect(coachHas(services, 'session')[id].title).toBe('Renamed');
});

test('a workout logged while signed out is not shared by editing it', async () => {
  const { services } = await appWithSharedWorkout();
  await signOut(services);
  const privateId = await train(services);
  await signInAndShare(services);
  await rename(services, privateId, 'Renamed');
  expect(sentItems(services)).toEqual([]);
});

test('after signing in again, a deletion beats a copy sent while the clock ran ahead', async () => {
  const { services, id } = await appWithSharedWorkout();
  services.clock.setTo('2027-02-01T12:00:00Z');
  await rename(services, id, 'Renamed');
  await signOut(services);
  services.clock.setTo('2027-01-08T12:00:00Z');
  await signInAndShare(services);
  await remove(services, id);
  expect(sharedWorkoutIds(services)).toEqual([]);
});

test('a new phone that lacks a workout does not take it from the coach', async () => {
  const { services, id } = await appWithSharedWorkout();
  await signInAndShare(await signedInApp({ server: services.server }));
  expect(sharedWorkoutIds(services)).toEqual([id]);
});
