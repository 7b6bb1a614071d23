import { sql, type Kysely } from 'kysely';

/** A new, empty database has version 0. */
export async function readSchemaVersion<Tables>(database: Kysely<Tables>): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

/** Either every statement runs and the version is set, or nothing changes. */
export async function changeSchema<Tables>(
  database: Kysely<Tables>,
  statements: string[],
  version: number,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const statement of statements) await sql.raw(statement).execute(transaction);
    await sql`pragma user_version = ${sql.lit(version)}`.execute(transaction);
  });
}
