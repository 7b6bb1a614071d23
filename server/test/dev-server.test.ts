import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../dev/api-client';
import { startDevServer } from '../dev/dev-server';
import { EMAIL } from './support/people';
import { databaseUrl, inbox, url } from './support/world';

async function start(context) {
  const server = await startDevServer({ databaseUrl, mailer: inbox });
  context.after(server.close);
  return server;
}

async function allowedOrigin(serverUrl, method) {
  const response = await fetch(`${serverUrl}/links`, { method });
  return response.headers.get('access-control-allow-origin');
}

test("the demo coach's plan is there as soon as an athlete has joined", async (context) => {
  const server = await start(context);
  const visitor = createApiClient(server.url);
  await visitor.post('/auth/request', { email: EMAIL });
  const signIn = await visitor.post('/auth/verify', {
    email: EMAIL,
    code: inbox.latestCode(EMAIL),
  });
  const athlete = createApiClient(server.url, signIn.body.token);
  await athlete.post('/join', { code: await server.coach.newInviteCode() });
  assert.equal((await athlete.get('/plans')).body.plans.length, 1);
});

test('a second start keeps the same demo coach', async (context) => {
  const [first, second] = [await start(context), await start(context)];
  assert.equal(second.coach.coachId, first.coach.coachId);
});

test('the development server allows cross-origin calls', async (context) => {
  const server = await start(context);
  assert.equal(await allowedOrigin(server.url, 'OPTIONS'), '*');
  assert.equal(await allowedOrigin(server.url, 'GET'), '*');
});

test('the shipped server allows no cross-origin calls', async () => {
  assert.equal(await allowedOrigin(url, 'OPTIONS'), null);
  assert.equal(await allowedOrigin(url, 'GET'), null);
});
