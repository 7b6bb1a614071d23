import { uniq } from 'es-toolkit';

import type { DraftExercise } from './draft';
import { changeById } from './exercise-edits';
import type { LoggedExercise } from './workout';

type Groupable = Pick<LoggedExercise, 'superset'>;

/** One exercise alone is no superset. */
export function dropLoneSupersets<Item extends Groupable>(exercises: Item[]): Item[] {
  return exercises.map((exercise) => {
    const hasPartner = exercises.some(
      (other) => other !== exercise && other.superset === exercise.superset,
    );
    return exercise.superset === null || hasPartner ? exercise : { ...exercise, superset: null };
  });
}

/** "A" for the workout's first superset, "B" for its second, and null outside any. */
export function supersetLetter(exercises: Groupable[], { superset }: Groupable): string | null {
  if (superset === null) return null;
  const supersets = uniq(exercises.flatMap((exercise) => exercise.superset ?? []));
  return String.fromCharCode('A'.charCodeAt(0) + supersets.indexOf(superset));
}

/** The two become one superset, together with any partners that they already had. */
export function supersetWithNext(exercises: DraftExercise[], index: number): DraftExercise[] {
  const pair = exercises.slice(index, index + 2);
  const joined = pair.flatMap((exercise) => exercise.superset ?? []);
  const superset = Math.max(0, ...exercises.map((exercise) => exercise.superset ?? 0)) + 1;
  const isMember = (exercise: DraftExercise): boolean =>
    exercise.superset === null ? pair.includes(exercise) : joined.includes(exercise.superset);
  return exercises.map((exercise) => (isMember(exercise) ? { ...exercise, superset } : exercise));
}

export function leaveSuperset(exercises: DraftExercise[], id: string): DraftExercise[] {
  return dropLoneSupersets(
    changeById(exercises, id, (exercise) => ({ ...exercise, superset: null })),
  );
}

export function removeExercise(exercises: DraftExercise[], id: string): DraftExercise[] {
  return dropLoneSupersets(exercises.filter((exercise) => exercise.id !== id));
}

export function moveExercise(
  exercises: DraftExercise[],
  id: string,
  toIndex: number,
): DraftExercise[] {
  const moved = exercises.filter((exercise) => exercise.id === id);
  const others = exercises.filter((exercise) => exercise.id !== id);
  return [...others.slice(0, toIndex), ...moved, ...others.slice(toIndex)];
}
