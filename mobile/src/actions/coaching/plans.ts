import type { Plan, PlanItem } from '@baseline/contract/plans';

import {
  findPlannedExercise,
  newPlannedExercise,
  outlineOfItem,
  outlineOfPlan,
  type ReceivedPlan,
} from '../../domain/coaching/plan';
import type { Exercise } from '../../domain/exercises/exercise';
import type { OutlineExercise, WorkoutOutline } from '../../domain/workouts/outline';
import { readPlan } from '../../storage/log/coaching/plans';
import { insertCustomExercises } from '../../storage/log/library/custom-exercises';
import { readCustomExercises } from '../../storage/log/library/exercises';
import type { Log } from '../../storage/log/log';
import type { Services } from '../services';

export interface PlanLine extends PlanItem {
  /** Undefined if the library does not have it. */
  exercise: Exercise | undefined;
}

export interface PlanDetail extends ReceivedPlan {
  items: PlanLine[];
}

export async function readPlanDetail(log: Log, id: string): Promise<PlanDetail | null> {
  const plan = await readPlan(log, id);
  if (!plan) return null;
  const custom = await readCustomExercises(log);
  const items = plan.items.map((item) => ({
    ...item,
    exercise: findPlannedExercise(item, custom),
  }));
  return { ...plan, items };
}

async function findOrAddExercise(log: Log, item: PlanItem, newId: () => string): Promise<Exercise> {
  const known = findPlannedExercise(item, await readCustomExercises(log));
  if (known) return known;
  const added = newPlannedExercise(newId(), item);
  await insertCustomExercises(log, [added]);
  return added;
}

/** An exercise that the library lacks becomes a custom one, so that it has a history like any other. */
export async function preparePlan(services: Services, plan: Plan): Promise<WorkoutOutline> {
  const exercises: OutlineExercise[] = [];
  await services.log.transaction().execute(async (log) => {
    for (const item of plan.items) {
      exercises.push(outlineOfItem(item, await findOrAddExercise(log, item, services.newId)));
    }
  });
  services.changes.announce('exercises');
  return outlineOfPlan(plan, exercises);
}
