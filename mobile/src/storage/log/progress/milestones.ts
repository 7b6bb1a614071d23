import { sql } from 'kysely';

import {
  HIGHEST_TARGET,
  milestonesOf,
  type Milestone,
  type TrainedWeek,
} from '../../../domain/progress/milestones';
import type { Log } from '../log';

/** Oldest first. */
export async function readTrainedWeeks(log: Log): Promise<TrainedWeek[]> {
  // Beside min(), SQLite takes the plain columns from the row that has the minimum.
  const { rows } = await sql<TrainedWeek>`
    select date(date, '-6 days', 'weekday 1') as monday, count(*) as workoutCount,
      min(startedAtMs) as startedAtMs, id, date
    from workouts group by monday order by monday`.execute(log);
  return rows;
}

export async function readMilestones(log: Log, weeks: TrainedWeek[]): Promise<Milestone[]> {
  const firstWorkouts = await log
    .selectFrom('workouts')
    .select(['id', 'date'])
    .orderBy('startedAtMs')
    .orderBy('id')
    .limit(HIGHEST_TARGET)
    .execute();
  return milestonesOf(firstWorkouts, weeks);
}

export async function readMilestonesEarnedBy(log: Log, workoutId: string): Promise<Milestone[]> {
  const milestones = await readMilestones(log, await readTrainedWeeks(log));
  return milestones.filter((milestone) => milestone.earnedBy?.id === workoutId);
}
