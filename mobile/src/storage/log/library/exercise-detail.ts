import type { Exercise } from '../../../domain/exercises/exercise';
import { trendOf, type ExerciseTrend } from '../../../domain/exercises/trend';
import { recordHistory, type PersonalRecord } from '../../../domain/workouts/records';
import type { Log } from '../log';
import { readBestsPerWorkout } from '../workouts/exercise-history';
import { readIsRemoved } from './custom-exercises';
import { readExercise } from './exercises';

export interface ExerciseDetail {
  exercise: Exercise;
  isRemoved: boolean;
  workoutCount: number;
  trend: ExerciseTrend | null;
  /** Newest first. */
  records: PersonalRecord[];
}

export async function readExerciseDetail(log: Log, id: string): Promise<ExerciseDetail | null> {
  const exercise = await readExercise(log, id);
  if (!exercise) return null;

  const workouts = await readBestsPerWorkout(log, id);
  return {
    exercise,
    isRemoved: await readIsRemoved(log, id),
    workoutCount: workouts.length,
    trend: trendOf(workouts),
    records: recordHistory(workouts),
  };
}
