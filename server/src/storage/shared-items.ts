import type { ReceivedItem, ReceivedPage } from '@baseline/contract/coach';
import type { PageQuery } from '@baseline/contract/paging';
import type { SharedItem } from '@baseline/contract/shared-items';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { toPage } from './pages';

/** `stored` includes finding this version or a newer one already there. */
type StoreOutcome = 'stored' | 'sharing_off' | 'link_ended';

/**
 * Checks the switch and stores the item in one statement. The link stays locked meanwhile, so a
 * Leave or a switch-off falls wholly before or wholly after it.
 */
export async function storeItem(
  database: Database,
  userId: string,
  item: SharedItem,
): Promise<StoreOutcome> {
  const { coachId, kind, key, version } = item;
  const payload = item.payload && JSON.stringify(item.payload);
  const { rows } = await sql<{ is_on: boolean }>`
    with link as (
      select case ${kind} when 'session' then share_sessions else share_summaries end as is_on
      from coach_links
      where user_id = ${userId} and coach_id = ${coachId} and status = 'active'
      for share
    ), counter as (
      update coaches set last_item_position = last_item_position + 1
      where id = ${coachId} and (select is_on from link)
      returning last_item_position
    ), stored as (
      insert into shared_items (user_id, coach_id, kind, key, version, payload, position)
      select ${userId}, ${coachId}, ${kind}, ${key}, ${version}, ${payload}, last_item_position
      from counter
      on conflict (user_id, coach_id, kind, key) do update
      set version = excluded.version, payload = excluded.payload,
          position = excluded.position, received_at = excluded.received_at
      where excluded.version > shared_items.version
    )
    select is_on from link
  `.execute(database);
  const [link] = rows;
  if (!link) return 'link_ended';
  return link.is_on ? 'stored' : 'sharing_off';
}

/** A changed or removed item takes a new position, so it comes round again. */
export async function readReceivedPage(
  database: Database,
  coachId: string,
  query: PageQuery,
): Promise<ReceivedPage> {
  const found = await database
    .selectFrom('shared_items as item')
    .innerJoin('coach_links as link', (join) =>
      join.onRef('link.user_id', '=', 'item.user_id').onRef('link.coach_id', '=', 'item.coach_id'),
    )
    .select(['kind', 'key', 'version', 'payload', 'position'])
    .select(['athlete_id as athleteId', 'received_at as receivedAt'])
    .where('item.coach_id', '=', coachId)
    .where('position', '>', query.since)
    .orderBy('position')
    .limit(query.limit + 1)
    // The table's type cannot say that a payload matches its row's kind.
    .$castTo<ReceivedItem & { position: number }>()
    .execute();
  const { rows, ...pageEnd } = toPage(found, query);
  return { items: rows, ...pageEnd };
}
