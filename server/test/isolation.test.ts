import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOTH_ON, newAthlete, newCoach, newPair } from './support/people';
import { assertRefused } from './support/replies';

/** A pair with one shared session, and a teammate who has joined the same coach. */
async function team() {
  const pair = await newPair(BOTH_ON);
  await pair.athlete.shareSession(pair.coach);
  const teammate = await newAthlete();
  await teammate.join(pair.coach);
  return { ...pair, teammate };
}

test("an athlete's second coach cannot read what the first was sent", async () => {
  const { athlete } = await team();
  const secondCoach = await newCoach();
  await athlete.join(secondCoach);
  await athlete.setSwitches(secondCoach, BOTH_ON);
  assert.deepEqual(await secondCoach.items(), []);
});

test("a coach cannot list another's athletes", async () => {
  await newPair();
  assert.deepEqual(await (await newCoach()).athletes(), []);
});

test("a coach cannot send a plan to another's athlete", async () => {
  const { athleteId } = await newPair();
  assertRefused(await (await newCoach()).sendPlan(athleteId), 404, 'not_found');
});

test("an athlete cannot list another's links", async () => {
  await newPair();
  assert.deepEqual(await (await newAthlete()).links(), []);
});

test('an athlete cannot share with a coach they have not joined', async () => {
  const { coach } = await newPair(BOTH_ON);
  assertRefused(await (await newAthlete()).shareSession(coach), 403, 'link_ended');
});

test("an athlete cannot read a teammate's plans", async () => {
  const { coach, athleteId, teammate } = await team();
  await coach.sendPlan(athleteId);
  assert.deepEqual(await teammate.plans(), []);
});

test("an athlete cannot replace a teammate's item by using its key", async () => {
  const { coach, athlete, athleteId, teammate } = await team();
  const [before] = await coach.items();
  await teammate.setSwitches(coach, BOTH_ON);
  const removal = { key: before.key, version: 9, payload: null };
  await teammate.shareSession(coach, { ...removal, athleteId, userId: athlete.userId });
  assert.deepEqual((await coach.items())[0], before);
});

test("an athlete's switches are their own", async () => {
  const { coach, athlete, teammate } = await team();
  await athlete.setSwitches(coach, BOTH_ON);
  assertRefused(await teammate.shareSession(coach), 409, 'sharing_off');
});

test('a switch for one coach is not a switch for another', async () => {
  const { coach, athlete } = await newPair();
  const secondCoach = await newCoach();
  await athlete.join(secondCoach);
  await athlete.setSwitches(coach, BOTH_ON);
  assertRefused(await athlete.shareSession(secondCoach), 409, 'sharing_off');
});

test("a teammate who leaves and deletes their account takes nothing of another's", async () => {
  const { coach, athlete, teammate } = await team();
  await teammate.leave(coach);
  await teammate.delete('/account');
  assert.equal((await athlete.links()).length, 1);
  assert.equal((await coach.items()).length, 1);
});
