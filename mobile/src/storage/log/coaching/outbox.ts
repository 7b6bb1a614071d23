import type { SharedItem } from '@baseline/contract/shared-items';

import type { ItemId } from '../../../domain/coaching/sharing';
import type { Log } from '../log';
import { skipBackoff, takeVersion } from './account';
import { confirmCopy, mayHaveCopy, notePossibleCopy, removeCopy } from './copies';

export interface OutboxEntry {
  id: number;
  item: SharedItem;
}

/** Call it in a transaction. It replaces whatever is queued for that item. */
export async function queueItem(
  log: Log,
  { coachId, kind, key }: ItemId,
  payload: string | null,
): Promise<void> {
  await log.replaceInto('outbox').values({ coachId, kind, key, payload }).execute();
  await skipBackoff(log);
}

/** Call it in a transaction. An item that never left the phone is only taken out of the queue. */
export async function queueRemoval(log: Log, { coachId, kind, key }: ItemId): Promise<void> {
  const item = { coachId, kind, key };
  if (await mayHaveCopy(log, item)) return queueItem(log, item, null);
  await log
    .deleteFrom('outbox')
    .where(({ and }) => and(item))
    .execute();
}

/** Call it in a transaction. The least tried goes first, so one that keeps failing blocks no other. */
export async function startNextAttempt(log: Log, nowMs: number): Promise<OutboxEntry | null> {
  const row = await log
    .selectFrom('outbox')
    .selectAll()
    .where('isRefused', '=', 0)
    .orderBy('attempts')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;

  const { id, coachId, kind, key, payload, attempts } = row;
  const version = row.version ?? (await takeVersion(log, nowMs));
  await log
    .updateTable('outbox')
    .set({ version, attempts: attempts + 1 })
    .where('id', '=', id)
    .execute();
  await notePossibleCopy(log, row);
  return { id, item: { coachId, kind, key, version, payload: payload && JSON.parse(payload) } };
}

/** Call it in a transaction. */
export async function markSent(log: Log, { id, item }: OutboxEntry): Promise<void> {
  await log.deleteFrom('outbox').where('id', '=', id).execute();
  if (item.payload === null) await removeCopy(log, item);
  else await confirmCopy(log, item);
}

/** It stays listed, and is tried again only if it changes or the user asks. */
export async function markRefused(log: Log, { id }: OutboxEntry): Promise<void> {
  await log.updateTable('outbox').set({ isRefused: 1 }).where('id', '=', id).execute();
}

export async function requeueRefused(log: Log): Promise<void> {
  await log.updateTable('outbox').set({ isRefused: 0 }).where('isRefused', '=', 1).execute();
}
