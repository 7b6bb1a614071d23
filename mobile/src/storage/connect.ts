import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type CompiledQuery,
  type QueryResult,
} from 'kysely';

import type { SqlConnection, SqlValue } from '../ports/databases';

function createDriver(sqlite: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await sqlite.run(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('The phone database does not stream rows.');
    },
  };
  const runner = (sql: string) => async (): Promise<void> => {
    await sqlite.run(sql, []);
  };
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: runner('begin'),
    commitTransaction: runner('commit'),
    rollbackTransaction: runner('rollback'),
    destroy: () => sqlite.close(),
  };
}

/**
 * Keep one instance per database in the process: it queues queries behind an open transaction,
 * which a second instance would not. For the same reason, code inside a transaction must use the
 * transaction and not the instance, or it waits for itself.
 */
export async function connect<Tables>(sqlite: SqlConnection): Promise<Kysely<Tables>> {
  await sqlite.run('pragma journal_mode = wal', []);
  // In WAL mode this survives a killed app, without a disk flush for every keystroke.
  await sqlite.run('pragma synchronous = normal', []);
  await sqlite.run('pragma foreign_keys = on', []);
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(sqlite),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
