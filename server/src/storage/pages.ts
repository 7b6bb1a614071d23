import type { PageEnd, PageQuery } from '@baseline/contract/paging';

/** Takes up to `limit + 1` rows in order of position. The extra one shows that there is more. */
export function toPage<Row extends { position: number }>(
  found: Row[],
  { since, limit }: PageQuery,
): PageEnd & { rows: Row[] } {
  const rows = found.slice(0, limit);
  return { rows, cursor: rows.at(-1)?.position ?? since, hasMore: found.length > limit };
}
