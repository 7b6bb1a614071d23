import type { Selectable, Updateable } from 'kysely';

import { waitMsAfter } from '../../../domain/coaching/backoff';
import type { Log } from '../log';
import type { AccountRow } from './tables';

export type Account = Selectable<AccountRow>;

export async function readAccount(log: Log): Promise<Account | null> {
  return (await log.selectFrom('coachAccount').selectAll().executeTakeFirst()) ?? null;
}

export async function updateAccount(log: Log, change: Updateable<AccountRow>): Promise<void> {
  await log.updateTable('coachAccount').set(change).execute();
}

/** Call it in a transaction. The same user keeps their queue, and another starts with nothing. */
export async function startAccount(log: Log, userId: string): Promise<void> {
  await log.deleteFrom('coachAccount').where('userId', '!=', userId).execute();
  await log.insertInto('coachAccount').orIgnore().values({ userId }).execute();
  await updateAccount(log, { isExpired: 0, failuresInARow: 0, nextTryAtMs: 0 });
}

/** Its links, plans and outbox go with it. */
export async function removeAccount(log: Log): Promise<void> {
  await log.deleteFrom('coachAccount').execute();
}

export async function startBackoff(log: Log, nowMs: number): Promise<void> {
  const account = await readAccount(log);
  if (!account) return;
  const failuresInARow = account.failuresInARow + 1;
  await updateAccount(log, { failuresInARow, nextTryAtMs: nowMs + waitMsAfter(failuresInARow) });
}

/** Allows a try at once. If that fails too, the waits go on doubling. */
export function skipBackoff(log: Log): Promise<void> {
  return updateAccount(log, { nextTryAtMs: 0 });
}

/** A time, so that a new phone's versions beat the old one's. It rises even if the clock goes back. */
export async function takeVersion(log: Log, earliestMs: number): Promise<number> {
  const { lastVersion } = await log
    .selectFrom('coachAccount')
    .select('lastVersion')
    .executeTakeFirstOrThrow();
  const version = Math.max(earliestMs, lastVersion + 1);
  await updateAccount(log, { lastVersion: version });
  return version;
}
