import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import { textFile } from '../../dev/stand-ins/files';
import { confirmImport } from '../../src/actions/import/import-log';
import { openLogFile, withUnit } from '../../src/actions/import/open-log-file';
import { previewImport } from '../../src/actions/import/preview-import';
import { readWorkouts } from '../../src/storage/log/workouts/workouts';
import { onboardedApp } from './services';

/** Every fixture holds the same two workouts. */
export function fixture(name) {
  return readFileSync(path.join(__dirname, '../fixtures/import', `${name}.csv`), 'utf8');
}

const STRONG_ROW = {
  Date: '2026-11-16 17:30:00',
  'Workout Name': 'Legs',
  Duration: '1h',
  'Exercise Name': 'Squat (Barbell)',
  'Set Order': '1',
  Weight: '100',
  Reps: '5',
  Distance: '0',
  Seconds: '0',
  Notes: '',
  'Workout Notes': '',
  RPE: '',
};

/** Each row is a squat of 100 × 5, but for the cells given. */
export function strongCsv(rows, options = {}) {
  return Papa.unparse(
    rows.map((cells) => ({ ...STRONG_ROW, ...cells })),
    options,
  );
}

export async function previewText(services, text, unit = 'kg') {
  return previewImport(services, withUnit(await openLogFile(textFile('log.csv', text)), unit));
}

export async function importText(services, text, unit = 'kg') {
  const preview = await previewText(services, text, unit);
  await confirmImport(services, preview);
  return preview;
}

/** Oldest first. */
export async function storedWorkouts(services) {
  return (await readWorkouts(services.log, 10_000)).reverse();
}

export async function importIntoNewApp(text, unit = 'kg') {
  let idCount = 0;
  const services = await onboardedApp({ newId: () => `id-${idCount++}` });
  const { skippedRows } = await importText(services, text, unit);
  const workouts = await storedWorkouts(services);
  const exercises = workouts.flatMap((workout) => workout.exercises);
  return { workouts, exercises, sets: exercises.flatMap(({ sets }) => sets), skippedRows };
}
