import type { PageQuery } from '@baseline/contract/paging';
import type { Plan, PlanDraft, PlanPage } from '@baseline/contract/plans';
import type { Selectable } from 'kysely';
import type { Database } from '../database/connect';
import type { Tables } from '../database/tables';
import { toPage } from './pages';
import { lockUser } from './users';

function toPlan(row: Selectable<Tables['plans']>): Plan {
  return { ...row.payload, id: row.id, coachId: row.coach_id, sentAt: row.created_at };
}

async function findUserId(
  database: Database,
  coachId: string,
  athleteId: string,
): Promise<string | undefined> {
  const link = await database
    .selectFrom('coach_links')
    .select('user_id')
    .where(({ and }) => and({ coach_id: coachId, athlete_id: athleteId, status: 'active' }))
    .executeTakeFirst();
  return link?.user_id;
}

/**
 * The user's row stays locked until the plan commits. So positions become visible in order, and no
 * plan can appear behind a cursor, as it could with a time.
 */
async function takePosition(transaction: Database, userId: string): Promise<number> {
  const user = await transaction
    .updateTable('users')
    .set('last_plan_position', (expression) => expression('last_plan_position', '+', 1))
    .where('id', '=', userId)
    .returning('last_plan_position')
    .executeTakeFirstOrThrow();
  return user.last_plan_position;
}

/** Gives undefined unless the athlete is one of this coach's. */
export function sendPlan(
  database: Database,
  coachId: string,
  athleteId: string,
  draft: PlanDraft,
): Promise<Plan | undefined> {
  return database.transaction().execute(async (transaction) => {
    const userId = await findUserId(transaction, coachId, athleteId);
    if (!userId) return undefined;
    await lockUser(transaction, userId);
    // The athlete may have left during the wait for the lock.
    if (!(await findUserId(transaction, coachId, athleteId))) return undefined;

    const position = await takePosition(transaction, userId);
    const row = await transaction
      .insertInto('plans')
      .values({ user_id: userId, coach_id: coachId, position, payload: JSON.stringify(draft) })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toPlan(row);
  });
}

export async function readPlanPage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<PlanPage> {
  const found = await database
    .selectFrom('plans')
    .selectAll()
    .where('user_id', '=', userId)
    .where('position', '>', query.since)
    .orderBy('position')
    .limit(query.limit + 1)
    .execute();
  const { rows, ...pageEnd } = toPage(found, query);
  return { plans: rows.map(toPlan), ...pageEnd };
}
