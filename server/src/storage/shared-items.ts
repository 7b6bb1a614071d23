import type { ReceivedItem, ReceivedPage } from '@baseline/contract/coach';
import type { PageQuery } from '@baseline/contract/paging';
import type { CoachCopies, DailySummary, SharedItem } from '@baseline/contract/shared-items';
import { CompiledQuery, sql } from 'kysely';
import type { Database } from '../database/connect';
import { toPage } from './pages';

/** `stored` includes finding this version or a newer one already there. */
type StoreOutcome = 'stored' | 'sharing_off' | 'link_ended';

const STORE_ITEM = 'select store_shared_item($1, $2, $3, $4, $5, $6) as outcome';

/** The rules are in the SQL function, which the migration `002-store-shared-item` defines. */
export async function storeItem(
  database: Database,
  userId: string,
  { coachId, kind, key, version, payload }: SharedItem,
): Promise<StoreOutcome> {
  const query = CompiledQuery.raw(STORE_ITEM, [userId, coachId, kind, key, version, payload]);
  const [row] = (await database.executeQuery<{ outcome: StoreOutcome }>(query)).rows;
  if (!row) throw new Error('store_shared_item gave no row.');
  return row.outcome;
}

export async function readCopies(
  database: Database,
  userId: string,
  coachId: string,
): Promise<CoachCopies> {
  const items = database
    .selectFrom('shared_items')
    .where(({ and }) => and({ user_id: userId, coach_id: coachId }));
  const kept = items.where('payload', 'is not', null).orderBy('key');
  const sessions = await kept.where('kind', '=', 'session').select('key').execute();
  const summaries = await kept
    .where('kind', '=', 'summary')
    .select('payload')
    .$castTo<{ payload: DailySummary }>()
    .execute();
  const last = await items.select('version').orderBy('version', 'desc').limit(1).executeTakeFirst();
  return {
    sessionKeys: sessions.map((session) => session.key),
    summaries: summaries.map((summary) => summary.payload),
    lastVersion: last?.version ?? 0,
  };
}

/**
 * An item takes its position before it commits, so a slow one could appear behind the coach's
 * cursor. This waits for the items under way and holds new ones until the transaction ends.
 */
async function pauseIncomingItems(transaction: Database, coachId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${coachId}, 0))`.execute(transaction);
}

/** A changed or removed item takes a new position, so it comes round again. */
export async function readReceivedPage(
  database: Database,
  coachId: string,
  query: PageQuery,
): Promise<ReceivedPage> {
  const found = await database.transaction().execute(async (transaction) => {
    await pauseIncomingItems(transaction, coachId);
    return transaction
      .selectFrom('shared_items as item')
      .innerJoin('coach_links as link', (join) =>
        join
          .onRef('link.user_id', '=', 'item.user_id')
          .onRef('link.coach_id', '=', 'item.coach_id'),
      )
      .select(['kind', 'key', 'version', 'payload', 'position'])
      .select(['athlete_id as athleteId', 'received_at as receivedAt'])
      .where('item.coach_id', '=', coachId)
      .where('position', '>', query.since)
      .orderBy('position')
      .limit(query.limit + 1)
      .$castTo<ReceivedItem & { position: number }>()
      .execute();
  });
  const { rows, ...pageEnd } = toPage(found, query);
  return { items: rows, ...pageEnd };
}
