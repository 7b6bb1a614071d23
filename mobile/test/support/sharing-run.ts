import { mapValues, noop } from 'es-toolkit';

import { joinCoach, leaveCoach, setSharing } from '../../src/actions/coaching/coaches';
import { clearHealthCache } from '../../src/actions/health/clear-health-cache';
import { refresh } from '../../src/actions/refresh';
import { todayOn } from '../../src/actions/today';
import { finishWorkout } from '../../src/actions/workouts/finish-workout';
import { deleteWorkout } from '../../src/actions/workouts/revise-workout';
import { MS_PER_HOUR } from '../../src/domain/durations';
import { coachHas, flushEnded, reconnect, signInAs } from './coaching';
import { refusal } from './fake-coach-server';
import { correct, history, running, tickSets } from './logging';
import { restartApp } from './services';
import { aSet } from './workouts';

export const OUTAGES = {
  none: (answer) => answer(),
  requestsLost: () => Promise.reject(new TypeError('Network request failed')),
  repliesLost: (answer) => answer() && Promise.reject(new TypeError('Network request failed')),
  serverErrors: () => refusal('server_error'),
};

/**
 * What the user has asked for, kept apart from the app. `allowed` has the ids of the workouts that
 * the coach may hear of, and `due` the weight that they must end up with for each.
 */
function newWishes(coach) {
  return { coach, session: false, summary: false, since: null, due: new Map(), allowed: new Set() };
}

function weightOf(session) {
  return session.exercises[0].sets[0].weightKg;
}

/** Drives the app step by step, and notes every item that leaves against the user's wishes. */
export function startSharingRun(firstServices) {
  let services = firstServices;
  let outage = OUTAGES.none;
  let weightKg = 20;
  const links = new Map();
  const leaks = [];

  function isWished({ coachId, kind, key }) {
    const wishes = links.get(coachId);
    if (!wishes?.[kind]) return false;
    return kind === 'summary' ? key >= wishes.since : wishes.allowed.has(key);
  }

  services.server.intercept = ({ path, body }, answer) => {
    if (path === '/shared' && !isWished(body)) leaks.push(body);
    return outage(answer);
  };

  const sharingSessions = () => [...links.values()].filter((wishes) => wishes.session);
  const pickWorkout = async (index) => (await history(services)).at(index);

  const steps = {
    async join({ coach }) {
      if (links.has(coach.coachId)) return;
      await joinCoach(services, coach.inviteCode).then(
        () => links.set(coach.coachId, newWishes(coach)),
        noop,
      );
    },
    async leave({ coach }) {
      await leaveCoach(services, coach.coachId);
      links.delete(coach.coachId);
    },
    async flip({ coach: { coachId }, kind }) {
      const wishes = links.get(coachId);
      if (!wishes) return;
      wishes[kind] = !wishes[kind];
      if (kind === 'summary') wishes.since = todayOn(services.clock);
      else wishes.due.clear();
      await setSharing(services, { coachId, kind, isOn: wishes[kind] });
    },
    async train() {
      weightKg += 1;
      await tickSets(services, [aSet(weightKg, 50)]);
      for (const { allowed, due } of sharingSessions()) {
        allowed.add(running(services).id);
        due.set(running(services).id, weightKg);
      }
      services.clock.advance(MS_PER_HOUR);
      await finishWorkout(services);
    },
    async edit({ index }) {
      const workout = await pickWorkout(index);
      if (!workout) return;
      weightKg += 1;
      for (const { due } of sharingSessions()) {
        if (due.has(workout.id)) due.set(workout.id, weightKg);
      }
      await correct(services, workout.id, { sets: [aSet(weightKg, 50)] });
    },
    async remove({ index }) {
      const workout = await pickWorkout(index);
      if (!workout) return;
      for (const { due } of sharingSessions()) {
        if (due.has(workout.id)) due.set(workout.id, undefined);
      }
      await deleteWorkout(services, workout.id);
    },
    changeOutage: ({ outageName }) => (outage = OUTAGES[outageName]),
    // The system clears an app's cache only while the app is closed.
    loseCache: () => clearHealthCache(services).then(steps.restart),
    expireSignIn: () => services.server.expireTokens(),
    signInAgain: () => signInAs(services).catch(noop),
    passTime: () => services.clock.advance(9 * MS_PER_HOUR),
    async restart() {
      services = await restartApp(services);
      await refresh(services);
    },
  };

  return {
    async take(step) {
      await steps[step.name](step);
      await flushEnded(services);
    },
    async recover() {
      outage = OUTAGES.none;
      await signInAs(services);
      await reconnect(services);
      await refresh(services);
      const weightsAt = (coach) => mapValues(coachHas(services, 'session', coach), weightOf);
      return { services, leaks, links: [...links.values()], weightsAt };
    },
  };
}
