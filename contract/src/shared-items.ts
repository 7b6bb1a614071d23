import { z } from 'zod';
import {
  distanceMSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  orNull,
  repsSchema,
  rpeSchema,
  secondsSchema,
  shortTextSchema,
  weightKgSchema,
} from './fields';

const sharedSetSchema = z.object({
  kind: z.enum(['warmup', 'working', 'drop', 'failure']),
  weightKg: orNull(weightKgSchema),
  reps: orNull(repsSchema),
  seconds: orNull(secondsSchema),
  distanceM: orNull(distanceMSchema),
  rpe: orNull(rpeSchema),
});
export type SharedSet = z.infer<typeof sharedSetSchema>;

const sharedExerciseSchema = z.object({
  name: nameSchema,
  logging: z
    .enum(['weight_reps', 'body_weight', 'assisted', 'time', 'distance'])
    .describe("A set's weight is what was added for `body_weight`, and the help for `assisted`."),
  sets: z.array(sharedSetSchema).describe('Only the sets that were done.'),
});

/** All that the sessions switch sends. Like the app, it sets no limit on exercises or sets. */
export const sharedSessionSchema = z.object({
  date: localDateSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  title: shortTextSchema,
  exercises: z.array(sharedExerciseSchema),
});
export type SharedSession = z.infer<typeof sharedSessionSchema>;

const scoreSchema = z.int().min(0).max(100).nullable();

/** All that the daily summaries switch sends. */
export const dailySummarySchema = z.object({
  date: localDateSchema,
  sleep: scoreSchema,
  recovery: scoreSchema,
  strain: scoreSchema,
});
export type DailySummary = z.infer<typeof dailySummarySchema>;

const versionedSchema = z.object({
  key: z
    .string()
    .regex(/^[\w.:-]{1,100}$/)
    .describe("Names the item among an athlete's items of its kind: a workout's id, or a date."),
  version: z
    .int()
    .min(0)
    .describe('Only a higher version replaces the stored one. A time in milliseconds fits.'),
});

const REMOVAL_NOTE = 'Null means that the athlete deleted the item.';

export const sessionItemSchema = versionedSchema.extend({
  kind: z.literal('session'),
  payload: sharedSessionSchema.nullable().describe(REMOVAL_NOTE),
});

export const summaryItemSchema = versionedSchema.extend({
  kind: z.literal('summary'),
  payload: dailySummarySchema.nullable().describe(REMOVAL_NOTE),
});

/**
 * `POST /shared` takes this. It answers 204 once this version or a newer one is stored, 403 when
 * the link has ended, and 409 when the switch for the item's kind is off.
 */
export const sharedItemSchema = z.discriminatedUnion('kind', [
  sessionItemSchema.extend({ coachId: idSchema }),
  summaryItemSchema.extend({ coachId: idSchema }),
]);
export type SharedItem = z.infer<typeof sharedItemSchema>;
export type SharedKind = SharedItem['kind'];

/** `GET /links/:coachId/copies` tells the athlete what that coach has of theirs. */
export const coachCopiesSchema = z.object({
  sessionKeys: z.array(z.string()),
  summaries: z.array(dailySummarySchema),
  lastVersion: z.int().describe('The highest version of any item or removal, or 0.'),
});
export type CoachCopies = z.infer<typeof coachCopiesSchema>;
