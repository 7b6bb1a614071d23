import { normalizeIP } from '@fastify/rate-limit';
import type { Services } from '../services';
import { countTry } from '../storage/try-counters';
import { ApiError } from './errors';

/** A network gets more tries than a person because a gym or a mobile carrier shares one address. */
export const LIMITS = {
  codeRequests: { perPerson: 5, perNetwork: 50, windowMin: 15 },
  codeGuesses: { perPerson: 5, perNetwork: 100, windowMin: 15 },
  inviteTries: { perPerson: 10, perNetwork: 100, windowMin: 60 },
};

interface Caller {
  /** An email address or a user's id. */
  person: string;
  ip: string;
}

/** Counts a try before it is judged, so that parallel tries cannot slip past the limit. */
export async function spendTry(
  { database, keyedHash }: Services,
  limitName: keyof typeof LIMITS,
  caller: Caller,
): Promise<void> {
  const { perPerson, perNetwork, windowMin } = LIMITS[limitName];

  async function spend(subject: string, maxTries: number): Promise<void> {
    const counter = await countTry(database, keyedHash(limitName, subject), windowMin);
    if (counter.tries > maxTries) {
      throw new ApiError('too_many_tries', { retryAfterSeconds: counter.secondsLeft });
    }
  }

  // The network comes first, so that one past its limit cannot use up other people's tries.
  await spend(normalizeIP(caller.ip), perNetwork);
  await spend(caller.person, perPerson);
}
