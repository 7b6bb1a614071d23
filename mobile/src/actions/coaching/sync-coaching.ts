import { readAccount } from '../../storage/log/coaching/account';
import { saveServerLinks } from '../../storage/log/coaching/links';
import { savePlanPage } from '../../storage/log/coaching/plans';
import type { Services } from '../services';
import type { CoachApi } from './api';
import { changeCoaching } from './change-coaching';
import { checkCopies } from './check-copies';
import { flushOutbox } from './flush-outbox';
import { queueSummaries } from './queue-summaries';
import { sendChoices } from './send-next';
import { forgetAccountWithoutToken, readSession, withApi } from './session';

async function fetchPlans(services: Services, api: CoachApi): Promise<void> {
  const account = await readAccount(services.log);
  if (!account) return;

  const page = await api.listPlans(account.planCursor);
  await changeCoaching(services, (log) => savePlanPage(log, page));
  if (page.hasMore) await fetchPlans(services, api);
}

function syncLinksAndPlans(services: Services): Promise<void> {
  return withApi(services, async (api) => {
    const { links } = await api.listLinks();
    await changeCoaching(services, (log) => saveServerLinks(log, links));
    // The server has just answered, so an Off or a Leave need not sit out a backoff.
    await sendChoices(services, api);
    await fetchPlans(services, api);
    await checkCopies(services, api);
  });
}

/** Sends what is due and fetches what is new. Signed out, it makes no request. */
export async function syncCoaching(services: Services): Promise<void> {
  await forgetAccountWithoutToken(services);
  const session = await readSession(services);
  if (!session || session.isExpired) return;

  await queueSummaries(services);
  try {
    await flushOutbox(services);
  } finally {
    // An item that keeps failing must not keep new plans away.
    await syncLinksAndPlans(services);
  }
}
