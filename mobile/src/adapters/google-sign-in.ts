import { AuthRequest, Prompt } from 'expo-auth-session';
import type { ExpoConfig } from 'expo/config';
import { Platform } from 'react-native';

import { UserError } from '../domain/user-error';
import type { GoogleSignIn } from '../ports/google-sign-in';

// The library's own Google provider adds profile scopes, and the health API refuses such a token.
const GOOGLE = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

/** Null in a build without a client id, and on Android, where Fitbit writes to Health Connect. */
export function createGoogleSignIn(config: ExpoConfig | null): GoogleSignIn | null {
  const clientId: string | undefined = config?.extra?.googleIosClientId;
  if (Platform.OS !== 'ios' || !clientId) return null;

  const redirectUri = `${config?.ios?.scheme}:/oauthredirect`;
  return {
    clientId,
    async authorize(scopes) {
      // Asking each time lets a reconnection pick another account, or allow what was left out.
      const prompt = [Prompt.SelectAccount, Prompt.Consent];
      const request = new AuthRequest({ clientId, redirectUri, scopes, prompt, usePKCE: true });
      const result = await request.promptAsync(GOOGLE);
      if (!('params' in result) || result.params.error === 'access_denied') return null;

      const { code } = result.params;
      const { codeVerifier } = request;
      if (result.type === 'success' && code && codeVerifier) {
        return { code, codeVerifier, redirectUri };
      }
      throw new UserError('Google’s sign-in didn’t finish. Try again.', { cause: result.error });
    },
  };
}
