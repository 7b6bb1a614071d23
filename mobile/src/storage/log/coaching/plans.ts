import type { PlanPage } from '@baseline/contract/plans';
import type { SelectQueryBuilder } from 'kysely';

import { addDays, type LocalDate } from '../../../domain/calendar';
import type { ReceivedPlan } from '../../../domain/coaching/plan';
import { DAYS_PER_WEEK } from '../../../domain/durations';
import type { Log, LogTables } from '../log';
import { updateAccount } from './account';
import { readCoaches } from './links';

export const PLANS_PER_PAGE = 50;

const NEXT_PLAN_COUNT = 3;

interface PlanRow extends Pick<ReceivedPlan, 'coachDisplayName' | 'workoutId'> {
  details: string;
}

function selectPlans(log: Log): SelectQueryBuilder<LogTables, 'plans' | 'coachLinks', PlanRow> {
  return log
    .selectFrom('plans')
    .innerJoin('coachLinks', 'coachLinks.coachId', 'plans.coachId')
    .select(({ selectFrom }) => [
      'details',
      'coachDisplayName',
      selectFrom('workouts')
        .select('workouts.id')
        .whereRef('planId', '=', 'plans.id')
        .orderBy('startedAtMs', 'desc')
        .limit(1)
        .as('workoutId'),
    ]);
}

function toPlan({ details, coachDisplayName, workoutId }: PlanRow): ReceivedPlan {
  return { ...JSON.parse(details), coachDisplayName, workoutId };
}

export async function readPlan(log: Log, id: string): Promise<ReceivedPlan | null> {
  const row = await selectPlans(log).where('plans.id', '=', id).executeTakeFirst();
  return row ? toPlan(row) : null;
}

/** The latest date first. */
export async function readPlans(log: Log, limit: number): Promise<ReceivedPlan[]> {
  const rows = await selectPlans(log).orderBy('scheduledDate', 'desc').limit(limit).execute();
  return rows.map(toPlan);
}

/** The latest plan missed in the past week, and then the first few from today on. */
export async function readNextPlans(log: Log, today: LocalDate): Promise<ReceivedPlan[]> {
  const byDate = selectPlans(log).orderBy('scheduledDate');
  const pastWeek = await byDate
    .where('scheduledDate', '>=', addDays(today, -DAYS_PER_WEEK))
    .where('scheduledDate', '<', today)
    .execute();
  const missed = pastWeek.filter((plan) => plan.workoutId === null).slice(-1);
  const coming = await byDate.where('scheduledDate', '>=', today).limit(NEXT_PLAN_COUNT).execute();
  return [...missed, ...coming].map(toPlan);
}

export async function countPlans(log: Log): Promise<number> {
  const { total } = await log
    .selectFrom('plans')
    .select(log.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

/** Call it in a transaction. It passes over the plans of a coach who is not joined. */
export async function savePlanPage(log: Log, { plans, cursor }: PlanPage): Promise<void> {
  const joined = (await readCoaches(log)).filter((coach) => coach.status === 'active');
  const rows = plans
    .filter((plan) => joined.some((coach) => coach.coachId === plan.coachId))
    .map((plan) => ({
      id: plan.id,
      coachId: plan.coachId,
      scheduledDate: plan.scheduledDate,
      details: JSON.stringify(plan),
    }));
  if (rows.length > 0) await log.insertInto('plans').orIgnore().values(rows).execute();
  await updateAccount(log, { planCursor: cursor });
}
