import { signIn } from '../../src/actions/coaching/account';
import { joinCoach, setSharing } from '../../src/actions/coaching/coaches';
import { flushAtOnce } from '../../src/actions/coaching/flush-outbox';
import { readCoaching } from '../../src/actions/coaching/read-coaching';
import { COACHING_TURN } from '../../src/actions/coaching/session';
import { todayOn } from '../../src/actions/today';
import { deleteWorkout } from '../../src/actions/workouts/revise-workout';
import { createFakeCoachServer, COACH, SERVER_URL, SIGN_IN_CODE } from './fake-coach-server';
import { correct, logWorkout } from './logging';
import { onboardedApp } from './services';
import { aSet } from './workouts';

export const EMAIL = 'athlete@example.com';

/** A build with coaching. Its server is at hand as `services.server`. */
export async function signedOutApp({ server = createFakeCoachServer(), ...givenParts } = {}) {
  const services = await onboardedApp({ coachServerUrl: SERVER_URL, ...givenParts });
  services.network.serve(SERVER_URL, server.fetch);
  return { ...services, server };
}

export function signInAs(services, email = EMAIL) {
  return signIn(services, { email, code: SIGN_IN_CODE });
}

export async function signedInApp(givenParts = {}) {
  const services = await signedOutApp(givenParts);
  await signInAs(services);
  return services;
}

/** Waits for any flush that an action started and did not wait for itself. */
export function flushEnded(services) {
  return services.inTurn(COACHING_TURN, async () => {});
}

export async function turn(services, kind, isOn, { coachId } = COACH) {
  await setSharing(services, { coachId, kind, isOn });
  await flushEnded(services);
}

/** Joined with a coach, with those switches on and the server's list of calls empty. */
export async function coachedApp(sharedKinds = [], givenParts = {}) {
  const services = await signedInApp(givenParts);
  await joinCoach(services, COACH.inviteCode);
  await flushEnded(services);
  for (const kind of sharedKinds) await turn(services, kind, true);
  services.server.calls = [];
  return services;
}

/** Logs five reps of bench press, and gives back the workout's id. */
export async function train(services, weightKg = 100) {
  const { id } = await logWorkout(services, [aSet(weightKg, 5)]);
  await flushEnded(services);
  return id;
}

export async function rename(services, id, title) {
  await correct(services, id, { title });
  await flushEnded(services);
}

export async function remove(services, id) {
  await deleteWorkout(services, id);
  await flushEnded(services);
}

export function reconnect(services) {
  services.network.reconnect();
  return flushAtOnce(services);
}

export function linkOnServer({ server }, { coachId } = COACH, email = EMAIL) {
  return server.accounts.get(email).links[coachId];
}

/** The payloads of that kind that the coach has now, by key. */
export function coachHas(services, kind, coach = COACH) {
  const items = Object.values(linkOnServer(services, coach)?.items ?? {});
  return Object.fromEntries(
    items
      .filter((item) => item.kind === kind && item.payload)
      .map((item) => [item.key, item.payload]),
  );
}

export function sharedWorkoutIds(services, coach = COACH) {
  return Object.keys(coachHas(services, 'session', coach));
}

/** Every item that reached the server, stored or not. */
export function sentItems({ server }) {
  return server.calls.filter((call) => call.path === '/shared').map((call) => call.body);
}

const TABLES = ['coachAccount', 'coachLinks', 'shareSwitches', 'outbox', 'coachCopies', 'plans'];

export async function coachingRows({ log }) {
  const rows = await Promise.all(
    TABLES.map((table) => log.selectFrom(table).selectAll().execute()),
  );
  return rows.flat();
}

export function coachTab(services) {
  return readCoaching(services, todayOn(services.clock));
}

export function onShare({ server }, intercept) {
  server.intercept = (call, answer) =>
    call.path === '/shared' ? intercept(call.body, answer) : answer();
}

export function aPlan(details = {}) {
  return {
    title: 'Heavy day',
    scheduledDate: '2027-01-07',
    items: [
      { exerciseId: 'barbell-bench-press', name: 'Bench', sets: 2, reps: 5, weightKg: 80, rpe: 8 },
    ],
    ...details,
  };
}
