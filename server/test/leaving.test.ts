import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOTH_ON, newCoach, newPair } from './support/people';
import { assertRefused } from './support/replies';
import { rowsOf } from './support/world';

async function pairThatParted() {
  const pair = await newPair(BOTH_ON);
  await pair.athlete.shareSession(pair.coach);
  await pair.coach.sendPlan(pair.athleteId);
  await pair.athlete.leave(pair.coach);
  return pair;
}

test("leaving erases what the coach was sent, and the coach's plans", async () => {
  await pairThatParted();
  assert.deepEqual(await rowsOf('shared_items'), []);
  assert.deepEqual(await rowsOf('plans'), []);
});

test('an ended link is listed for neither side', async () => {
  const { coach, athlete } = await pairThatParted();
  assert.deepEqual(await athlete.links(), []);
  assert.deepEqual(await coach.athletes(), []);
});

test('leaving is safe to repeat', async () => {
  const { coach, athlete } = await pairThatParted();
  assert.equal((await athlete.leave(coach)).status, 204);
});

test('an item for an ended link gets 403', async () => {
  const { coach, athlete } = await pairThatParted();
  assertRefused(await athlete.shareSession(coach), 403, 'link_ended');
});

test('a switch of an ended link gets 403', async () => {
  const { coach, athlete } = await pairThatParted();
  assertRefused(await athlete.setSwitches(coach, BOTH_ON), 403, 'link_ended');
});

test('an athlete who left can be sent no plan', async () => {
  const { coach, athleteId } = await pairThatParted();
  assertRefused(await coach.sendPlan(athleteId), 404, 'not_found');
});

test('rejoining starts with both switches off', async () => {
  const { coach, athlete } = await pairThatParted();
  const { body } = await athlete.join(coach);
  assert.deepEqual([body.shareSessions, body.shareSummaries], [false, false]);
});

test('rejoining gives a new athlete id, so the coach still learns of the Leave', async () => {
  const { coach, athlete, athleteId } = await pairThatParted();
  await athlete.join(coach);
  assert.notEqual((await coach.athletes())[0].athleteId, athleteId);
});

test('leaving one coach keeps what another was sent', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const otherCoach = await newCoach();
  await athlete.join(otherCoach);
  await athlete.shareSession(coach);
  await athlete.leave(otherCoach);
  assert.equal((await coach.items()).length, 1);
});
