import { z } from 'zod';

import type { Exercise } from '../exercises/exercise';
import { UserError } from '../user-error';
import type { DraftExercise } from '../workouts/draft';
import { newDraftExercise, newDraftSet } from '../workouts/new-draft';
import type { OutlineExercise } from '../workouts/outline';
import { hasInvalidText } from '../workouts/set-edits';
import { NO_VALUES, withoutWarmUps } from '../workouts/workout';
import type { TemplateItem } from './template';

const THREE_OPEN_SETS = [{}, {}, {}];

export const templateNameSchema = z.object({
  name: z.string().trim().min(1, 'Give the template a name.'),
});

/** In a workout the plan shows as ghosts. In the template editor it is what the fields hold. */
export function toEditable(
  exercise: Exercise,
  newId: () => string,
  outline: OutlineExercise = { exerciseId: exercise.id, sets: THREE_OPEN_SETS },
): DraftExercise {
  const draft = newDraftExercise(exercise, outline, undefined, newId);
  return {
    ...draft,
    sets: draft.sets.map((set) => ({ ...set, ...set.planned, planned: NO_VALUES })),
  };
}

export function repeatLastSet(exercise: DraftExercise, id: string): DraftExercise {
  const lastSet = withoutWarmUps(exercise.sets).at(-1);
  return { ...exercise, sets: [...exercise.sets, lastSet ? { ...lastSet, id } : newDraftSet(id)] };
}

function toItem({ exerciseId, restSeconds, superset, sets }: DraftExercise): TemplateItem {
  return {
    exerciseId,
    restSeconds,
    superset,
    sets: sets.map(({ kind, weightKg, reps, seconds, distanceM, rpe }) => ({
      kind,
      weightKg,
      reps,
      seconds,
      distanceM,
      rpe,
    })),
  };
}

export function toTemplateItems(exercises: DraftExercise[]): TemplateItem[] {
  if (exercises.length === 0) throw new UserError('Add at least one exercise first.');
  for (const { name, sets } of exercises) {
    if (sets.length === 0) throw new UserError(`Add a set to ${name}, or remove it.`);
    if (sets.some(hasInvalidText)) {
      throw new UserError(`Correct the marked value in ${name} first.`);
    }
  }
  return exercises.map(toItem);
}
