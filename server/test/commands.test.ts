import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createApiClient } from '../dev/api-client';
import { sampleSummary } from '../dev/samples';
import { startServerProcess } from '../dev/server-process';
import { createThrowawayDatabase } from '../dev/throwaway-database';
import { migrate } from '../src/database/migrate';
import { BOTH_ON, newCoach, newPair } from './support/people';
import { assertRefused, inParallel } from './support/replies';
import { withSlowCommit } from './support/slow-commit';
import { databaseUrl, url } from './support/world';

const SIGNAL_DELIVERY_MS = 200;

const run = (script, env, ...words) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', script, ...words], { env });

async function coachFromCommand(name, argument) {
  const { stdout } = await run(`src/commands/${name}.ts`, { DATABASE_URL: databaseUrl }, argument);
  return createApiClient(url, JSON.parse(stdout).key);
}

async function emptyDatabaseUrl(context) {
  const throwaway = await createThrowawayDatabase();
  context.after(throwaway.drop);
  return throwaway.url;
}

test('the server refuses to start without its settings, and names each', async () => {
  await assert.rejects(run('src/commands/start.ts', {}), {
    code: 1,
    stderr: /^DATABASE_URL .*\nSMTP_URL .*\nMAIL_FROM .*\nAUTH_SECRET .*\n$/,
  });
});

test('the server refuses a short secret', async () => {
  await assert.rejects(run('src/commands/start.ts', { AUTH_SECRET: 'short' }), {
    stderr: /AUTH_SECRET must be at least 32/,
  });
});

test('the server names a list of proxies that it cannot read', async () => {
  await assert.rejects(run('src/commands/start.ts', { TRUST_PROXY: '127.0.0.1, true' }), {
    stderr: /TRUST_PROXY must be/,
  });
});

test('the server migrates an empty database as it starts', async (context) => {
  const server = await startServerProcess(await emptyDatabaseUrl(context));
  const reply = await createApiClient(server.url, 'unknown-key').get('/coach/athletes');
  await server.stop();
  assertRefused(reply, 401, 'unauthorized');
});

test('on SIGTERM the server finishes the request under way and exits cleanly', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const server = await startServerProcess(databaseUrl);
  const phone = createApiClient(server.url, athlete.token);
  const { reply, result } = await withSlowCommit(
    'shared_items',
    () => phone.post('/shared', sampleSummary(coach.coachId)),
    async () => {
      const exitStatus = server.stop();
      await sleep(SIGNAL_DELIVERY_MS);
      return { exitStatus };
    },
  );
  assert.equal(reply.status, 204);
  assert.equal(await result.exitStatus, 0);
});

test('several copies can migrate one empty database at once', async (context) => {
  const emptyUrl = await emptyDatabaseUrl(context);
  await assert.doesNotReject(inParallel(6, () => migrate(emptyUrl)));
});

test('create-coach prints a key that works', async () => {
  const coach = await coachFromCommand('create-coach', 'Test Coach');
  assert.equal((await coach.get('/coach/athletes')).status, 200);
});

test('replace-coach-key swaps the old key for a new one', async () => {
  const withOldKey = await newCoach();
  const withNewKey = await coachFromCommand('replace-coach-key', withOldKey.coachId);
  assertRefused(await withOldKey.get('/coach/athletes'), 401, 'unauthorized');
  assert.equal((await withNewKey.get('/coach/athletes')).status, 200);
});

test('without a database, the check before the tests fails in one line', async () => {
  await assert.rejects(run('dev/check-database.ts', {}), {
    code: 1,
    stderr: /^This needs a running PostgreSQL at DATABASE_URL.*\n$/,
  });
});

test('without a database, the development server says in one line what to do', async () => {
  await assert.rejects(run('dev/main.ts', {}), {
    code: 1,
    stderr: /^Coaching is off. Check .*\n$/,
  });
});
