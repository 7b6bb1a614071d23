import type { LocalDate } from '../../domain/calendar';
import type { ReceivedPlan } from '../../domain/coaching/plan';
import type { Coach } from '../../domain/coaching/sharing';
import { readCoaches } from '../../storage/log/coaching/links';
import { countPlans, readNextPlans } from '../../storage/log/coaching/plans';
import { readWaitingCounts, type WaitingCounts } from '../../storage/log/coaching/waiting';
import type { Services } from '../services';
import { readSession } from './session';

export interface Coaching {
  email: string;
  isExpired: boolean;
  coaches: Coach[];
  nextPlans: ReceivedPlan[];
  planCount: number;
  outbox: WaitingCounts;
}

/** What the Coach tab shows. Null when nobody is signed in. */
export async function readCoaching(services: Services, today: LocalDate): Promise<Coaching | null> {
  const { log } = services;
  const session = await readSession(services);
  if (!session) return null;
  return {
    email: session.email,
    isExpired: session.isExpired,
    coaches: await readCoaches(log),
    nextPlans: await readNextPlans(log, today),
    planCount: await countPlans(log),
    outbox: await readWaitingCounts(log),
  };
}
