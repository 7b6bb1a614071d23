import type { Database } from '../database/connect';
import { NOW } from '../database/time';

/** Expired rows already count for nothing. This frees their space and forgets their emails. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of ['login_codes', 'invites', 'try_counters'] as const) {
    await database.deleteFrom(table).where('expires_at', '<=', NOW).execute();
  }
}
