import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { createTokens } from '../src/auth/tokens';

const DAY_MS = 86_400_000;
const tokens = await createTokens(randomUUID());

test("a token's subject is the user's id", async () => {
  assert.equal(decodeJwt(await tokens.issue('user-1')).sub, 'user-1');
});

test('a token that has been in use still expires after 90 days', async (context) => {
  const token = await tokens.issue('user-1');
  const issuedAtMs = Date.now();
  const clock = context.mock.method(Date, 'now', () => issuedAtMs + 89 * DAY_MS);
  assert.equal(await tokens.readUserId(token), 'user-1');
  clock.mock.mockImplementation(() => issuedAtMs + 90 * DAY_MS);
  assert.equal(await tokens.readUserId(token), undefined);
});
