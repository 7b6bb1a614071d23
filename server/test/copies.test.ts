import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOTH_ON, newAthlete, newCoach, newPair } from './support/people';

const NO_COPIES = { sessionKeys: [], summaries: [], lastVersion: 0 };

test('an athlete is told the keys of the sessions that a coach has', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await athlete.shareSession(coach, { key: 'kept' });
  await athlete.shareSession(coach, { key: 'removed', payload: null });
  assert.deepEqual((await athlete.copiesAt(coach)).sessionKeys, ['kept']);
});

test('an athlete is told the summaries that a coach has', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await athlete.shareSummary(coach);
  const [{ payload }] = await coach.items();
  assert.deepEqual((await athlete.copiesAt(coach)).summaries, [payload]);
});

test('the last version counts removals too', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await athlete.shareSummary(coach, { version: 5 });
  await athlete.shareSession(coach, { version: 9, payload: null });
  assert.equal((await athlete.copiesAt(coach)).lastVersion, 9);
});

test("an athlete is told nothing of a teammate's items", async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await athlete.shareSummary(coach);
  const teammate = await newAthlete();
  await teammate.join(coach);
  assert.deepEqual(await teammate.copiesAt(coach), NO_COPIES);
});

test("one coach's copies are not listed as another's", async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await athlete.shareSession(coach);
  const secondCoach = await newCoach();
  await athlete.join(secondCoach);
  assert.deepEqual(await athlete.copiesAt(secondCoach), NO_COPIES);
});
