import type { PageEnd, PageQuery } from '@baseline/contract/paging';

/**
 * Makes a page of up to `limit + 1` rows in order of position; the extra one shows there is more.
 *
 * A position comes from a counter on its reader's own row (a coach's or a user's), which stays
 * locked until the write commits. So positions become visible in order, and no row can appear
 * behind a cursor, as it could with a time or a sequence.
 */
export function toPage<Row extends { position: number }>(
  found: Row[],
  { since, limit }: PageQuery,
): PageEnd & { rows: Row[] } {
  const rows = found.slice(0, limit);
  return { rows, cursor: rows.at(-1)?.position ?? since, hasMore: found.length > limit };
}
