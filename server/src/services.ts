import type { KeyedHash } from './auth/codes';
import type { Tokens } from './auth/tokens';
import type { Database } from './database/connect';
import type { Mailer } from './mailer';

/** What the routes are handed. */
export interface Services {
  database: Database;
  mailer: Mailer;
  tokens: Tokens;
  keyedHash: KeyedHash;
}
