import { joinCoach } from '../../../src/actions/coaching/coaches';
import {
  coachedApp,
  coachHas,
  flushEnded,
  onShare,
  reconnect,
  remove,
  rename,
  sentItems,
  sharedWorkoutIds,
  train,
  turn,
} from '../../support/coaching';
import { OTHER_COACH, refusal } from '../../support/fake-coach-server';
import { correct } from '../../support/logging';
import { TODAY } from '../../support/services';
import { aWorkout, storeWorkouts } from '../../support/workouts';

test('a shared workout is its title, times and sets, without notes or body weight', async () => {
  const services = await coachedApp(['session']);
  const id = await train(services);
  await correct(services, id, { notes: 'Slept badly' });
  await flushEnded(services);

  const set = {
    kind: 'working',
    weightKg: 100,
    reps: 5,
    seconds: null,
    distanceM: null,
    rpe: null,
  };
  expect(coachHas(services, 'session')[id]).toEqual({
    date: TODAY,
    startedAt: '2027-01-07T12:00:00.000Z',
    endedAt: '2027-01-07T12:30:00.000Z',
    title: 'Afternoon workout',
    exercises: [{ name: 'Barbell Bench Press', logging: 'weight_reps', sets: [set] }],
  });
});

test('a workout goes only to the coach whose switch is on', async () => {
  const services = await coachedApp();
  await joinCoach(services, OTHER_COACH.inviteCode);
  await turn(services, 'session', true, OTHER_COACH);
  await train(services);
  expect(sentItems(services).map((item) => item.coachId)).toEqual([OTHER_COACH.coachId]);
});

test('a workout from before the switch went on is not sent, even when edited or deleted', async () => {
  const services = await coachedApp();
  const id = await train(services);
  await turn(services, 'session', true);
  await rename(services, id, 'Renamed');
  await remove(services, id);
  expect(sentItems(services)).toEqual([]);
});

test('editing an imported workout does not share it', async () => {
  const services = await coachedApp(['session']);
  const imported = aWorkout(TODAY, undefined, { importId: 'strong' });
  await storeWorkouts(services, [imported]);
  await rename(services, imported.id, 'Renamed');
  expect(sentItems(services)).toEqual([]);
});

test('an edit replaces the coach’s copy, even after the clock was set back', async () => {
  const services = await coachedApp(['session']);
  const id = await train(services);
  services.clock.setTo('2027-01-09T12:00:00Z');
  await rename(services, id, 'First name');
  services.clock.setTo('2027-01-08T12:00:00Z');
  await rename(services, id, 'Second name');
  expect(coachHas(services, 'session')[id].title).toBe('Second name');
});

test('an edit made while the workout is on its way is sent after it', async () => {
  const services = await coachedApp(['session']);
  onShare(services, async ({ key, payload }, answer) => {
    if (payload.title !== 'Renamed') await correct(services, key, { title: 'Renamed' });
    return answer();
  });
  const id = await train(services);
  expect(coachHas(services, 'session')[id].title).toBe('Renamed');
});

test('deleting a shared workout removes the coach’s copy', async () => {
  const services = await coachedApp(['session']);
  const kept = await train(services);
  await remove(services, await train(services));
  expect(sharedWorkoutIds(services)).toEqual([kept]);
});

test('deleting removes a copy whose arrival the phone never heard of', async () => {
  const services = await coachedApp(['session']);
  onShare(services, (_item, answer) => answer() && refusal('unavailable'));
  const id = await train(services);
  expect(sharedWorkoutIds(services)).toEqual([id]);

  await remove(services, id);
  expect(sharedWorkoutIds(services)).toEqual([]);
});

test('with the switch off, an edit leaves the coach’s copy alone', async () => {
  const services = await coachedApp(['session']);
  const id = await train(services);
  await turn(services, 'session', false);
  await rename(services, id, 'Renamed');
  expect(sentItems(services)).toHaveLength(1);
});

test('a workout dropped from the queue by Off is not brought back by On and an edit', async () => {
  const services = await coachedApp(['session']);
  services.network.goOffline();
  const id = await train(services);
  await turn(services, 'session', false);
  await turn(services, 'session', true);
  await rename(services, id, 'Renamed');
  await reconnect(services);
  expect(sentItems(services)).toEqual([]);
});
