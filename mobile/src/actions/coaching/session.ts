import { signInSchema, type SignIn } from '@baseline/contract/auth';

import { readAccount, removeAccount, updateAccount } from '../../storage/log/coaching/account';
import type { Services } from '../services';
import { createCoachApi, type CoachApi } from './api';
import { ApiError, hasCode } from './api-error';
import { changeCoaching } from './change-coaching';

/**
 * Requests and signing in take this turn, so the server hears things in order and the account cannot
 * change under a flush. What must take effect at once (Off, Leave, signing out) does not wait for it.
 */
export const COACHING_TURN = 'coaching';

export interface Session extends SignIn {
  isExpired: boolean;
}

/** Someone is signed in only when the log and the secure store name the same user. */
export async function readSession({ log, secrets }: Services): Promise<Session | null> {
  const account = await readAccount(log);
  if (!account) return null;
  const secret = await secrets.read('coachSession');
  if (secret === null) return null;

  const signIn = signInSchema.parse(JSON.parse(secret));
  if (signIn.userId !== account.userId) return null;
  return { ...signIn, isExpired: account.isExpired === 1 };
}

/** The phone's backup brings the log back without the token, and must not bring back sharing. */
export function forgetAccountWithoutToken(services: Services): Promise<void> {
  return services.inTurn(COACHING_TURN, async () => {
    const isLeftOver = (await readAccount(services.log)) && !(await readSession(services));
    if (isLeftOver) await changeCoaching(services, removeAccount);
  });
}

/** Without a sign-in that still holds, it rejects and makes no request. */
export function withApi(services: Services, work: (api: CoachApi) => Promise<void>): Promise<void> {
  return services.inTurn(COACHING_TURN, async () => {
    const session = await readSession(services);
    if (!session || session.isExpired) throw new ApiError('unauthorized');
    try {
      await work(createCoachApi(services, session.token));
    } catch (error) {
      if (hasCode(error, 'unauthorized')) {
        await changeCoaching(services, (log) => updateAccount(log, { isExpired: 1 }));
      }
      throw error;
    }
  });
}
