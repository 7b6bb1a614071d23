import { sql } from 'kysely';

import { changeSchema } from '../schema-version';
import type { Cache } from './cache';
import { CACHE_VERSION, EMPTY_CACHE } from './schema';

export async function emptyCache(cache: Cache): Promise<void> {
  await changeSchema(cache, EMPTY_CACHE, CACHE_VERSION);
  // Deleted rows would otherwise stay readable in the file's free pages and its journal.
  await sql`vacuum`.execute(cache);
  await sql`pragma wal_checkpoint(truncate)`.execute(cache);
}
