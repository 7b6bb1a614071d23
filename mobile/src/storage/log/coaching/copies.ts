import type { ItemId, SwitchId } from '../../../domain/coaching/sharing';
import type { Log } from '../log';

/** Call it before sending, because the item may arrive even if no reply does. */
export async function notePossibleCopy(log: Log, { coachId, kind, key }: ItemId): Promise<void> {
  await log.insertInto('coachCopies').orIgnore().values({ coachId, kind, key }).execute();
}

export async function mayHaveCopy(log: Log, { coachId, kind, key }: ItemId): Promise<boolean> {
  const copy = await log
    .selectFrom('coachCopies')
    .select('key')
    .where(({ and }) => and({ coachId, kind, key }))
    .executeTakeFirst();
  return copy !== undefined;
}

export async function confirmCopy(
  log: Log,
  { coachId, kind, key }: ItemId,
  payload: string,
): Promise<void> {
  await log
    .updateTable('coachCopies')
    .set({ payload })
    .where(({ and }) => and({ coachId, kind, key }))
    .execute();
}

export async function removeCopy(log: Log, { coachId, kind, key }: ItemId): Promise<void> {
  await log
    .deleteFrom('coachCopies')
    .where(({ and }) => and({ coachId, kind, key }))
    .execute();
}

/** By key, what the coach is sure to have once the outbox is empty. Both ends are included. */
export async function readSharedPayloads(
  log: Log,
  { coachId, kind }: SwitchId,
  keys: { from: string; to: string },
): Promise<Map<string, string>> {
  const payloads = new Map<string, string>();
  for (const table of ['coachCopies', 'outbox'] as const) {
    const rows = await log
      .selectFrom(table)
      .select(['key', 'payload'])
      .where(({ and }) => and({ coachId, kind }))
      .where(({ between }) => between('key', keys.from, keys.to))
      .execute();
    for (const { key, payload } of rows) {
      if (payload === null) payloads.delete(key);
      else payloads.set(key, payload);
    }
  }
  return payloads;
}

export async function isShared(log: Log, item: ItemId): Promise<boolean> {
  return (await readSharedPayloads(log, item, { from: item.key, to: item.key })).has(item.key);
}
