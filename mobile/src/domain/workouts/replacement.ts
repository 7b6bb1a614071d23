import { isEqual } from 'es-toolkit';

import { UserError } from '../user-error';
import type { DraftExercise, DraftSet } from './draft';
import { newDraftSet } from './new-draft';
import { valueKeysFor } from './set-fields';

/** A plank and a ride are both timed, but only the plank has a weight. */
function areLoggedAlike(first: DraftExercise, second: DraftExercise): boolean {
  return first.logging === second.logging && isEqual(valueKeysFor(first), valueKeysFor(second));
}

/** The reps that were planned suit another exercise too. The weight does not. */
function withoutWeight(set: DraftSet): DraftSet {
  return { ...set, weightKg: null, planned: { ...set.planned, weightKg: null } };
}

function setsCarriedOver(old: DraftExercise, replacement: DraftExercise): DraftSet[] {
  if (areLoggedAlike(old, replacement)) {
    return old.sets.map((set) => (set.isDone ? set : withoutWeight(set)));
  }
  if (old.sets.some((set) => set.isDone)) {
    throw new UserError(
      `${replacement.name} is logged in another way, so the ticked sets don’t fit it. Untick them, or add it as another exercise.`,
    );
  }
  return old.sets.map(({ id, kind }) => newDraftSet(id, { kind }));
}

/** The replacement takes over the old exercise's sets, notes, rest and superset. */
export function replaceExercise(old: DraftExercise, replacement: DraftExercise): DraftExercise {
  const { notes, restSeconds, superset } = old;
  return { ...replacement, notes, restSeconds, superset, sets: setsCarriedOver(old, replacement) };
}
