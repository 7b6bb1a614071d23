import type { WorkoutOutline } from '../workouts/outline';
import type { LoggedExercise, Workout } from '../workouts/workout';

/** A set's value that is null is filled in from last time when the workout starts. */
export type TemplateItem = Pick<LoggedExercise, 'exerciseId' | 'restSeconds' | 'superset' | 'sets'>;

export interface TemplateDraft {
  name: string;
  items: TemplateItem[];
}

export interface Template extends TemplateDraft {
  id: string;
  isBuiltIn: boolean;
}

export function outlineOf({ id, name, items }: Template): WorkoutOutline {
  return { title: name, templateId: id, exercises: items };
}

/** Notes and effort belong to the day, so they stay with the workout. */
export function templateFrom({ title, exercises }: Workout): TemplateDraft {
  return {
    name: title,
    items: exercises.map(({ exerciseId, restSeconds, superset, sets }) => ({
      exerciseId,
      restSeconds,
      superset,
      sets: sets.map((set) => ({ ...set, rpe: null })),
    })),
  };
}
