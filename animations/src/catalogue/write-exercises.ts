import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { EXERCISES_FILE, LOOPS_FOLDER } from '../paths';
import type { CatalogueEntry } from './schema';

/** The app's copy of the catalogue, one exercise a line so that diffs stay readable. */
export function exercisesJson(entries: CatalogueEntry[]): string {
  const lines = entries.map(({ exercise }) => {
    const hasLoop = existsSync(join(LOOPS_FOLDER, `${exercise.id}.webp`));
    return JSON.stringify({
      ...exercise,
      animationKey: hasLoop ? exercise.id : null,
      isCustom: false,
    });
  });
  return `[\n${lines.join(',\n')}\n]\n`;
}

export function writeExercises(entries: CatalogueEntry[]): void {
  mkdirSync(dirname(EXERCISES_FILE), { recursive: true });
  writeFileSync(EXERCISES_FILE, exercisesJson(entries));
}
