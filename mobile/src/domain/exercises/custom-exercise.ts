import { medianBy } from 'es-toolkit';
import { z } from 'zod';

import { loadCatalogue } from './catalogue';
import { EQUIPMENT, LOGGING_KINDS, MUSCLES, type Exercise } from './exercise';

const MAX_NAME_LENGTH = 100;

export const exerciseDraftSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  primaryMuscles: z.array(z.enum(MUSCLES)).min(1, 'Choose at least one muscle.'),
  secondaryMuscles: z.array(z.enum(MUSCLES)),
  equipment: z.enum(EQUIPMENT),
  logging: z.enum(LOGGING_KINDS),
  /** The loop that it borrows from a built-in exercise. */
  animationKey: z.string().nullable(),
});

export type ExerciseDraft = z.infer<typeof exerciseDraftSchema>;

export const BLANK_EXERCISE: ExerciseDraft = {
  name: '',
  primaryMuscles: [],
  secondaryMuscles: [],
  equipment: 'other',
  logging: 'weight_reps',
  animationKey: null,
};

/** Few users could name this share, so it is taken from the built-in exercises that are most alike. */
function bodyWeightShareOf({ logging, animationKey, primaryMuscles }: ExerciseDraft): number {
  if (logging !== 'body_weight' && logging !== 'assisted') return 0;

  const loggedAlike = loadCatalogue().filter((exercise) => exercise.logging === logging);
  const lender = loggedAlike.find((exercise) => exercise.id === animationKey);
  const sameMuscle = loggedAlike.filter((exercise) =>
    exercise.primaryMuscles.some((muscle) => primaryMuscles.includes(muscle)),
  );
  const alike = sameMuscle.length > 0 ? sameMuscle : loggedAlike;
  return lender?.bodyWeightShare ?? medianBy(alike, (exercise) => exercise.bodyWeightShare);
}

export function toCustomExercise(id: string, draft: ExerciseDraft): Exercise {
  return {
    ...draft,
    id,
    secondaryMuscles: draft.secondaryMuscles.filter(
      (muscle) => !draft.primaryMuscles.includes(muscle),
    ),
    bodyWeightShare: bodyWeightShareOf(draft),
    aliases: [],
    steps: [],
    commonRank: null,
    isCustom: true,
  };
}
