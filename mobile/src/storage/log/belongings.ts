import { isEqual, omit } from 'es-toolkit';

import type { Backup, Belongings } from '../../domain/backup/backup-schema';
import type { ZoneChange } from '../../domain/health/zone-history';
import { insertRows } from '../insert-rows';
import type { Log } from './log';
import { readSettings, writeSettings } from './settings/settings';

const REPLACED_TABLES = [
  'templates',
  'customExercises',
  'imports',
  'bodyEntries',
  'bodyGoals',
] as const;

export type LogCounts = Record<
  'workouts' | 'templates' | 'customExercises' | 'bodyEntries' | 'bodyGoals',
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
    bodyGoals: await count('bodyGoals'),
  };
}

function readZoneChanges(log: Log): Promise<ZoneChange[]> {
  return log.selectFrom('zoneChanges').selectAll().orderBy('fromMs').execute();
}

export async function readBelongings(log: Log): Promise<Belongings> {
  const customExercises = await log.selectFrom('customExercises').selectAll().execute();
  const templates = await log.selectFrom('templates').selectAll().execute();
  const imports = await log.selectFrom('imports').selectAll().execute();
  return {
    settings: omit(await readSettings(log), ['disclaimerAcceptedAtMs']),
    zoneChanges: await readZoneChanges(log),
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

/** Call it in a transaction. The phone's changes since the backup stay, as those journeys were made. */
export async function restoreZoneChanges(
  log: Log,
  backup: Backup,
): Promise<{ haveChanged: boolean }> {
  const before = await readZoneChanges(log);
  const untilMs = Math.max(backup.exportedAtMs, ...backup.zoneChanges.map(({ fromMs }) => fromMs));
  await log.deleteFrom('zoneChanges').where('fromMs', '<=', untilMs).execute();
  await insertRows(log, 'zoneChanges', backup.zoneChanges);
  return { haveChanged: !isEqual(before, await readZoneChanges(log)) };
}

/** Call it in a transaction. It leaves the zone changes to `restoreZoneChanges`. */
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

  for (const table of REPLACED_TABLES) await log.deleteFrom(table).execute();
  await writeSettings(log, { ...(await readSettings(log)), ...belongings.settings });
  await insertRows(log, 'imports', imports);
  await insertRows(log, 'customExercises', customExercises);
  await insertRows(log, 'templates', templates);
  await insertRows(log, 'bodyEntries', belongings.bodyEntries);
  await insertRows(log, 'bodyGoals', belongings.bodyGoals);
}
