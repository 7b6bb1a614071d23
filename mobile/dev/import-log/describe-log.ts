import { readExercisesById } from '../../src/storage/log/library/exercises';
import type { Log } from '../../src/storage/log/log';
import { readWorkouts } from '../../src/storage/log/workouts/workouts';
import type { LoggedSet, Workout } from '../../src/domain/workouts/workout';

const PAGE_SIZE = 500;

interface DescribedWorkout {
  startedAt: string;
  exercises: { name?: string; isCustom?: boolean; sets: Omit<LoggedSet, 'distanceM'>[] }[];
}

async function readOldestFirst(log: Log): Promise<Workout[]> {
  const workouts: Workout[] = [];
  let page: Workout[];
  do {
    page = await readWorkouts(log, PAGE_SIZE, workouts.at(-1));
    workouts.push(...page);
  } while (page.length === PAGE_SIZE);
  return workouts.reverse();
}

export async function describeWorkouts(log: Log): Promise<DescribedWorkout[]> {
  const workouts = await readOldestFirst(log);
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
