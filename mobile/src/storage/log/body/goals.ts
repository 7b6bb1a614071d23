import type { BodyGoal, BodyMetric } from '../../../domain/body/body-metric';
import type { Log } from '../log';

export async function readBodyGoalTarget(log: Log, metric: BodyMetric): Promise<number | null> {
  const goal = await log
    .selectFrom('bodyGoals')
    .select('target')
    .where('metric', '=', metric)
    .executeTakeFirst();
  return goal?.target ?? null;
}

export async function writeBodyGoal(log: Log, goal: BodyGoal): Promise<void> {
  await log.replaceInto('bodyGoals').values(goal).execute();
}

export async function removeBodyGoal(log: Log, metric: BodyMetric): Promise<void> {
  await log.deleteFrom('bodyGoals').where('metric', '=', metric).execute();
}
