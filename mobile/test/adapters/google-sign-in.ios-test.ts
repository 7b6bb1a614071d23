import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createGoogleSignIn } from '../../src/adapters/google-sign-in';

// expo-auth-session itself runs. Only the two native libraries under it are replaced.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const CONFIG = {
  extra: { googleIosClientId: '12-ab.apps.googleusercontent.com' },
  ios: { scheme: 'com.googleusercontent.apps.12-ab' },
};
const REDIRECT_URI = 'com.googleusercontent.apps.12-ab:/oauthredirect';

/** Signs in through a browser that comes back with those parameters. */
async function signInGiving(returned) {
  let asked;
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    const query = new URLSearchParams({ state: asked.state, ...returned });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
  const authorization = await createGoogleSignIn(CONFIG).authorize(['first', 'second']);
  return { asked, authorization };
}

test('the consent page is asked for a code, with the given scopes and nothing more', async () => {
  const { asked } = await signInGiving({ code: '4/abc' });

  expect(asked).toEqual({
    client_id: '12-ab.apps.googleusercontent.com',
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: 'first second',
    prompt: 'select_account consent',
    code_challenge_method: 'S256',
    code_challenge: expect.any(String),
    state: expect.any(String),
  });
});

test('the code comes back with the verifier of its challenge', async () => {
  const { asked, authorization } = await signInGiving({ code: '4/abc' });

  const challenge = createHash('sha256').update(authorization.codeVerifier).digest('base64url');
  expect(authorization).toMatchObject({ code: '4/abc', redirectUri: REDIRECT_URI });
  expect(challenge).toBe(asked.code_challenge);
});

test('declining is no error', async () => {
  expect((await signInGiving({ error: 'access_denied' })).authorization).toBeNull();
});

test('closing the browser is no error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await createGoogleSignIn(CONFIG).authorize(['first'])).toBeNull();
});

test('a code that answers another request is refused', async () => {
  await expect(signInGiving({ code: '4/abc', state: 'other' })).rejects.toThrow('didn’t finish');
});

test('a build without a client id has no sign-in', () => {
  expect(createGoogleSignIn({ extra: {} })).toBeNull();
});
