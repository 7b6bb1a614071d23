import { randomUUID } from 'node:crypto';
import type { CoachLink, SwitchChange } from '@baseline/contract/links';
import type { SelectQueryBuilder, Selectable } from 'kysely';
import type { Database } from '../database/connect';
import type { Tables } from '../database/tables';
import { NOW } from '../database/time';
import { lockUser } from './users';

export const LINK_STATE = [
  'joined_at as joinedAt',
  'share_sessions as shareSessions',
  'share_summaries as shareSummaries',
] as const;

const COACH_LINK = [
  'coach_id as coachId',
  'display_name as coachDisplayName',
  ...LINK_STATE,
] as const;

const SWITCHES_OFF = { share_sessions: false, share_summaries: false };

function activeLinks(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'coach_links' | 'coaches', CoachLink> {
  return database
    .selectFrom('coach_links')
    .innerJoin('coaches', 'coaches.id', 'coach_id')
    .select(COACH_LINK)
    .where('user_id', '=', userId)
    .where('status', '=', 'active');
}

export function listLinks(database: Database, userId: string): Promise<CoachLink[]> {
  return activeLinks(database, userId).orderBy('joined_at').execute();
}

export function findLinkByInvite(
  database: Database,
  userId: string,
  inviteHash: string,
): Promise<CoachLink | undefined> {
  return activeLinks(database, userId).where('invite_hash', '=', inviteHash).executeTakeFirst();
}

/** A link that had ended starts afresh, with both switches off. An active one keeps its state. */
export async function startLink(
  transaction: Database,
  userId: string,
  invite: Selectable<Tables['invites']>,
): Promise<void> {
  const pair = { user_id: userId, coach_id: invite.coach_id };
  await transaction
    .deleteFrom('coach_links')
    .where(({ and }) => and({ ...pair, status: 'left' }))
    .execute();
  await transaction
    .insertInto('coach_links')
    .values({
      ...pair,
      ...SWITCHES_OFF,
      athlete_id: randomUUID(),
      invite_hash: invite.code_hash,
      label: invite.label,
      status: 'active',
      joined_at: NOW,
    })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'coach_id']).doUpdateSet({ invite_hash: invite.code_hash }),
    )
    .execute();
}

/** Gives undefined if the link has ended. */
export function changeSwitches(
  database: Database,
  userId: string,
  coachId: string,
  change: SwitchChange,
): Promise<CoachLink | undefined> {
  return database
    .updateTable('coach_links')
    .set({ share_sessions: change.shareSessions, share_summaries: change.shareSummaries })
    .from('coaches')
    .whereRef('coaches.id', '=', 'coach_id')
    .where(({ and }) => and({ user_id: userId, coach_id: coachId, status: 'active' }))
    .returning(COACH_LINK)
    .executeTakeFirst();
}

export async function endLink(database: Database, userId: string, coachId: string): Promise<void> {
  const pair = { user_id: userId, coach_id: coachId };
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    // This waits for any item being stored, so the deletes that follow see it.
    await transaction
      .updateTable('coach_links')
      .set({ ...SWITCHES_OFF, status: 'left', label: null })
      .where(({ and }) => and(pair))
      .execute();
    for (const table of ['shared_items', 'plans'] as const) {
      await transaction
        .deleteFrom(table)
        .where(({ and }) => and(pair))
        .execute();
    }
  });
}
