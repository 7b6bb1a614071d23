import { chunk } from 'es-toolkit';
import { CompiledQuery, type Insertable, type Kysely } from 'kysely';

const ROWS_PER_STATEMENT = 500;

function insertSql(table: string, columns: string[], rowCount: number): string {
  const columnList = columns.map((column) => `"${column}"`).join();
  const placeholders = `(${columns.map(() => '?').join()})`;
  return `insert into "${table}" (${columnList}) values ${Array(rowCount).fill(placeholders).join()}`;
}

/**
 * Inserts many rows that all have the same keys, which must be ours and never a file's.
 * It skips the query builder, which would make a syntax node for every value.
 */
export async function insertRows<Tables, Table extends keyof Tables & string>(
  database: Kysely<Tables>,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Insertable<Tables[Table]> & string)[];
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const values: unknown[] = [];
    for (const row of batch) {
      for (const column of columns) values.push(row[column]);
    }
    await database.executeQuery(CompiledQuery.raw(insertSql(table, columns, batch.length), values));
  }
}
