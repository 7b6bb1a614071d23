import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { BOTH_ON, EMAIL, newAthlete, newCoach, newPair } from './support/people';
import { assertRefused } from './support/replies';
import { database, inbox, logLines } from './support/world';

const SHARED_DATE = '2027-01-04';

function assertNotLogged(...secrets) {
  const log = logLines.join('');
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
}

test('a request is logged by its route and status', async () => {
  const { coach, athlete } = await newPair();
  await athlete.leave(coach);
  const { method, route, status } = JSON.parse(logLines.at(-1));
  assert.deepEqual([method, route, status], ['DELETE', '/links/:coachId', 204]);
});

test('the log holds no email, code, token, key or shared data', async () => {
  const [coach, athlete] = [await newCoach(), await newAthlete(EMAIL)];
  const code = await coach.invite();
  await athlete.post('/join', { code });
  await athlete.setSwitches(coach, BOTH_ON);
  await athlete.shareSession(coach);
  await athlete.shareSession(coach, { version: 'malformed' });
  await athlete.get(`/misspelt/${code}?token=${athlete.token}`);
  await coach.items();
  assertNotLogged(EMAIL, inbox.latestCode(EMAIL), athlete.token, coach.key, code, SHARED_DATE);
});

test('a database error is logged by its code, without the row that it quotes', async (context) => {
  const { coach, athlete } = await newPair(BOTH_ON);
  await sql`alter table shared_items add constraint broken check (false)`.execute(database);
  context.after(() => sql`alter table shared_items drop constraint broken`.execute(database));
  assertRefused(await athlete.shareSummary(coach), 500, 'server_error');
  assert.match(logLines.join(''), /"23514"/);
  assertNotLogged(SHARED_DATE, athlete.userId);
});
