import { partition } from 'es-toolkit';

import type { DraftSet } from './draft';
import { isWarmUp, NO_VALUES, type LoggedSet, type SetValues } from './workout';

/** For each set, its counterpart of last time: warm-ups pair up in order, and so do the others. */
export function previousSets(sets: DraftSet[], lastSets: LoggedSet[]): (LoggedSet | null)[] {
  const [warmUps, others] = partition(lastSets, isWarmUp);
  return sets.map((set) => (isWarmUp(set) ? warmUps : others).shift() ?? null);
}

/** What each set's empty fields suggest: the plan, else last time, else the set above. */
export function ghostsOf(sets: DraftSet[], lastSets: LoggedSet[]): SetValues[] {
  const previous = previousSets(sets, lastSets);
  let above = NO_VALUES;
  return sets.map((set, index) => {
    const fallback = previous[index] ?? above;
    const ghost = {
      weightKg: set.planned.weightKg ?? fallback.weightKg,
      reps: set.planned.reps ?? fallback.reps,
      seconds: set.planned.seconds ?? fallback.seconds,
      distanceM: set.planned.distanceM ?? fallback.distanceM,
      rpe: set.planned.rpe,
    };
    above = set.isDone ? set : ghost;
    return ghost;
  });
}
