import { z } from 'zod';

import { UserError } from '../user-error';
import type { Workout } from '../workouts/workout';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  uncheckedBackupSchema,
  workoutSchema,
  type Backup,
} from './backup-schema';

const NOT_A_BACKUP = 'This file is not a Baseline backup. Choose one made with Export data.';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

function damaged(cause: string): UserError {
  return new UserError(`This backup is damaged: ${cause}.`);
}

function parseJson(text: string): unknown {
  try {
    // Trimming also drops the byte-order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    throw text.includes(BACKUP_FORMAT)
      ? damaged('it is cut short or no longer valid JSON')
      : new UserError(NOT_A_BACKUP);
  }
}

function check<Parsed>(schema: z.ZodType<Parsed>, value: unknown, place: PropertyKey[]): Parsed {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const path = [...place, ...(error.issues[0]?.path ?? [])];
  throw damaged(`${z.core.toDotPath(path)} is missing or not valid`);
}

/** Checks all but the workouts. */
export function parseBackup(text: string): z.infer<typeof uncheckedBackupSchema> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new UserError(NOT_A_BACKUP);
  if (header.version > BACKUP_VERSION) {
    throw new UserError(
      'A newer version of Baseline made this backup. Update the app to restore it.',
    );
  }
  return check(uncheckedBackupSchema, json, []);
}

export function parseWorkout(unchecked: unknown, index: number): Workout {
  return check(workoutSchema, unchecked, ['workouts', index]);
}

/** What the log's keys would refuse, said in the backup's own words. */
export function checkBackupAsWhole(backup: Backup): void {
  const idOf = ({ id }: { id: string }): string => id;
  const keysByList = {
    workouts: backup.workouts.map(idOf),
    customExercises: backup.customExercises.map(idOf),
    templates: backup.templates.map(idOf),
    imports: backup.imports.map(idOf),
    bodyEntries: backup.bodyEntries.map(({ metric, date }) => `${metric} ${date}`),
    bodyGoals: backup.bodyGoals.map(({ metric }) => metric),
    zoneChanges: backup.zoneChanges.map(({ fromMs }) => String(fromMs)),
  };
  for (const [list, keys] of Object.entries(keysByList)) {
    if (new Set(keys).size < keys.length) throw damaged(`${list} holds the same item twice`);
  }
  const lacksImport = backup.customExercises.some(
    ({ importId }) => importId !== null && !keysByList.imports.includes(importId),
  );
  if (lacksImport) throw damaged('a custom exercise names an import that is missing');
}
