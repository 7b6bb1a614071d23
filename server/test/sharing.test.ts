import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleSession, sampleSummary } from '../dev/samples';
import { BOTH_ON, newPair } from './support/people';
import { assertRefused } from './support/replies';

test('the coach reads a session as it was sent', async () => {
  const { coach, athlete, athleteId } = await newPair(BOTH_ON);
  assert.equal((await athlete.shareSession(coach)).status, 204);
  const [item] = await coach.items();
  assert.equal(item.athleteId, athleteId);
  assert.deepEqual(item.payload, sampleSession(coach.coachId, item.key).payload);
});

test('a summary keeps its date and three scores and nothing else', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const { payload } = sampleSummary(coach.coachId);
  await athlete.shareSummary(coach, { payload: { ...payload, hrvMs: 61 } });
  assert.deepEqual((await coach.items())[0].payload, payload);
});

test('an item whose switch is off gets 409 and is not stored', async () => {
  const { coach, athlete } = await newPair();
  assertRefused(await athlete.shareSession(coach), 409, 'sharing_off');
  assert.deepEqual(await coach.items(), []);
});

test('the sessions switch lets only sessions through', async () => {
  const { coach, athlete } = await newPair({ shareSessions: true });
  assert.equal((await athlete.shareSession(coach)).status, 204);
  assertRefused(await athlete.shareSummary(coach), 409, 'sharing_off');
});

test('the summaries switch lets only summaries through', async () => {
  const { coach, athlete } = await newPair({ shareSummaries: true });
  assert.equal((await athlete.shareSummary(coach)).status, 204);
  assertRefused(await athlete.shareSession(coach), 409, 'sharing_off');
});

test('changing one switch leaves the other', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const { body } = await athlete.setSwitches(coach, { shareSessions: false });
  assert.deepEqual([body.shareSessions, body.shareSummaries], [false, true]);
});

test("after a switch goes off, the coach's copies stay as they were", async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await athlete.shareSession(coach);
  await athlete.setSwitches(coach, { shareSessions: false });
  assertRefused(await athlete.shareSession(coach, { version: 2 }), 409, 'sharing_off');
  assert.equal((await coach.items())[0].version, 1);
});
