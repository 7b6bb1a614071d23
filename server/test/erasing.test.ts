import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteExpiredRows } from '../src/storage/expired-rows';
import { BOTH_ON, EMAIL, newAthlete, newCoach, newPair, requestCode } from './support/people';
import { assertRefused } from './support/replies';
import { database, expire, rowsOf } from './support/world';

test('deleting an account erases all that it holds', async () => {
  const { coach, athlete, athleteId } = await newPair(BOTH_ON);
  await athlete.shareSession(coach);
  await coach.sendPlan(athleteId);
  assert.equal((await athlete.delete('/account')).status, 204);
  for (const table of ['users', 'coach_links', 'plans', 'shared_items', 'login_codes']) {
    assert.deepEqual(await rowsOf(table), [], table);
  }
});

test("a deleted account's token does not open a new account with the same email", async () => {
  const deleted = await newAthlete(EMAIL);
  await deleted.delete('/account');
  await newAthlete(EMAIL);
  assertRefused(await deleted.get('/links'), 401, 'unauthorized');
});

for (const table of ['login_codes', 'invites', 'try_counters']) {
  test(`the sweep deletes ${table} only once they have expired`, async () => {
    await requestCode();
    await (await newCoach()).invite();
    await deleteExpiredRows(database);
    assert.notDeepEqual(await rowsOf(table), []);
    await expire(table);
    await deleteExpiredRows(database);
    assert.deepEqual(await rowsOf(table), []);
  });
}
