import type { Exercise } from '../../../domain/exercises/exercise';
import { recordsBrokenIn, type BrokenRecord } from '../../../domain/workouts/broken-records';
import type { NamedExercise, Workout } from '../../../domain/workouts/workout';
import { readExercisesById } from '../library/exercises';
import type { Log } from '../log';
import { readBestsBefore } from './exercise-history';
import { readWorkout, readWorkouts, type WorkoutCursor } from './workouts';

export const WORKOUTS_PER_PAGE = 20;

const UNKNOWN_EXERCISE = {
  name: 'Unknown exercise',
  equipment: 'other',
  animationKey: null,
} as const;

export interface NamedWorkout extends Workout {
  exercises: (NamedExercise & Pick<Exercise, 'animationKey'>)[];
}

export interface WorkoutReport extends NamedWorkout {
  records: BrokenRecord[];
}

function exerciseIdsOf(workout: Workout): string[] {
  return workout.exercises.map((exercise) => exercise.exerciseId);
}

function withNames(workout: Workout, library: Map<string, Exercise>): NamedWorkout {
  const exercises = workout.exercises.map((exercise) => {
    const { name, equipment, animationKey } = library.get(exercise.exerciseId) ?? UNKNOWN_EXERCISE;
    return { ...exercise, name, equipment, animationKey };
  });
  return { ...workout, exercises };
}

export async function readWorkoutsPage(log: Log, before?: WorkoutCursor): Promise<NamedWorkout[]> {
  const workouts = await readWorkouts(log, WORKOUTS_PER_PAGE, before);
  const library = await readExercisesById(log, workouts.flatMap(exerciseIdsOf));
  return workouts.map((workout) => withNames(workout, library));
}

export async function readWorkoutReport(log: Log, id: string): Promise<WorkoutReport | null> {
  const workout = await readWorkout(log, id);
  if (!workout) return null;

  const library = await readExercisesById(log, exerciseIdsOf(workout));
  const earlierBests = await readBestsBefore(log, exerciseIdsOf(workout), workout.startedAtMs);
  return { ...withNames(workout, library), records: recordsBrokenIn(workout, earlierBests) };
}
