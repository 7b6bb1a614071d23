import fc from 'fast-check';

import {
  coachHas,
  coachTab,
  linkOnServer,
  sharedWorkoutIds,
  signedInApp,
} from '../../support/coaching';
import { OTHER_COACH, COACH } from '../../support/fake-coach-server';
import { allScoreValues } from '../../support/health';
import { history } from '../../support/logging';
import { OUTAGES, startSharingRun } from '../../support/sharing-run';

const COMMON_STEPS = ['flip', 'train', 'changeOutage'];
const RARE_STEPS = [
  'join',
  'leave',
  'edit',
  'remove',
  'expireSignIn',
  'signInAgain',
  'passTime',
  'restart',
  'loseCache',
];

const anyStep = fc.record({
  name: fc.oneof(fc.constantFrom(...COMMON_STEPS), fc.constantFrom(...RARE_STEPS)),
  coach: fc.constantFrom(COACH, OTHER_COACH),
  kind: fc.constantFrom('session', 'summary'),
  outageName: fc.constantFrom(...Object.keys(OUTAGES)),
  index: fc.nat(2),
});

const OPENING = [
  { name: 'join', coach: COACH },
  { name: 'join', coach: OTHER_COACH },
  { name: 'flip', coach: COACH, kind: 'session' },
  { name: 'flip', coach: OTHER_COACH, kind: 'summary' },
];

function afterAnyRun(check) {
  const property = fc.asyncProperty(
    fc.array(anyStep, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const run = startSharingRun(await signedInApp());
      for (const step of [...OPENING, ...steps]) await run.take(step);
      await check(await run.recover());
    },
  );
  return fc.assert(property, { numRuns: 30 });
}

test('nothing is sent while its switch is off, or from a time when it was off', () =>
  afterAnyRun(({ leaks }) => expect(leaks).toEqual([])));

test('every workout, edit and deletion that was due reaches the coach', () =>
  afterAnyRun(({ links, weightsAt }) => {
    for (const { coach, due } of links) {
      for (const [id, weightKg] of due) expect(weightsAt(coach)[id]).toBe(weightKg);
    }
  }));

test('a coach whose switch is on ends with no workout that was deleted', () =>
  afterAnyRun(async ({ services, links }) => {
    const keptIds = (await history(services)).map((workout) => workout.id);
    for (const { coach } of links.filter((wishes) => wishes.session)) {
      expect(keptIds).toEqual(expect.arrayContaining(sharedWorkoutIds(services, coach)));
    }
  }));

test('the coach ends with the phone’s scores for every day since the switch went on', () =>
  afterAnyRun(async ({ services, links }) => {
    for (const { coach, since } of links.filter((wishes) => wishes.summary)) {
      const dueOf = (days) => new Set(days.filter(({ date }) => date >= since));
      const received = Object.values(coachHas(services, 'summary', coach));
      expect(dueOf(received)).toEqual(dueOf(await allScoreValues(services)));
    }
  }));

test('the server ends with the switches that the user chose, and nothing is left waiting', () =>
  afterAnyRun(async ({ services, links }) => {
    for (const { coach, session, summary } of links) {
      expect(linkOnServer(services, coach)).toMatchObject({
        shareSessions: session,
        shareSummaries: summary,
      });
    }
    expect((await coachTab(services)).outbox).toEqual({ waiting: 0, refused: 0 });
  }));
