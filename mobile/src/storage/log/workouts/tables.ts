import type { Bests } from '../../../domain/workouts/records';
import type { LoggedExercise, Workout } from '../../../domain/workouts/workout';

export interface WorkoutRow extends Omit<Workout, 'exercises'> {
  liftLoad: number;
}

/**
 * An exercise's sets are only ever read together, so they are one JSON value. What queries ask
 * about them is worked out on insert, and a row is replaced rather than updated.
 */
export interface WorkoutExerciseRow extends Omit<LoggedExercise, 'sets'>, Bests {
  workoutId: string;
  position: number;
  sets: string;
  /** The workout's start, repeated so that one index orders an exercise's history. */
  startedAtMs: number;
  /** How many of the sets are not warm-ups. */
  countedSets: number;
}

export interface WorkoutTables {
  /** Finished workouts only, with only their done sets, so no query has to leave anything out. */
  workouts: WorkoutRow;
  workoutExercises: WorkoutExerciseRow;
  /** Deleted workouts whose copy may still be in the health store. */
  healthStoreDeletions: { workoutId: string };
  /** The running workout as JSON, in parts, so that typing in a set rewrites one small row. */
  activeWorkout: { id: string; details: string };
  activeExercises: { workoutId: string; position: number; exercise: string };
}
