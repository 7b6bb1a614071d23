import { difference } from 'es-toolkit';

import { MS_PER_SECOND } from '../../../src/domain/durations';
import type { Clock } from '../../../src/ports/clock';
import type { GoogleSignIn } from '../../../src/ports/google-sign-in';
import type { GoogleAccount } from './account';
import { SCOPES } from './data-types';

const CLIENT_ID = 'stand-in.apps.googleusercontent.com';
const AUTHORIZATION = {
  code: 'stand-in/code',
  codeVerifier: 'stand-in-verifier',
  redirectUri: 'com.googleusercontent.apps.stand-in:/oauthredirect',
};
const REFRESH_TOKEN = 'stand-in/refresh';
const ACCESS_SECONDS = 3599;

export interface OAuthServer {
  signIn: GoogleSignIn;
  answer(path: string, form: URLSearchParams): Response;
  /** Null for a token that is unknown, expired or revoked. */
  scopesOf(accessToken: string): string[] | null;
  isRevoked(): boolean;
  /** As when the user removes the app in their Google Account. */
  revoke(): void;
  /** Ends the access tokens before their time, and leaves the refresh token good. */
  dropAccessTokens(): void;
}

function refuse(error: string): Response {
  return Response.json({ error }, { status: 400 });
}

export function createOAuthServer(account: GoogleAccount, clock: Clock): OAuthServer {
  // It starts as granted, so that the preview's stored refresh token still works after a reload.
  let grantedScopes: string[] | null = Object.values(SCOPES);
  let issuedCount = 0;
  const expiryMsByToken = new Map<string, number>();

  function revoke(): void {
    grantedScopes = null;
    expiryMsByToken.clear();
  }

  function issue(scopes: string[], refreshToken?: string): Response {
    const accessToken = `stand-in-access-${++issuedCount}`;
    expiryMsByToken.set(accessToken, clock.nowMs() + ACCESS_SECONDS * MS_PER_SECOND);
    return Response.json({
      access_token: accessToken,
      expires_in: ACCESS_SECONDS,
      refresh_token: refreshToken,
      scope: scopes.join(' '),
      token_type: 'Bearer',
    });
  }

  function answerTokenRequest(form: URLSearchParams): Response {
    if (form.get('client_id') !== CLIENT_ID) return refuse('invalid_client');
    const isExchange =
      form.get('grant_type') === 'authorization_code' &&
      form.get('code') === AUTHORIZATION.code &&
      form.get('code_verifier') === AUTHORIZATION.codeVerifier &&
      form.get('redirect_uri') === AUTHORIZATION.redirectUri;
    const isRenewal =
      form.get('grant_type') === 'refresh_token' && form.get('refresh_token') === REFRESH_TOKEN;
    if (grantedScopes && isExchange) return issue(grantedScopes, REFRESH_TOKEN);
    if (grantedScopes && isRenewal) return issue(grantedScopes);
    return refuse('invalid_grant');
  }

  function answerRevocation(form: URLSearchParams): Response {
    if (!grantedScopes || form.get('token') !== REFRESH_TOKEN) return refuse('invalid_token');
    revoke();
    return new Response();
  }

  return {
    signIn: {
      clientId: CLIENT_ID,
      async authorize(scopes) {
        if (!account.consents) return null;
        grantedScopes = difference(scopes, account.untickedScopes);
        return AUTHORIZATION;
      },
    },
    answer(path, form) {
      if (path === '/token') return answerTokenRequest(form);
      if (path === '/revoke') return answerRevocation(form);
      return new Response(null, { status: 404 });
    },
    scopesOf: (accessToken) =>
      clock.nowMs() < (expiryMsByToken.get(accessToken) ?? 0) ? grantedScopes : null,
    isRevoked: () => grantedScopes === null,
    revoke,
    dropAccessTokens: () => expiryMsByToken.clear(),
  };
}
