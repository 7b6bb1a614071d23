import { liftLoadOf } from '../../../domain/workouts/lifting';
import { bestsOfExercise } from '../../../domain/workouts/records';
import { withoutWarmUps, type Workout } from '../../../domain/workouts/workout';
import { insertRows } from '../../insert-rows';
import type { Log } from '../log';
import type { WorkoutExerciseRow, WorkoutRow } from './tables';

function toWorkoutRow({ exercises, ...details }: Workout): WorkoutRow {
  return { ...details, liftLoad: liftLoadOf({ exercises, bodyWeightKg: details.bodyWeightKg }) };
}

function toExerciseRows(workout: Workout): WorkoutExerciseRow[] {
  return workout.exercises.map((exercise, position) => ({
    workoutId: workout.id,
    position,
    exerciseId: exercise.exerciseId,
    logging: exercise.logging,
    bodyWeightShare: exercise.bodyWeightShare,
    notes: exercise.notes,
    restSeconds: exercise.restSeconds,
    superset: exercise.superset,
    sets: JSON.stringify(exercise.sets),
    startedAtMs: workout.startedAtMs,
    countedSets: withoutWarmUps(exercise.sets).length,
    ...bestsOfExercise(exercise, workout.bodyWeightKg),
  }));
}

/** Stores any number of whole workouts. Call it in a transaction that also requests a rescore. */
export async function insertWorkouts(log: Log, workouts: Workout[]): Promise<void> {
  await insertRows(log, 'workouts', workouts.map(toWorkoutRow));
  await insertRows(log, 'workoutExercises', workouts.flatMap(toExerciseRows));
}
