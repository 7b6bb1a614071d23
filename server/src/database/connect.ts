import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Tables } from './tables';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
// The phone gives up after 10 seconds, and a stalled copy must not keep its locks.
const STALL_TIMEOUT_MS = 8000;

export type Database = Kysely<Tables>;

function columnParsers(): TypeOverrides {
  const { INT8, TIMESTAMPTZ } = types.builtins;
  const parseDate: (text: string) => Date = types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseDate(text).toISOString());
  return parsers;
}

/** A lost connection fails the query that was using it, and the pool opens another. */
export function connect(
  databaseUrl: string,
  onIdleError: (error: Error) => void = () => {},
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STALL_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STALL_TIMEOUT_MS,
    types: columnParsers(),
  });
  // An error event with no listener ends the process, and the pool listens only to idle clients.
  pool.on('error', onIdleError);
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function withDatabase<Result>(
  databaseUrl: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = connect(databaseUrl);
  try {
    return await work(database);
  } finally {
    await database.destroy();
  }
}
