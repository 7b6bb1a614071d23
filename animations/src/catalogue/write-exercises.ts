import { writeFileSync } from 'node:fs';
import { EXERCISES_FILE } from '../paths';
import type { CatalogueEntry } from './schema';

/** The app's copy of the catalogue, one exercise a line so that diffs stay readable. */
export function exercisesJson(entries: CatalogueEntry[]): string {
  const lines = entries.map(({ exercise }) =>
    JSON.stringify({ ...exercise, animationKey: exercise.id, isCustom: false }),
  );
  return `[\n${lines.join(',\n')}\n]\n`;
}

export function writeExercises(entries: CatalogueEntry[]): void {
  writeFileSync(EXERCISES_FILE, exercisesJson(entries));
}
