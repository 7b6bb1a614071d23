import type { LoggedSet, Workout } from './workout';

/** Its values show as ghosts, so that doing as planned takes one tap. The kind defaults to working. */
export type PlannedSet = Partial<LoggedSet>;

export interface OutlineExercise {
  /** An exercise of the catalogue, or a custom one. */
  exerciseId: string;
  /** Left out, it gets as many sets as last time. */
  sets?: PlannedSet[];
  notes?: string;
  /** Left out, it gets the rest that it had last time. */
  restSeconds?: number;
  superset?: number | null;
}

/** What a workout starts from, be it nothing, a template, an earlier workout or a coach's plan. */
export interface WorkoutOutline {
  title?: string;
  notes?: string;
  templateId?: string;
  planId?: string;
  exercises: OutlineExercise[];
}

export const EMPTY_OUTLINE: WorkoutOutline = { exercises: [] };

/** Effort is felt anew each time, so RPE is not repeated. */
export function outlineToRepeat({ title, exercises }: Workout): WorkoutOutline {
  return {
    title,
    exercises: exercises.map(({ exerciseId, superset, sets }) => ({
      exerciseId,
      superset,
      sets: sets.map((set) => ({ ...set, rpe: null })),
    })),
  };
}
