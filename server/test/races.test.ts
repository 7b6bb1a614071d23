import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeSwitches } from '../src/storage/links';
import { BOTH_ON, newPair } from './support/people';
import { assertRefused } from './support/replies';
import { runUntilBlocked, withSlowCommit } from './support/slow-commit';
import { database, rowsOf } from './support/world';

/** Starts `rival` while `write` has inserted its row but not committed, and lets both finish. */
async function race(table, write, rival) {
  const { reply, result } = await withSlowCommit(table, write, () => runUntilBlocked(rival));
  return [reply.status, (await result.reply).status];
}

/** Reads one page while the first of two writes is slow to commit, and the next page after. */
async function readAroundSlowCommit(table, write, readSince) {
  const { result } = await withSlowCommit(
    table,
    () => write('slow'),
    async () => ({
      quickWrite: await runUntilBlocked(() => write('quick')),
      read: await runUntilBlocked(() => readSince(0)),
    }),
  );
  await result.quickWrite.reply;
  const firstPage = (await result.read.reply).body;
  return [firstPage, (await readSince(firstPage.cursor)).body];
}

test('an item being stored as the athlete leaves is erased too', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const statuses = await race(
    'shared_items',
    () => athlete.shareSession(coach),
    () => athlete.leave(coach),
  );
  assert.deepEqual(statuses, [204, 204]);
  assert.deepEqual(await rowsOf('shared_items'), []);
});

test('an item being stored as the account is deleted is erased too', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const statuses = await race(
    'shared_items',
    () => athlete.shareSession(coach),
    () => athlete.delete('/account'),
  );
  assert.deepEqual(statuses, [204, 204]);
  assert.deepEqual(await rowsOf('shared_items'), []);
});

test('a plan being sent as the athlete leaves is erased too', async () => {
  const { coach, athlete, athleteId } = await newPair();
  const statuses = await race(
    'plans',
    () => coach.sendPlan(athleteId),
    () => athlete.leave(coach),
  );
  assert.deepEqual(statuses, [201, 204]);
  assert.deepEqual(await rowsOf('plans'), []);
});

test('an item that arrives while its switch is being turned off is refused', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const sharing = await database.transaction().execute(async (transaction) => {
    await changeSwitches(transaction, athlete.userId, coach.coachId, { shareSessions: false });
    return runUntilBlocked(() => athlete.shareSession(coach));
  });
  assertRefused(await sharing.reply, 409, 'sharing_off');
});

test("the coach's cursor does not pass an item that commits late", async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const pages = await readAroundSlowCommit(
    'shared_items',
    (key) => athlete.shareSession(coach, { key }),
    (cursor) => coach.get(`/coach/shared?since=${cursor}`),
  );
  const keys = pages.flatMap((page) => page.items).map((item) => item.key);
  assert.deepEqual(keys, ['slow', 'quick']);
});

test("the athlete's cursor does not pass a plan that commits late", async () => {
  const { coach, athlete, athleteId } = await newPair();
  const pages = await readAroundSlowCommit(
    'plans',
    (title) => coach.sendPlan(athleteId, { title }),
    (cursor) => athlete.get(`/plans?since=${cursor}`),
  );
  const titles = pages.flatMap((page) => page.plans).map((plan) => plan.title);
  assert.deepEqual(titles, ['slow', 'quick']);
});
