import { BLANK_EXERCISE, toCustomExercise } from '../exercises/custom-exercise';
import type { Exercise, LoggingKind } from '../exercises/exercise';
import { matchName } from '../exercises/match-name';
import { splitName } from '../exercises/name-parts';
import { plainName } from '../exercises/words';
import type { Lift } from '../workouts/lifting';
import type { LoggedSet } from '../workouts/workout';
import type { FileWorkout } from './file-workout';
import { isUnsureName } from './unsure-names';

/** By the name in the file. Null stands for a custom exercise that the import will create. */
export type Matches = Map<string, Exercise | null>;

export function setsByName(workouts: FileWorkout[]): Map<string, LoggedSet[]> {
  const byName = new Map<string, LoggedSet[]>();
  for (const { name, sets } of workouts.flatMap((workout) => workout.exercises)) {
    const gathered = byName.get(name) ?? [];
    for (const set of sets) gathered.push(set);
    byName.set(name, gathered);
  }
  return byName;
}

/** "Row Machine" has the words of a lift. If its sets have distances, it is the other kind. */
function matchInCatalogue(name: string, sets: LoggedSet[]): Exercise | null {
  if (isUnsureName(name)) return null;
  const exercise = matchName(name) ?? null;
  return exercise?.logging === 'weight_reps' && loggingOf(sets) === 'distance' ? null : exercise;
}

/** What the user has already settled, by lower-case name, goes before the catalogue. */
export function matchNames(workouts: FileWorkout[], settled: Map<string, Exercise>): Matches {
  const matches: Matches = new Map();
  for (const [name, sets] of setsByName(workouts)) {
    matches.set(name, settled.get(name.toLowerCase()) ?? matchInCatalogue(name, sets));
  }
  return matches;
}

function loggingOf(sets: LoggedSet[]): LoggingKind {
  if (sets.some((set) => set.reps)) {
    return sets.some((set) => set.weightKg) ? 'weight_reps' : 'body_weight';
  }
  return sets.some((set) => set.distanceM) ? 'distance' : 'time';
}

function fits(set: LoggedSet, logging: LoggingKind): boolean {
  if (logging === 'distance') return set.distanceM !== null;
  return logging === 'time' ? set.seconds !== null : set.reps !== null;
}

/** Another app may count reps of what the library times. Such sets stay as they were logged. */
export function liftFor(exercise: Exercise, sets: LoggedSet[]): Lift {
  if (sets.some((set) => fits(set, exercise.logging))) return exercise;
  return { logging: loggingOf(sets), bodyWeightShare: 0 };
}

/** The file names no muscles, so those are left for the user to add. */
function customExerciseFor(id: string, name: string, sets: LoggedSet[]): Exercise {
  const plain = plainName(name);
  const [named = 'other'] = splitName(plain).equipment;
  const equipment = named === 'weighted' ? 'body_weight' : named;

  let logging = loggingOf(sets);
  if (logging === 'weight_reps' && equipment === 'body_weight') logging = 'body_weight';
  if (logging === 'weight_reps' && /\bassisted\b/.test(plain)) logging = 'assisted';
  return toCustomExercise(id, { ...BLANK_EXERCISE, name, equipment, logging });
}

export interface ResolvedMatches {
  exercisesByName: Map<string, Exercise>;
  /** A custom exercise for each name that had no match. */
  created: Exercise[];
}

export function resolveMatches(
  workouts: FileWorkout[],
  matches: Matches,
  newId: () => string,
): ResolvedMatches {
  const exercisesByName = new Map<string, Exercise>();
  const created: Exercise[] = [];
  for (const [name, sets] of setsByName(workouts)) {
    const match = matches.get(name);
    const exercise = match ?? customExerciseFor(newId(), name, sets);
    if (!match) created.push(exercise);
    exercisesByName.set(name, exercise);
  }
  return { exercisesByName, created };
}
