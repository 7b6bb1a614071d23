import { SIGN_IN_CODE_LIFETIME_MIN, type VerifyRequest } from '@baseline/contract/auth';
import { type KeyedHash, newSignInCode } from '../auth/codes';
import type { Database } from '../database/connect';
import { NOW, minutesFromNow } from '../database/time';

// Each email address also has a limit of its own, which a new code does not reset.
const MAX_ATTEMPTS_PER_CODE = 5;
const HASH_PURPOSE = 'loginCode';

/** Replaces any earlier code for that address. */
export async function issueLoginCode(
  database: Database,
  keyedHash: KeyedHash,
  email: string,
): Promise<string> {
  const code = newSignInCode();
  const fresh = {
    code_hash: keyedHash(HASH_PURPOSE, email, code),
    expires_at: minutesFromNow(SIGN_IN_CODE_LIFETIME_MIN),
    attempts: 0,
  };
  await database
    .insertInto('login_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Gives true once for the right code: of parallel tries, only one can delete its row. */
export async function redeemLoginCode(
  database: Database,
  keyedHash: KeyedHash,
  { email, code }: VerifyRequest,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('login_codes')
    .set('attempts', (expression) => expression('attempts', '+', 1))
    .where('email', '=', email)
    .where('expires_at', '>', NOW)
    .where('attempts', '<', MAX_ATTEMPTS_PER_CODE)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  const { numDeletedRows } = await database
    .deleteFrom('login_codes')
    .where('email', '=', email)
    .where('code_hash', '=', keyedHash(HASH_PURPOSE, email, code))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
