import { z } from 'zod';
import { EQUIPMENT, LOGGING_KINDS, MUSCLES } from '../../../mobile/src/domain/exercises/exercise';
import type { Exercise as AppExercise } from '../../../mobile/src/domain/exercises/exercise';

const muscle = z.enum(MUSCLES);
const equipment = z.enum(EQUIPMENT);
const logging = z.enum(LOGGING_KINDS);
const text = z.string().trim().min(1);

const sharedFacts = z.strictObject({
  primary: z.array(muscle).min(1),
  secondary: z.array(muscle).optional(),
  logging,
  equipment,
  bodyWeightShare: z.number().min(0).max(1).optional(),
  steps: z.array(text).min(1).max(3),
});
const ownFacts = { name: text, aliases: z.array(text).optional(), setup: text };

/** A file is a list of groups, each with defaults that its rows may override. */
export const fileSchema = z.array(
  sharedFacts.partial().extend({
    exercises: z.record(z.string(), sharedFacts.partial().extend(ownFacts)),
  }),
);

export function countsBodyWeight(kind: z.infer<typeof logging>): boolean {
  return kind === 'body_weight' || kind === 'assisted';
}

/** A row once its group's defaults are filled in. */
export const rowSchema = sharedFacts
  .extend({ ...ownFacts, id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use kebab case') })
  .refine((row) => !countsBodyWeight(row.logging) || row.bodyWeightShare !== undefined, {
    path: ['bodyWeightShare'],
    message: 'Required when logging is body_weight or assisted',
  })
  .refine(({ primary, secondary = [] }) => !secondary.some((name) => primary.includes(name)), {
    path: ['secondary'],
    message: 'A muscle cannot be both primary and secondary',
  });

export const commonSchema = z.array(z.string());

export type Row = z.infer<typeof rowSchema>;
export type Muscle = z.infer<typeof muscle>;
export type Equipment = z.infer<typeof equipment>;

export type Exercise = Omit<AppExercise, 'animationKey' | 'isCustom'>;

export interface CatalogueEntry {
  /** Such as `chest/bench-press`. */
  file: string;
  exercise: Exercise;
}
