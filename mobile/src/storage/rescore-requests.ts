import { sql, type Generated, type Kysely } from 'kysely';

import type { LocalDate } from '../domain/calendar';

/** Both databases have this table, because no transaction spans the two. */
export interface RescoreTables {
  rescoreRequests: { id: Generated<number>; fromDate: LocalDate };
}

export interface PendingRescore {
  fromDate: LocalDate;
  lastRequestId: number;
}

/** Earlier than any data, so it stands for the whole history. */
export const BEFORE_ALL_DATES: LocalDate = '1970-01-01';

/** Call it in the transaction of any change that affects scores, so that a crash loses neither. */
export async function requestRescore<Tables extends RescoreTables>(
  database: Kysely<Tables>,
  fromDate: LocalDate,
): Promise<void> {
  await sql`insert into rescoreRequests (fromDate) values (${fromDate})`.execute(database);
}

export async function readPendingRescore<Tables extends RescoreTables>(
  database: Kysely<Tables>,
): Promise<PendingRescore | null> {
  const { rows } = await sql<PendingRescore>`
    select min(fromDate) as fromDate, max(id) as lastRequestId
    from rescoreRequests having count(*) > 0`.execute(database);
  return rows[0] ?? null;
}

/** Requests that came in while the scoring ran are kept. */
export async function clearRescore<Tables extends RescoreTables>(
  database: Kysely<Tables>,
  done: PendingRescore,
): Promise<void> {
  await sql`delete from rescoreRequests where id <= ${done.lastRequestId}`.execute(database);
}
