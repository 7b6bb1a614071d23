import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SignJWT, UnsecuredJWT } from 'jose';
import { createApiClient } from '../dev/api-client';
import { DEV_SECRET } from '../dev/dev-server';
import { sampleSummary } from '../dev/samples';
import { BOTH_ON, newAthlete, newCoach } from './support/people';
import { countByStatus } from './support/replies';
import { url } from './support/world';

async function tryAthleteCalls(credential) {
  const api = createApiClient(url, credential);
  const coachId = randomUUID();
  return countByStatus([
    await api.post('/join', { code: 'ABCD2345' }),
    await api.get('/links'),
    await api.patch(`/links/${coachId}`, BOTH_ON),
    await api.delete(`/links/${coachId}`),
    await api.get('/plans'),
    await api.post('/shared', sampleSummary(coachId)),
    await api.delete('/account'),
  ]);
}

async function tryCoachCalls(credential) {
  const api = createApiClient(url, credential);
  return countByStatus([
    await api.post('/coach/invites', {}),
    await api.get('/coach/athletes'),
    await api.post(`/coach/athletes/${randomUUID()}/plans`, {}),
    await api.get('/coach/shared'),
  ]);
}

const sign = (userId, secret, expiry) =>
  new SignJWT({ sub: userId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(expiry)
    .sign(Buffer.from(secret));

const NOT_AN_ATHLETES_TOKEN = {
  'no token': () => undefined,
  'an expired token': ({ userId }) => sign(userId, DEV_SECRET, '1 minute ago'),
  'a token signed with another secret': ({ userId }) => sign(userId, randomUUID(), '1 day'),
  'an unsigned token': ({ userId }) => new UnsecuredJWT({ sub: userId }).encode(),
  "a coach's key": async () => (await newCoach()).key,
  "a deleted account's token": (athlete) => athlete.delete('/account').then(() => athlete.token),
};

for (const [name, credentialFor] of Object.entries(NOT_AN_ATHLETES_TOKEN)) {
  test(`every athlete's call answers 401 to ${name}`, async () => {
    const credential = await credentialFor(await newAthlete());
    assert.deepEqual(await tryAthleteCalls(credential), { 401: 7 });
  });
}

const NOT_A_COACHS_KEY = {
  'no key': () => undefined,
  'a wrong key': async () => `${(await newCoach()).key}x`,
  "an athlete's token": async () => (await newAthlete()).token,
};

for (const [name, credential] of Object.entries(NOT_A_COACHS_KEY)) {
  test(`every coach's call answers 401 to ${name}`, async () => {
    assert.deepEqual(await tryCoachCalls(await credential()), { 401: 4 });
  });
}
