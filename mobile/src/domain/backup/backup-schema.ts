import { z } from 'zod';

import { BODY_METRICS, type BodyEntry, type BodyGoal } from '../body/body-metric';
import { EQUIPMENT, LOGGING_KINDS, MUSCLES } from '../exercises/exercise';
import type { ZoneChange } from '../health/zone-history';
import { settingsSchema } from '../settings';
import type { TemplateItem } from '../templates/template';
import { SET_KINDS, type LoggedSet, type Workout } from '../workouts/workout';
import { isKnownZone } from '../zoned-time';

export const BACKUP_FORMAT = 'baseline-backup';
export const BACKUP_VERSION = 1;

// These limits are wider than any form's, because whatever the log can hold must be restorable.
const id = z.string().min(1);
const instantMs = z.int().min(Date.parse('0000-01-01')).max(Date.parse('9999-01-01'));
const amount = z.number().nonnegative();
const share = amount.max(1);
const zone = z.string().refine(isKnownZone, 'Unknown time zone');
const muscles = z.array(z.enum(MUSCLES));

const set: z.ZodType<LoggedSet> = z.object({
  kind: z.enum(SET_KINDS),
  weightKg: amount.nullable(),
  reps: amount.nullable(),
  seconds: amount.nullable(),
  distanceM: amount.nullable(),
  rpe: amount.nullable(),
});

const templateItem = z.object({
  exerciseId: id,
  restSeconds: amount,
  superset: z.number().nullable(),
  sets: z.array(set),
}) satisfies z.ZodType<TemplateItem>;

export const workoutSchema: z.ZodType<Workout> = z.object({
  id,
  title: z.string(),
  notes: z.string(),
  startedAtMs: instantMs,
  endedAtMs: instantMs,
  date: z.iso.date(),
  zone,
  bodyWeightKg: amount.nullable(),
  templateId: id.nullable(),
  planId: id.nullable(),
  importId: id.nullable(),
  version: z.int().positive(),
  healthStoreId: id.nullable(),
  exercises: z.array(
    templateItem.extend({
      logging: z.enum(LOGGING_KINDS),
      bodyWeightShare: share,
      notes: z.string(),
    }),
  ),
});

const customExercise = z.object({
  id,
  name: z.string(),
  primaryMuscles: muscles,
  secondaryMuscles: muscles,
  equipment: z.enum(EQUIPMENT),
  logging: z.enum(LOGGING_KINDS),
  bodyWeightShare: share,
  animationKey: id.nullable(),
  isRemoved: z.boolean(),
  importId: id.nullable(),
});

const pastImport = z.object({
  id,
  fileName: z.string(),
  source: z.string(),
  importedAtMs: instantMs,
  /** Each name in the file, with the id of the exercise that it became. */
  matches: z.array(z.tuple([z.string(), id])),
});

const metric = z.enum(BODY_METRICS);
const bodyEntry: z.ZodType<BodyEntry> = z.object({ metric, date: z.iso.date(), value: amount });
const bodyGoal: z.ZodType<BodyGoal> = z.object({ metric, target: amount, createdAtMs: instantMs });
const zoneChange: z.ZodType<ZoneChange> = z.object({ fromMs: instantMs, zone });

/** Everything that the user made, but for the workouts, which are many and are checked in batches. */
export const belongingsSchema = z.object({
  settings: settingsSchema.omit({ disclaimerAcceptedAtMs: true }),
  zoneChanges: z.array(zoneChange),
  imports: z.array(pastImport),
  customExercises: z.array(customExercise),
  templates: z.array(z.object({ id, name: z.string(), items: z.array(templateItem) })),
  bodyEntries: z.array(bodyEntry),
  bodyGoals: z.array(bodyGoal),
});

export type Belongings = z.infer<typeof belongingsSchema>;

export interface Backup extends Belongings {
  exportedAtMs: number;
  workouts: Workout[];
}

export const uncheckedBackupSchema = belongingsSchema.extend({
  exportedAtMs: instantMs,
  workouts: z.array(z.unknown()),
});
