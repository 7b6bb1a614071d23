import { randomInt } from 'es-toolkit';
import type { z } from 'zod';

import { fetchJson, RequestTimeoutError, type JsonReply } from '../fetch-json';
import type { Services } from '../services';
import { GoogleError } from './google-error';

const TOO_MANY_REQUESTS_STATUS = 429;
const FIRST_SERVER_ERROR_STATUS = 500;
/** Each is stretched by up to as much again, so that throttled requests do not return together. */
const RETRY_PAUSES_MS = [500, 1500];

export function isPassingFault({ status }: JsonReply): boolean {
  return status === TOO_MANY_REQUESTS_STATUS || status >= FIRST_SERVER_ERROR_STATUS;
}

/** Tries again while Google is throttling or has a fault. Without a reply it rejects. */
export async function send(
  { network, clock }: Services,
  url: string,
  request: RequestInit,
): Promise<JsonReply> {
  try {
    for (const pauseMs of RETRY_PAUSES_MS) {
      const reply = await fetchJson(network, url, request);
      if (!isPassingFault(reply)) return reply;
      await clock.pause(randomInt(pauseMs, 2 * pauseMs));
    }
    return await fetchJson(network, url, request);
  } catch (error) {
    throw new GoogleError(error instanceof RequestTimeoutError ? 'timed_out' : 'unavailable');
  }
}

export function parseReply<Body>(schema: z.ZodType<Body>, reply: JsonReply): Body {
  const parsed = schema.safeParse(reply.body);
  if (!reply.isSuccess || !parsed.success) throw new GoogleError('unavailable');
  return parsed.data;
}
