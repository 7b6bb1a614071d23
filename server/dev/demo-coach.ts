import { inviteRequestSchema } from '@baseline/contract/coach';
import type { KeyedHash } from '../src/auth/codes';
import type { Database } from '../src/database/connect';
import {
  type CoachCredentials,
  createCoach,
  listAthletes,
  replaceCoachKey,
} from '../src/storage/coaches';
import { issueInvite } from '../src/storage/invites';
import { sendPlan } from '../src/storage/plans';
import { demoPlan } from './demo-plan';

const DEMO_COACH_NAME = 'Demo Coach';

export interface DemoCoach extends CoachCredentials {
  newInviteCode(): Promise<string>;
  sendPlanToNewAthletes(): Promise<void>;
}

/** An earlier run's coach keeps its athletes. Its key cannot be read back, so it is replaced. */
async function findOrCreateCoach(database: Database): Promise<CoachCredentials> {
  const earlier = await database
    .selectFrom('coaches')
    .select('id')
    .where('display_name', '=', DEMO_COACH_NAME)
    .executeTakeFirst();
  return earlier ? replaceCoachKey(database, earlier.id) : createCoach(database, DEMO_COACH_NAME);
}

export async function seedDemoCoach(database: Database, keyedHash: KeyedHash): Promise<DemoCoach> {
  const { coachId, key } = await findOrCreateCoach(database);
  const earlierAthletes = await listAthletes(database, coachId);
  const welcomed = new Set(earlierAthletes.map((athlete) => athlete.athleteId));
  return {
    coachId,
    key,
    async newInviteCode() {
      const invite = await issueInvite(database, keyedHash, coachId, inviteRequestSchema.parse({}));
      return invite.code;
    },
    async sendPlanToNewAthletes() {
      for (const { athleteId } of await listAthletes(database, coachId)) {
        if (welcomed.has(athleteId)) continue;
        welcomed.add(athleteId);
        await sendPlan(database, coachId, athleteId, demoPlan());
      }
    },
  };
}
