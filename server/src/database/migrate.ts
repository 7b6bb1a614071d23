import { type RawBuilder, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { withDatabase } from './connect';
import { tables } from './migrations/001-tables';
import { storeSharedItem } from './migrations/002-store-shared-item';

function fromSql(statements: RawBuilder<unknown>): Migration {
  return {
    async up(database) {
      await statements.execute(database);
    },
  };
}

/** Append only: a released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-tables': fromSql(tables),
  '002-store-shared-item': fromSql(storeSharedItem),
};

/** Copies may start together: the migrator takes a lock and works in one transaction. */
export async function migrate(databaseUrl: string): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  await withDatabase(databaseUrl, (database) =>
    database.connection().execute(async (connection) => {
      // A migration, or the wait for another copy's, may take longer than a request.
      await sql`set statement_timeout = 0`.execute(connection);
      const { error } = await new Migrator({ db: connection, provider }).migrateToLatest();
      if (error) throw error;
    }),
  ).catch((cause: unknown) => {
    throw new Error('Could not migrate the database at DATABASE_URL', { cause });
  });
}
