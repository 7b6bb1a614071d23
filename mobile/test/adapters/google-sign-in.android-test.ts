import { createGoogleSignIn } from '../../src/adapters/google-sign-in';

test('Android has no Google sign-in, even in a build with a client id', () => {
  const config = { extra: { googleIosClientId: '12-ab.apps.googleusercontent.com' } };

  expect(createGoogleSignIn(config)).toBeNull();
});
