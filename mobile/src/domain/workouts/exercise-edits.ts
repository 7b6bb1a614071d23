import { dropWhile, partition, pick, takeWhile } from 'es-toolkit';

import type { DraftExercise, DraftSet } from './draft';
import { previousSets } from './ghosts';
import { newDraftSet } from './new-draft';
import { valueKeysFor } from './set-fields';
import { isWarmUp, withoutWarmUps, type LoggedSet, type SetValues } from './workout';

/** Every other item stays the same object, so it is neither saved nor drawn again. */
export function changeById<Item extends { id: string }>(
  items: Item[],
  id: string,
  change: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? change(item) : item));
}

function amountsOf({ weightKg, reps, seconds, distanceM }: SetValues): Omit<SetValues, 'rpe'> {
  return { weightKg, reps, seconds, distanceM };
}

export function addSet(exercise: DraftExercise, setId: string): DraftExercise {
  const lastSet = withoutWarmUps(exercise.sets).at(-1);
  return {
    ...exercise,
    sets: [...exercise.sets, newDraftSet(setId, lastSet && amountsOf(lastSet))],
  };
}

/** Puts the new ones after the warm-ups that the exercise already opens with. */
function withWarmUps(sets: DraftSet[], warmUps: DraftSet[]): DraftSet[] {
  return [...takeWhile(sets, isWarmUp), ...warmUps, ...dropWhile(sets, isWarmUp)];
}

export function addWarmUp(exercise: DraftExercise, setId: string): DraftExercise {
  return {
    ...exercise,
    sets: withWarmUps(exercise.sets, [newDraftSet(setId, { kind: 'warmup' })]),
  };
}

export function removeSet(exercise: DraftExercise, setId: string): DraftExercise {
  return { ...exercise, sets: exercise.sets.filter((set) => set.id !== setId) };
}

/** An imported set can have values with no field here. They would be logged unseen, so they stay behind. */
function fillFrom(set: DraftSet, source: LoggedSet, exercise: DraftExercise): DraftSet {
  return { ...set, ...pick(source, valueKeysFor(exercise)), rpe: set.rpe, invalidTexts: {} };
}

/** Fills in the sets that are not done, and adds those that last time had more of. */
export function copyLastTime(
  exercise: DraftExercise,
  lastSets: LoggedSet[],
  newId: () => string,
): DraftExercise {
  const previous = previousSets(exercise.sets, lastSets);
  const filled = exercise.sets.map((set, index) => {
    const source = previous[index];
    return source && !set.isDone ? fillFrom(set, source, exercise) : set;
  });
  const added = lastSets
    .filter((source) => !previous.includes(source))
    .map((source) => fillFrom(newDraftSet(newId(), { kind: source.kind }), source, exercise));
  const [warmUps, others] = partition(added, isWarmUp);
  return { ...exercise, sets: withWarmUps([...filled, ...others], warmUps) };
}
