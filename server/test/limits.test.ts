import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../dev/api-client';
import { EMAIL, newAthlete, newCoach, otherThan, requestCode, verify } from './support/people';
import { assertRefused, countByStatus, inParallel } from './support/replies';
import { expire, startCopy, url, visitor } from './support/world';

async function useUpGuesses() {
  const code = await requestCode();
  await inParallel(5, () => verify(otherThan(code)));
  return code;
}

function requestCodesForManyEmails(serverUrl, forwardedFor) {
  return inParallel(60, (index) =>
    fetch(`${serverUrl}/auth/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor(index) },
      body: JSON.stringify({ email: `athlete-${index}@example.com` }),
    }),
  );
}

test('of 40 parallel guesses across two copies of the server, five are judged', async () => {
  const copies = [visitor, createApiClient(await startCopy())];
  const guess = { email: EMAIL, code: otherThan(await requestCode()) };
  const replies = await inParallel(40, (index) => copies[index % 2].post('/auth/verify', guess));
  assert.deepEqual(countByStatus(replies), { 400: 5, 429: 35 });
});

test('the right code works at the fifth try', async () => {
  const code = await requestCode();
  await inParallel(4, () => verify(otherThan(code)));
  assert.equal((await verify(code)).status, 200);
});

test('a new code brings no new guesses', async () => {
  await useUpGuesses();
  assertRefused(await verify(await requestCode()), 429, 'too_many_tries');
});

test('a refusal says how long to wait', async () => {
  const { headers } = await verify(await useUpGuesses());
  assert.equal(Math.round(Number(headers.get('retry-after')) / 60), 15);
});

test('after the wait, a new code works', async () => {
  await useUpGuesses();
  await expire('try_counters');
  assert.equal((await verify(await requestCode())).status, 200);
});

test('after the wait, a code that was guessed at five times stays dead', async () => {
  const code = await useUpGuesses();
  await expire('try_counters');
  assertRefused(await verify(code), 400, 'wrong_code');
});

test('one address is mailed five codes at most', async () => {
  const replies = await inParallel(8, () => visitor.post('/auth/request', { email: EMAIL }));
  assert.deepEqual(countByStatus(replies), { 204: 5, 429: 3 });
});

test('one network gets 50 codes, whatever X-Forwarded-For it claims', async () => {
  const replies = await requestCodesForManyEmails(url, (index) => `192.0.2.${index}`);
  assert.deepEqual(countByStatus(replies), { 204: 50, 429: 10 });
});

test('behind a trusted proxy, each caller is counted apart', async () => {
  const proxied = await startCopy({ trustProxy: '127.0.0.1' });
  const replies = await requestCodesForManyEmails(proxied, (index) => `192.0.2.${index}`);
  assert.deepEqual(countByStatus(replies), { 204: 60 });
});

test('the addresses of one IPv6 network count as one', async () => {
  const proxied = await startCopy({ trustProxy: '127.0.0.1' });
  const replies = await requestCodesForManyEmails(proxied, (index) => `2001:db8::${index}`);
  assert.deepEqual(countByStatus(replies), { 204: 50, 429: 10 });
});

test('after ten tries of invite codes, even a right one must wait', async () => {
  const athlete = await newAthlete();
  const replies = await inParallel(10, () => athlete.post('/join', { code: 'WRONG000' }));
  assert.deepEqual(countByStatus(replies), { 404: 10 });
  assertRefused(await athlete.join(await newCoach()), 429, 'too_many_tries');
});
