import { randomBytes } from 'node:crypto';
import { type RawBuilder, sql } from 'kysely';
import { withDatabase } from '../src/database/connect';
import { databaseSettingsSchema, readSettings } from '../src/settings';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creating or dropping a database can wait a long time on a busy disk. */
async function runWithoutTimeout(serverUrl: string, statement: RawBuilder<unknown>): Promise<void> {
  const url = new URL(serverUrl);
  url.searchParams.set('statement_timeout', '0');
  await withDatabase(url.href, (database) => statement.execute(database));
}

/** Creates an empty database on the server at DATABASE_URL. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `baseline_throwaway_${randomBytes(6).toString('hex')}`;
  try {
    const { DATABASE_URL } = readSettings(databaseSettingsSchema);
    await runWithoutTimeout(DATABASE_URL, sql`create database ${sql.id(name)}`);
    const url = new URL(DATABASE_URL);
    url.pathname = name;
    return {
      url: url.href,
      drop: () => runWithoutTimeout(DATABASE_URL, sql`drop database ${sql.id(name)}`),
    };
  } catch (cause) {
    throw new Error(
      'This needs a running PostgreSQL at DATABASE_URL, and a user who may create databases',
      { cause },
    );
  }
}
