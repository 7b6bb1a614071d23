import Sqlite from 'better-sqlite3';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { Databases, SqlConnection, SqlValue } from '../../src/ports/databases';

async function run(
  database: Sqlite.Database,
  sql: string,
  parameters: SqlValue[],
): Promise<unknown[]> {
  const statement = database.prepare(sql);
  if (statement.reader) return statement.all(parameters);
  statement.run(parameters);
  return [];
}

function openFile(file: string): SqlConnection {
  const database = new Sqlite(file);
  return {
    run: (sql, parameters) => run(database, sql, parameters),
    async close() {
      database.close();
    },
  };
}

/** Real SQLite on Node, as `log.db` and `cache.db` in that folder. */
export function createFileDatabases(folder: string): Databases {
  const cacheFile = path.join(folder, 'cache.db');
  return {
    openLog: async () => openFile(path.join(folder, 'log.db')),
    openCache: async () => openFile(cacheFile),
    deleteCache: () => rm(cacheFile, { force: true }),
  };
}

function keptOpen(database: Sqlite.Database): SqlConnection {
  return { run: (sql, parameters) => run(database, sql, parameters), close: async () => {} };
}

/** Real SQLite in memory. As with files, opening one again finds what was stored. */
export function createMemoryDatabases(): Databases {
  const log = new Sqlite(':memory:');
  let cache = new Sqlite(':memory:');
  return {
    openLog: async () => keptOpen(log),
    openCache: async () => keptOpen(cache),
    async deleteCache() {
      cache = new Sqlite(':memory:');
    },
  };
}
