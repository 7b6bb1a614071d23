import { z } from 'zod';

const muscle = z.enum([
  'chest',
  'serratus',
  'front_delts',
  'side_delts',
  'rear_delts',
  'rotator_cuff',
  'biceps',
  'triceps',
  'forearms',
  'neck',
  'traps',
  'upper_back',
  'lats',
  'lower_back',
  'abs',
  'obliques',
  'hip_flexors',
  'glutes',
  'abductors',
  'adductors',
  'quads',
  'hamstrings',
  'calves',
  'shins',
]);
const equipment = z.enum([
  'barbell',
  'ez_bar',
  'trap_bar',
  'dumbbell',
  'kettlebell',
  'plate',
  'cable',
  'machine',
  'smith_machine',
  'landmine',
  'band',
  'suspension',
  'medicine_ball',
  'stability_ball',
  'sled',
  'body_weight',
  'cardio_machine',
  'other',
]);
const logging = z.enum(['weight_reps', 'body_weight', 'assisted', 'time', 'distance']);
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

export interface Exercise {
  id: string;
  name: string;
  aliases: string[];
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  equipment: Equipment;
  logging: z.infer<typeof logging>;
  bodyWeightShare: number;
  steps: string[];
  commonRank: number | null;
}

export interface CatalogueEntry {
  /** Such as `chest/bench-press`. */
  file: string;
  exercise: Exercise;
}
