import type { VerifyRequest } from '@baseline/contract/auth';

import { forgetAllSummaries } from '../../storage/cache/shared-summaries';
import { removeAccount, startAccount } from '../../storage/log/coaching/account';
import type { Services } from '../services';
import { createCoachApi } from './api';
import { changeCoaching } from './change-coaching';
import { SUMMARIES_TURN } from './queue-summaries';
import { COACHING_TURN, forgetAccountWithoutToken, withApi } from './session';

export function requestSignInCode(services: Services, email: string): Promise<void> {
  return createCoachApi(services).requestCode(email);
}

export async function signIn(services: Services, request: VerifyRequest): Promise<void> {
  await forgetAccountWithoutToken(services);
  await services.inTurn(COACHING_TURN, async () => {
    const session = await createCoachApi(services).verifyCode(request);
    await services.log.transaction().execute((log) => startAccount(log, session.userId));
    await services.secrets.write('coachSession', JSON.stringify(session));
  });
  services.changes.announce('coaching');
}

/** The links stay on the server. The phone forgets them, with its plans and all that is unsent. */
export async function signOut(services: Services): Promise<void> {
  await services.secrets.remove('coachSession');
  await changeCoaching(services, removeAccount);
  await services.inTurn(SUMMARIES_TURN, () => forgetAllSummaries(services.cache));
}

export function deleteAccount(services: Services): Promise<void> {
  return withApi(services, async (api) => {
    await api.deleteAccount();
    await signOut(services);
  });
}
