import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../ports/databases';

export async function openSqlite(fileName: string, folder?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, {}, folder);
  return {
    run: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
