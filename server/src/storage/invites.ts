import type { Invite, InviteRequest } from '@baseline/contract/coach';
import type { CoachLink } from '@baseline/contract/links';
import { type KeyedHash, newInviteCode } from '../auth/codes';
import type { Database } from '../database/connect';
import { NOW, minutesFromNow } from '../database/time';
import { findLinkByInvite, startLink } from './links';
import { lockUser } from './users';

const MINUTES_PER_DAY = 1440;
const HASH_PURPOSE = 'invite';

export async function issueInvite(
  database: Database,
  keyedHash: KeyedHash,
  coachId: string,
  request: InviteRequest,
): Promise<Invite> {
  const code = newInviteCode();
  const invite = await database
    .insertInto('invites')
    .values({
      code_hash: keyedHash(HASH_PURPOSE, code),
      coach_id: coachId,
      label: request.label,
      expires_at: minutesFromNow(request.expiresInDays * MINUTES_PER_DAY),
    })
    .returning('expires_at')
    .executeTakeFirstOrThrow();
  return { code, expiresAt: invite.expires_at };
}

/**
 * Uses the invite up and gives the link. The user who used it gets the same link again, since the
 * first reply may have been lost; anyone else gets undefined.
 */
export function redeemInvite(
  database: Database,
  keyedHash: KeyedHash,
  userId: string,
  code: string,
): Promise<CoachLink | undefined> {
  const codeHash = keyedHash(HASH_PURPOSE, code);
  return database.transaction().execute(async (transaction) => {
    if (!(await lockUser(transaction, userId))) return undefined;
    const invite = await transaction
      .deleteFrom('invites')
      .where('code_hash', '=', codeHash)
      .where('expires_at', '>', NOW)
      .returningAll()
      .executeTakeFirst();
    if (invite) await startLink(transaction, userId, invite);
    return findLinkByInvite(transaction, userId, codeHash);
  });
}
