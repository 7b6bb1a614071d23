import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { BOTH_ON, newPair } from './support/people';
import { countByStatus, inParallel } from './support/replies';

test('an item sent several times is acknowledged each time and stored once', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const replies = await inParallel(5, () => athlete.shareSession(coach));
  assert.deepEqual(countByStatus(replies), { 204: 5 });
  assert.equal((await coach.items()).length, 1);
});

test('an older version is acknowledged and replaces nothing', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await athlete.shareSession(coach, { version: 2 });
  assert.equal((await athlete.shareSession(coach, { version: 1 })).status, 204);
  assert.equal((await coach.items())[0].version, 2);
});

test('an older version cannot undo a removal', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await athlete.shareSession(coach, { version: 2, payload: null });
  await athlete.shareSession(coach, { version: 1 });
  assert.equal((await coach.items())[0].payload, null);
});

test('in whatever order versions arrive, the highest is kept', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const summary = fc
    .nat(100)
    .map((sleep) => ({ date: '2027-01-04', sleep, recovery: null, strain: null }));
  const edit = fc.record({ version: fc.maxSafeNat(), payload: fc.option(summary) });
  const editLists = fc.uniqueArray(edit, { minLength: 1, selector: ({ version }) => version });

  const keepsHighest = fc.asyncProperty(editLists, async (edits) => {
    const key = randomUUID();
    await Promise.all(edits.map((change) => athlete.shareSummary(coach, { key, ...change })));
    const { version, payload } = (await coach.items()).find((item) => item.key === key);
    const [highest] = edits.toSorted((left, right) => right.version - left.version);
    assert.deepEqual({ version, payload }, { ...highest });
  });
  await fc.assert(keepsHighest, { seed: 5, numRuns: 30 });
});
