import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createApiClient } from '../dev/api-client';
import { withDatabase } from '../src/database/connect';
import { BOTH_ON, newPair } from './support/people';
import { assertRefused, inParallel } from './support/replies';
import { databaseUrl, rowsOf, startCopy, visitor } from './support/world';

const startCopyWithoutDatabase = () =>
  startCopy({ databaseUrl: databaseUrl.replace('_throwaway_', '_missing_') });

const cutEveryConnection = () =>
  withDatabase(databaseUrl, (database) =>
    sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `.execute(database),
  );

test('the health check passes while the database answers', async () => {
  assert.deepEqual((await visitor.get('/health')).body, { status: 'ok' });
});

test('the health check fails while the database does not answer', async () => {
  const stranded = createApiClient(await startCopyWithoutDatabase());
  assertRefused(await stranded.get('/health'), 503, 'unavailable');
});

test('an outage is a 5xx, never an ended link or sign-in', async () => {
  const { athlete } = await newPair(BOTH_ON);
  const stranded = createApiClient(await startCopyWithoutDatabase(), athlete.token);
  assertRefused(await stranded.get('/links'), 500, 'server_error');
});

test(
  'with connections cut under load, every item is stored once',
  { timeout: 60_000 },
  async () => {
    const { coach, athlete } = await newPair(BOTH_ON);
    const acknowledged = [];
    async function shareLikeAPhone() {
      const key = randomUUID();
      let reply;
      do reply = await athlete.shareSession(coach, { key });
      while (reply.status >= 500);
      assert.equal(reply.status, 204);
      acknowledged.push(key);
    }

    for (let round = 0; round < 5; round++) {
      let isCutting = true;
      const load = inParallel(12, async () => {
        while (isCutting) await shareLikeAPhone();
      });
      await shareLikeAPhone();
      await cutEveryConnection();
      isCutting = false;
      await load;
    }
    await shareLikeAPhone();

    const stored = (await rowsOf('shared_items')).map((row) => row.key);
    assert.deepEqual(stored.toSorted(), acknowledged.toSorted());
  },
);
