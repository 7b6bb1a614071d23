import { randomUUID } from 'node:crypto';
import { inviteRequestSchema } from '@baseline/contract/coach';
import { createKeyedHash } from '../src/auth/codes';
import { createTokens } from '../src/auth/tokens';
import type { Database } from '../src/database/connect';
import { createCoach } from '../src/storage/coaches';
import { issueInvite, redeemInvite } from '../src/storage/invites';
import { changeSwitches } from '../src/storage/links';
import { findOrCreateUser } from '../src/storage/users';
import { DEV_SECRET } from './dev-server';

export interface SharingAthlete {
  coachId: string;
  token: string;
}

async function seedAthlete(database: Database, coachId: string): Promise<SharingAthlete> {
  const keyedHash = createKeyedHash(DEV_SECRET);
  const tokens = await createTokens(DEV_SECRET);
  const userId = await findOrCreateUser(database, `${randomUUID()}@example.com`);
  const invite = await issueInvite(database, keyedHash, coachId, inviteRequestSchema.parse({}));
  await redeemInvite(database, keyedHash, userId, invite.code);
  await changeSwitches(database, userId, coachId, { shareSessions: true, shareSummaries: true });
  return { coachId, token: await tokens.issue(userId) };
}

/** Signed-in athletes with both switches on, for load. They are dealt out to the coaches in turn. */
export async function seedSharingAthletes(
  database: Database,
  size: { coaches: number; athletesPerCoach: number },
): Promise<SharingAthlete[]> {
  const coaches = await Promise.all(
    Array.from({ length: size.coaches }, (_, index) => createCoach(database, `Coach ${index}`)),
  );
  const athletes: SharingAthlete[] = [];
  for (let round = 0; round < size.athletesPerCoach; round++) {
    const seeding = coaches.map(({ coachId }) => seedAthlete(database, coachId));
    athletes.push(...(await Promise.all(seeding)));
  }
  return athletes;
}
