import { attempt } from 'es-toolkit';

import { MS_PER_SECOND } from '../domain/durations';
import type { Network } from '../ports/network';

export const REQUEST_TIMEOUT_MS = 10 * MS_PER_SECOND;
const NO_CONTENT_STATUS = 204;

export class RequestTimeoutError extends Error {}

export interface JsonReply {
  status: number;
  isSuccess: boolean;
  /** Undefined with "204 No Content", and null where it is not JSON, such as a proxy's page. */
  body: unknown;
}

/** Rejects when there is no whole reply: with a `RequestTimeoutError` if it took too long. */
export async function fetchJson(
  network: Network,
  url: string,
  request: RequestInit,
): Promise<JsonReply> {
  // Unlike AbortSignal.timeout, this timer can be stopped as soon as the reply is in.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await network.fetch(url, { ...request, signal: timeout.signal });
    const text = await response.text();
    const [, json] = attempt((): unknown => JSON.parse(text));
    const body = response.status === NO_CONTENT_STATUS ? undefined : json;
    return { status: response.status, isSuccess: response.ok, body };
  } catch (error) {
    throw timeout.signal.aborted ? new RequestTimeoutError('The request took too long.') : error;
  } finally {
    clearTimeout(timer);
  }
}
