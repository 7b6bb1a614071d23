import type { Athlete } from '@baseline/contract/coach';
import { hashCoachKey, newCoachKey } from '../auth/codes';
import type { Database } from '../database/connect';
import { LINK_STATE } from './links';

export interface CoachCredentials {
  coachId: string;
  key: string;
}

export async function createCoach(
  database: Database,
  displayName: string,
): Promise<CoachCredentials> {
  const key = newCoachKey();
  const coach = await database
    .insertInto('coaches')
    .values({ display_name: displayName, key_hash: hashCoachKey(key) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { coachId: coach.id, key };
}

export async function replaceCoachKey(
  database: Database,
  coachId: string,
): Promise<CoachCredentials> {
  const key = newCoachKey();
  await database
    .updateTable('coaches')
    .set({ key_hash: hashCoachKey(key) })
    .where('id', '=', coachId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error('No coach has that id.'));
  return { coachId, key };
}

export async function findCoachIdByKey(
  database: Database,
  key: string,
): Promise<string | undefined> {
  const coach = await database
    .selectFrom('coaches')
    .select('id')
    .where('key_hash', '=', hashCoachKey(key))
    .executeTakeFirst();
  return coach?.id;
}

export function listAthletes(database: Database, coachId: string): Promise<Athlete[]> {
  return database
    .selectFrom('coach_links')
    .select(['athlete_id as athleteId', 'label', ...LINK_STATE])
    .where('coach_id', '=', coachId)
    .where('status', '=', 'active')
    .orderBy('joined_at')
    .execute();
}
