import { omit } from 'es-toolkit';

import type { Belongings } from '../../domain/backup/backup-schema';
import { insertRows } from '../insert-rows';
import type { Log } from './log';
import { readSettings, writeSettings } from './settings/settings';

/** Coaching is not here: no restore brings back or takes away a sign-in, a link or a queued item. */
const RESTORED_TABLES = [
  'workouts',
  'healthStoreDeletions',
  'templates',
  'customExercises',
  'imports',
  'bodyEntries',
  'bodyGoals',
  'zoneChanges',
] as const;

export type LogCounts = Record<
  'workouts' | 'templates' | 'customExercises' | 'bodyEntries',
  number
>;

export async function readLogCounts(log: Log): Promise<LogCounts> {
  async function count(table: keyof LogCounts): Promise<number> {
    const row = await log
      .selectFrom(table)
      .select(log.fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    return row.total;
  }
  return {
    workouts: await count('workouts'),
    templates: await count('templates'),
    customExercises: await count('customExercises'),
    bodyEntries: await count('bodyEntries'),
  };
}

export async function readBelongings(log: Log): Promise<Belongings> {
  const customExercises = await log.selectFrom('customExercises').selectAll().execute();
  const templates = await log.selectFrom('templates').selectAll().execute();
  const imports = await log.selectFrom('imports').selectAll().execute();
  return {
    settings: omit(await readSettings(log), ['disclaimerAcceptedAtMs']),
    zoneChanges: await log.selectFrom('zoneChanges').selectAll().execute(),
    imports: imports.map((row) => ({ ...row, matches: JSON.parse(row.matches) })),
    customExercises: customExercises.map((row) => ({
      ...row,
      primaryMuscles: JSON.parse(row.primaryMuscles),
      secondaryMuscles: JSON.parse(row.secondaryMuscles),
      isRemoved: row.isRemoved === 1,
    })),
    templates: templates.map((row) => ({ ...row, items: JSON.parse(row.items) })),
    bodyEntries: await log.selectFrom('bodyEntries').selectAll().execute(),
    bodyGoals: await log.selectFrom('bodyGoals').selectAll().execute(),
  };
}

/** Also removes every workout. Call it in the transaction that puts the restored ones in. */
export async function replaceBelongings(log: Log, belongings: Belongings): Promise<void> {
  const customExercises = belongings.customExercises.map((exercise) => ({
    ...exercise,
    primaryMuscles: JSON.stringify(exercise.primaryMuscles),
    secondaryMuscles: JSON.stringify(exercise.secondaryMuscles),
    isRemoved: exercise.isRemoved ? (1 as const) : (0 as const),
  }));
  const templates = belongings.templates.map((template) => ({
    ...template,
    items: JSON.stringify(template.items),
  }));
  const imports = belongings.imports.map((past) => ({
    ...past,
    matches: JSON.stringify(past.matches),
  }));

  for (const table of RESTORED_TABLES) await log.deleteFrom(table).execute();
  await writeSettings(log, { ...(await readSettings(log)), ...belongings.settings });
  await insertRows(log, 'zoneChanges', belongings.zoneChanges);
  await insertRows(log, 'imports', imports);
  await insertRows(log, 'customExercises', customExercises);
  await insertRows(log, 'templates', templates);
  await insertRows(log, 'bodyEntries', belongings.bodyEntries);
  await insertRows(log, 'bodyGoals', belongings.bodyGoals);
}
