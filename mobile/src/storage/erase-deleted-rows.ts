import { sql, type Kysely } from 'kysely';

/** Deleted rows would otherwise stay readable in the file's free pages and its journal. */
export async function eraseDeletedRows<Tables>(database: Kysely<Tables>): Promise<void> {
  await sql`vacuum`.execute(database);
  await sql`pragma wal_checkpoint(truncate)`.execute(database);
}
