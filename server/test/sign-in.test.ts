import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../dev/api-client';
import { EMAIL, newAthlete, otherThan, requestCode, verify } from './support/people';
import { assertRefused, countByStatus, inParallel } from './support/replies';
import { expire, inbox, rowsOf, startCopy, url, visitor } from './support/world';

test('the mailed code gives a token that the API accepts', async () => {
  const { body } = await verify(await requestCode());
  assert.equal((await createApiClient(url, body.token).get('/links')).status, 200);
});

test('a code is eight digits', async () => {
  assert.match(await requestCode(), /^\d{8}$/);
});

test('a wrong code is refused', async () => {
  assertRefused(await verify(otherThan(await requestCode())), 400, 'wrong_code');
});

test('a code works once, even when sent several times at once', async () => {
  const code = await requestCode();
  assert.deepEqual(countByStatus(await inParallel(4, () => verify(code))), { 200: 1, 400: 3 });
});

test('a code lasts ten minutes', async () => {
  await requestCode();
  const [{ expires_at }] = await rowsOf('login_codes');
  assert.equal(Math.round((Date.parse(expires_at) - Date.now()) / 60_000), 10);
});

test('an expired code is refused', async () => {
  const code = await requestCode();
  await expire('login_codes');
  assertRefused(await verify(code), 400, 'wrong_code');
});

test('a new code replaces the one before', async () => {
  const first = await requestCode();
  const second = await requestCode();
  assertRefused(await verify(first), 400, 'wrong_code');
  assert.equal((await verify(second)).status, 200);
});

test("a code does not open another address's account", async () => {
  await requestCode('other@example.com');
  assertRefused(await verify(await requestCode(), 'other@example.com'), 400, 'wrong_code');
});

test('a code is stored as a hash that is useless without the secret', async () => {
  const code = await requestCode();
  const otherServer = createApiClient(await startCopy({ secret: 'another secret'.repeat(3) }));
  assert.ok(!JSON.stringify(await rowsOf('login_codes')).includes(code));
  assertRefused(await otherServer.post('/auth/verify', { email: EMAIL, code }), 400, 'wrong_code');
});

test('case and stray spaces in the email lead to the same account', async () => {
  const { userId } = await newAthlete(EMAIL);
  await visitor.post('/auth/request', { email: '  Athlete@Example.COM\n' });
  const { body } = await verify(` ${inbox.latestCode(EMAIL)} `, 'ATHLETE@example.com ');
  assert.equal(body.userId, userId);
});

test('replies are the same with and without an account', async () => {
  await newAthlete(EMAIL);
  async function repliesFor(email) {
    const requested = await visitor.post('/auth/request', { email });
    const guessed = await verify(otherThan(inbox.latestCode(email)), email);
    return [requested, guessed].map(({ status, body }) => ({ status, body }));
  }
  assert.deepEqual(await repliesFor(EMAIL), await repliesFor('stranger@example.com'));
});
