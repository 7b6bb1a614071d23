import type { CoachLink } from '@baseline/contract/links';
import { FIRST_CURSOR } from '@baseline/contract/paging';

import {
  SHARED_KINDS,
  SWITCH_FIELDS,
  type Coach,
  type LinkStatus,
} from '../../../domain/coaching/sharing';
import type { Log } from '../log';
import { readAccount, updateAccount } from './account';
import { followServerOff, readSwitchesThatAreOn } from './switches';

/** In the order in which they were joined, each with the phone's own switches. */
export async function readCoaches(log: Log): Promise<Coach[]> {
  const links = await log
    .selectFrom('coachLinks')
    .select(['coachId', 'coachDisplayName', 'joinedAt', 'status'])
    .orderBy('joinedAt')
    .execute();
  const sessions = await readSwitchesThatAreOn(log, 'session');
  const summaries = await readSwitchesThatAreOn(log, 'summary');
  return links.map((link) => ({
    ...link,
    shareSessions: sessions.some(({ coachId }) => coachId === link.coachId),
    shareSummaries: summaries.some(({ coachId }) => coachId === link.coachId),
  }));
}

export function readUnsentLeaves(log: Log): Promise<{ coachId: string }[]> {
  return log.selectFrom('coachLinks').select('coachId').where('status', '=', 'left').execute();
}

/** Call it in a transaction. What was queued for that coach goes with the switches. */
export async function closeLink(
  log: Log,
  coachId: string,
  status: Exclude<LinkStatus, 'active'>,
): Promise<void> {
  await log
    .updateTable('coachLinks')
    .set({ status })
    .where(({ and }) => and({ coachId, status: 'active' }))
    .execute();
  await log.deleteFrom('shareSwitches').where('coachId', '=', coachId).execute();
  await log.deleteFrom('plans').where('coachId', '=', coachId).execute();
}

export async function removeLink(log: Log, coachId: string): Promise<void> {
  await log.deleteFrom('coachLinks').where('coachId', '=', coachId).execute();
}

/** Both switches start off. If an earlier phone left one on, the server is told to turn it off. */
async function startLink(log: Log, userId: string, link: CoachLink): Promise<void> {
  const { coachId, coachDisplayName, joinedAt } = link;
  await removeLink(log, coachId);
  await log
    .insertInto('coachLinks')
    .values({ coachId, userId, coachDisplayName, joinedAt, status: 'active' })
    .execute();
  for (const kind of SHARED_KINDS) {
    await log
      .insertInto('shareSwitches')
      .values({ coachId, kind, onSince: null, isUnsent: link[SWITCH_FIELDS[kind]] ? 1 : 0 })
      .execute();
  }
  // Plans that arrived before their link was known were passed over.
  await updateAccount(log, { planCursor: FIRST_CURSOR });
}

async function updateLink(log: Log, link: CoachLink): Promise<void> {
  const { coachId, coachDisplayName } = link;
  await log
    .updateTable('coachLinks')
    .set({ coachDisplayName })
    .where('coachId', '=', coachId)
    .execute();
  for (const kind of SHARED_KINDS) {
    if (!link[SWITCH_FIELDS[kind]]) await followServerOff(log, { coachId, kind });
  }
}

/** Call it in a transaction. It may turn a switch off, and never turns one on. */
export async function saveServerLink(log: Log, link: CoachLink): Promise<void> {
  const account = await readAccount(log);
  // The user signed out or deleted their data while the reply was on its way.
  if (!account) return;

  const known = await log
    .selectFrom('coachLinks')
    .select('coachId')
    .where(({ and }) => and({ coachId: link.coachId, joinedAt: link.joinedAt }))
    .where('status', '!=', 'ended')
    .executeTakeFirst();
  if (known) await updateLink(log, link);
  else await startLink(log, account.userId, link);
}

/** Call it in a transaction, with all the links that the server has. */
export async function saveServerLinks(log: Log, links: CoachLink[]): Promise<void> {
  for (const { coachId } of await readCoaches(log)) {
    if (!links.some((link) => link.coachId === coachId)) await closeLink(log, coachId, 'ended');
  }
  for (const link of links) await saveServerLink(log, link);
}
