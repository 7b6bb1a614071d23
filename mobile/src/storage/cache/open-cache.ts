import { UserError } from '../../domain/user-error';
import type { Databases, SqlConnection } from '../../ports/databases';
import { connect } from '../connect';
import { changeSchema, readSchemaVersion } from '../schema-version';
import type { Cache, CacheTables } from './cache';
import { CACHE_VERSION, CREATE_CACHE } from './schema';

const SQLITE_DAMAGE_MESSAGE = 'database disk image is malformed';
const DAMAGE_ADVICE =
  'The app’s copy of your health data is damaged. Close the app and open it again to rebuild it.';

/**
 * Checking every page at start-up would take longer with each year stored. So damage deep in the
 * file is dealt with when a query meets it: the file goes, and the next opening starts afresh.
 */
function deletingWhenDamaged(sqlite: SqlConnection, databases: Databases): SqlConnection {
  let isDamaged = false;
  return {
    async run(sql, parameters) {
      if (isDamaged) throw new UserError(DAMAGE_ADVICE);
      try {
        return await sqlite.run(sql, parameters);
      } catch (error) {
        if (!String(error).includes(SQLITE_DAMAGE_MESSAGE)) throw error;
        isDamaged = true;
        await sqlite.close();
        await databases.deleteCache();
        throw new UserError(DAMAGE_ADVICE, { cause: error });
      }
    },
    async close() {
      if (!isDamaged) await sqlite.close();
    },
  };
}

async function openOrCreate(databases: Databases): Promise<Cache> {
  const connection = deletingWhenDamaged(await databases.openCache(), databases);
  try {
    const cache = await connect<CacheTables>(connection);
    const version = await readSchemaVersion(cache);
    if (version === 0) await changeSchema(cache, CREATE_CACHE, CACHE_VERSION);
    else if (version !== CACHE_VERSION) throw new Error(`The cache is of version ${version}.`);
    return cache;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** All of it can be read again, so one that cannot be used is replaced by an empty one. */
export async function openCache(databases: Databases): Promise<Cache> {
  try {
    return await openOrCreate(databases);
  } catch {
    await databases.deleteCache();
    return openOrCreate(databases);
  }
}
