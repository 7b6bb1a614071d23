import { once } from 'es-toolkit';
import { z } from 'zod';

import type { GoogleProblem } from '../../domain/google-health/read-state';
import type { JsonReply } from '../fetch-json';
import type { Services } from '../services';
import { GoogleError } from './google-error';
import { renewTokens, type Tokens } from './oauth';
import { parseReply, send } from './send';

const USER_URL = 'https://health.googleapis.com/v4/users/me';
const UNAUTHORIZED_STATUS = 401;

const PROBLEM_BY_CODE = new Map<string, GoogleProblem>([
  ['ACCOUNT_NOT_LINKED', 'no_profile'],
  ['FAILED_PRECONDITION', 'no_profile'],
  ['MISSING_OAUTH_SCOPE', 'not_granted'],
  ['ACCESS_TOKEN_SCOPE_INSUFFICIENT', 'not_granted'],
  ['PERMISSION_DENIED', 'not_granted'],
]);

/** An error's reason or, as it may give none, its broader status. */
const errorCodeSchema = z
  .object({
    error: z.object({
      status: z.string(),
      details: z.array(z.object({ reason: z.string().optional() })).default([]),
    }),
  })
  .transform(({ error }) => error.details.find(({ reason }) => reason)?.reason ?? error.status)
  .catch('UNKNOWN');

function problemOf({ status, body }: JsonReply): GoogleProblem {
  if (status === UNAUTHORIZED_STATUS) return 'refused';
  return PROBLEM_BY_CODE.get(errorCodeSchema.parse(body)) ?? 'unavailable';
}

/** One run of requests to the health API. Between them they renew the tokens once at most. */
export interface Session {
  /** A request with a body is a POST. It rejects with a `GoogleError`. */
  ask<Reply>(path: string, replySchema: z.ZodType<Reply>, body?: object): Promise<Reply>;
  latestTokens(): Tokens;
}

export function createSession(services: Services, firstTokens: Tokens): Session {
  let latestTokens = firstTokens;
  const renewOnce = once(async () => {
    latestTokens = await renewTokens(services, firstTokens);
  });

  function sendWith({ accessToken }: Tokens, path: string, body?: object): Promise<JsonReply> {
    const headers: Record<string, string> = { authorization: `Bearer ${accessToken}` };
    if (body) headers['content-type'] = 'application/json';
    const request = { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) };
    return send(services, USER_URL + path, request);
  }

  async function sendAuthorized(path: string, body?: object): Promise<JsonReply> {
    if (services.clock.nowMs() < latestTokens.expiresAtMs) {
      const reply = await sendWith(latestTokens, path, body);
      if (reply.status !== UNAUTHORIZED_STATUS) return reply;
    }
    await renewOnce();
    return sendWith(latestTokens, path, body);
  }

  return {
    async ask(path, replySchema, body) {
      const reply = await sendAuthorized(path, body);
      if (!reply.isSuccess) throw new GoogleError(problemOf(reply));
      return parseReply(replySchema, reply);
    },
    latestTokens: () => latestTokens,
  };
}
