import type { ItemId, SwitchId } from '../../../domain/coaching/sharing';
import { insertRows } from '../../insert-rows';
import type { Log } from '../log';

/** Call it before sending, because the item may arrive even if no reply does. */
export async function notePossibleCopy(log: Log, { coachId, kind, key }: ItemId): Promise<void> {
  await log.insertInto('coachCopies').orIgnore().values({ coachId, kind, key }).execute();
}

export async function confirmCopy(log: Log, { coachId, kind, key }: ItemId): Promise<void> {
  await log
    .updateTable('coachCopies')
    .set({ isConfirmed: 1 })
    .where(({ and }) => and({ coachId, kind, key }))
    .execute();
}

export async function removeCopy(log: Log, { coachId, kind, key }: ItemId): Promise<void> {
  await log
    .deleteFrom('coachCopies')
    .where(({ and }) => and({ coachId, kind, key }))
    .execute();
}

/** Call it in a transaction, with the keys of all that the server holds. */
export async function replaceCopies(
  log: Log,
  { coachId, kind }: SwitchId,
  keys: string[],
): Promise<void> {
  const rows = keys.map((key) => ({ coachId, kind, key, isConfirmed: 1 as const }));
  await log
    .deleteFrom('coachCopies')
    .where(({ and }) => and({ coachId, kind }))
    .execute();
  await insertRows(log, 'coachCopies', rows);
}

export async function mayHaveCopy(log: Log, { coachId, kind, key }: ItemId): Promise<boolean> {
  const copy = await log
    .selectFrom('coachCopies')
    .select('key')
    .where(({ and }) => and({ coachId, kind, key }))
    .executeTakeFirst();
  return copy !== undefined;
}

/** The keys of what the coach has or may have, from `firstKey` on. */
export async function readCopyKeys(
  log: Log,
  { coachId, kind }: SwitchId,
  firstKey: string,
): Promise<Set<string>> {
  const copies = await log
    .selectFrom('coachCopies')
    .select('key')
    .where(({ and }) => and({ coachId, kind }))
    .where('key', '>=', firstKey)
    .execute();
  return new Set(copies.map((copy) => copy.key));
}

/** Whether the coach is sure to have the item, or it is queued for them. */
export async function isShared(log: Log, { coachId, kind, key }: ItemId): Promise<boolean> {
  const item = { coachId, kind, key };
  const queued = log
    .selectFrom('outbox')
    .select('key')
    .where(({ and }) => and(item));
  const found = await log
    .selectFrom('coachCopies')
    .select('key')
    .where(({ and }) => and({ ...item, isConfirmed: 1 }))
    .union(queued.where('payload', 'is not', null))
    .execute();
  return found.length > 0;
}
