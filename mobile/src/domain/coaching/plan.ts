import type { Plan, PlanItem } from '@baseline/contract/plans';
import { range } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import { findInCatalogue } from '../exercises/catalogue';
import { BLANK_EXERCISE, toCustomExercise } from '../exercises/custom-exercise';
import type { Exercise } from '../exercises/exercise';
import { matchName } from '../exercises/match-name';
import type { OutlineExercise, WorkoutOutline } from '../workouts/outline';
import { MAX_TITLE_LENGTH } from '../workouts/workout';

export type PlanStatus = 'new' | 'started' | 'done';

export interface ReceivedPlan extends Plan {
  coachDisplayName: string;
  /** The latest finished workout that was started from it. */
  workoutId: string | null;
}

/** It follows from the workouts, so discarding or deleting one makes its plan new again. */
export function statusOf(plan: ReceivedPlan, runningPlanId: string | null): PlanStatus {
  if (plan.id === runningPlanId) return 'started';
  return plan.workoutId === null ? 'new' : 'done';
}

/** Of plans in date order, today's comes before one that was missed. */
export function planToDoNext(plans: ReceivedPlan[], today: LocalDate): ReceivedPlan | undefined {
  const open = plans.filter((plan) => plan.workoutId === null);
  return open.find((plan) => plan.scheduledDate === today) ?? open[0];
}

export function findByCatalogueId({ exerciseId }: PlanItem): Exercise | undefined {
  return exerciseId === null ? undefined : findInCatalogue(exerciseId);
}

export function findPlannedExercise(
  item: PlanItem,
  customExercises: Exercise[],
): Exercise | undefined {
  const isNamesake = ({ name }: Exercise): boolean =>
    name.toLowerCase() === item.name.toLowerCase();
  return findByCatalogueId(item) ?? customExercises.find(isNamesake) ?? matchName(item.name);
}

export function newPlannedExercise(id: string, { name, reps, seconds }: PlanItem): Exercise {
  const logging = seconds && reps === null ? 'time' : 'weight_reps';
  return toCustomExercise(id, { ...BLANK_EXERCISE, name, logging });
}

export function outlineOfItem(item: PlanItem, exercise: Exercise): OutlineExercise {
  const { weightKg, reps, seconds, rpe } = item;
  return {
    exerciseId: exercise.id,
    notes: item.notes ?? '',
    sets: range(item.sets).map(() => ({ weightKg, reps, seconds: seconds || null, rpe })),
  };
}

export function outlineOfPlan(plan: Plan, exercises: OutlineExercise[]): WorkoutOutline {
  return {
    planId: plan.id,
    title: plan.title.slice(0, MAX_TITLE_LENGTH),
    notes: plan.notes ?? '',
    exercises,
  };
}
