import { eraseDeletedRows } from '../erase-deleted-rows';
import { changeSchema } from '../schema-version';
import type { Cache } from './cache';
import { CACHE_VERSION, EMPTY_CACHE } from './schema';

export async function emptyCache(cache: Cache): Promise<void> {
  await changeSchema(cache, EMPTY_CACHE, CACHE_VERSION);
  await eraseDeletedRows(cache);
}
