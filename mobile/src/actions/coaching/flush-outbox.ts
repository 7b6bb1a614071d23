import { noop } from 'es-toolkit';

import {
  readAccount,
  skipBackoff,
  startBackoff,
  updateAccount,
} from '../../storage/log/coaching/account';
import { requeueRefused } from '../../storage/log/coaching/outbox';
import type { Services } from '../services';
import { changeCoaching } from './change-coaching';
import { sendNext } from './send-next';
import { withApi } from './session';

/** Sends all that is waiting, unless it is backing off. A failure starts the next, longer wait. */
export function flushOutbox(services: Services): Promise<void> {
  const { log, clock } = services;
  return withApi(services, async (api) => {
    const account = await readAccount(log);
    if (!account || account.nextTryAtMs > clock.nowMs()) return;
    try {
      while (await sendNext(services, api)) await updateAccount(log, { failuresInARow: 0 });
    } catch (error) {
      await changeCoaching(services, (transaction) => startBackoff(transaction, clock.nowMs()));
      throw error;
    }
  });
}

/** For callers that must not wait on the network. Whatever fails stays queued. */
export function startFlush(services: Services): void {
  flushOutbox(services).catch(noop);
}

export async function flushAtOnce(services: Services): Promise<void> {
  // In the turn, because a request that is still under way may yet start a backoff.
  await withApi(services, () => skipBackoff(services.log));
  await flushOutbox(services);
}

/** The user's "Send now", which gives refused items another try too. */
export async function retryEverything(services: Services): Promise<void> {
  await changeCoaching(services, requeueRefused);
  await flushAtOnce(services);
}
