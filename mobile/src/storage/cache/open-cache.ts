import type { Databases } from '../../ports/databases';
import { connect } from '../connect';
import type { Cache, CacheTables } from './cache';

export async function openCache(databases: Databases): Promise<Cache> {
  return connect<CacheTables>(await databases.openCache());
}
