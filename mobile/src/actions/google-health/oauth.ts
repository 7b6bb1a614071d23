import { z } from 'zod';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/durations';
import type { GoogleAuthorization } from '../../ports/google-sign-in';
import type { JsonReply } from '../fetch-json';
import type { Services } from '../services';
import { GoogleError } from './google-error';
import { isPassingFault, parseReply, send } from './send';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const REVOKE_URL = 'https://oauth2.googleapis.com/revoke';

/** Keeps a token from running out on its way to Google. */
const EXPIRY_MARGIN_MS = MS_PER_MINUTE;

export const tokensSchema = z.object({
  /** A token works only for the client that it was given to. */
  clientId: z.string(),
  accessToken: z.string(),
  expiresAtMs: z.number(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const grantSchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number(),
  refresh_token: z.string().optional(),
});
const refusalSchema = z.object({ error: z.string() });

function postForm(
  services: Services,
  url: string,
  fields: Record<string, string>,
): Promise<JsonReply> {
  return send(services, url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  });
}

function isRefusal(reply: JsonReply): boolean {
  return !isPassingFault(reply) && refusalSchema.safeParse(reply.body).success;
}

async function requestTokens(
  services: Services,
  clientId: string,
  fields: Record<string, string>,
): Promise<Tokens> {
  const reply = await postForm(services, TOKEN_URL, { ...fields, client_id: clientId });
  if (isRefusal(reply)) throw new GoogleError('refused');

  const grant = parseReply(grantSchema, reply);
  // A renewal usually brings no new refresh token.
  const refreshToken = grant.refresh_token ?? fields.refresh_token;
  if (!refreshToken) throw new GoogleError('refused');

  const expiresAtMs = services.clock.nowMs() + grant.expires_in * MS_PER_SECOND - EXPIRY_MARGIN_MS;
  return { clientId, accessToken: grant.access_token, expiresAtMs, refreshToken };
}

export function exchangeCode(
  services: Services,
  clientId: string,
  { code, codeVerifier, redirectUri }: GoogleAuthorization,
): Promise<Tokens> {
  return requestTokens(services, clientId, {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
}

export function renewTokens(services: Services, tokens: Tokens): Promise<Tokens> {
  return requestTokens(services, tokens.clientId, {
    grant_type: 'refresh_token',
    refresh_token: tokens.refreshToken,
  });
}

/** Whether the tokens are known to be dead now. Google refuses those that already were. */
export async function revokeTokens(services: Services, tokens: Tokens): Promise<boolean> {
  try {
    const reply = await postForm(services, REVOKE_URL, { token: tokens.refreshToken });
    return reply.isSuccess || isRefusal(reply);
  } catch {
    return false;
  }
}
