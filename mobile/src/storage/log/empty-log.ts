import { sql } from 'kysely';

import type { Log } from './log';

/** Finds the tables in the database itself, so that one added later cannot be forgotten. */
export async function emptyLog(log: Log): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`.execute(log);
  await log.transaction().execute(async (transaction) => {
    await sql`pragma defer_foreign_keys = on`.execute(transaction);
    for (const { name } of rows) await sql`delete from ${sql.table(name)}`.execute(transaction);
  });
}
