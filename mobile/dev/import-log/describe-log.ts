import type { Services } from '../../src/actions/services';
import type { LoggedSet } from '../../src/domain/workouts/workout';
import { readExercisesById } from '../../src/storage/log/library/exercises';
import { readAllWorkouts } from '../../src/storage/log/workouts/all-workouts';

interface DescribedWorkout {
  startedAt: string;
  exercises: { name?: string; isCustom?: boolean; sets: Omit<LoggedSet, 'distanceM'>[] }[];
}

export async function describeWorkouts({ log, clock }: Services): Promise<DescribedWorkout[]> {
  const workouts = await readAllWorkouts(log, clock);
  const exerciseIds = workouts.flatMap(({ exercises }) => exercises.map((done) => done.exerciseId));
  const library = await readExercisesById(log, exerciseIds);
  return workouts.map(({ startedAtMs, exercises }) => ({
    startedAt: new Date(startedAtMs).toISOString(),
    exercises: exercises.map(({ exerciseId, sets }) => ({
      name: library.get(exerciseId)?.name,
      isCustom: library.get(exerciseId)?.isCustom,
      sets: sets.map(({ kind, weightKg, reps, seconds, rpe }) => ({
        kind,
        weightKg,
        reps,
        seconds,
        rpe,
      })),
    })),
  }));
}
