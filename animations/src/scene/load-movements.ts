import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { CatalogueEntry } from '../catalogue/schema';
import { MOVEMENTS_FOLDER } from '../paths';
import { follow } from '../vocabulary/recipe';
import type { Movements } from '../vocabulary/recipe';
import type { PosedExercise } from './scene';

export interface PosedEntry extends CatalogueEntry, PosedExercise {
  /** Such as `chest/bench-press`. */
  movementFile: string;
}

/** Gathers the `movements` of every file under `src/movements`. Files without any hold shared parts. */
export async function loadMovements(
  entries: CatalogueEntry[],
): Promise<{ posed: PosedEntry[]; problems: string[] }> {
  const unposed = new Map(entries.map((entry) => [entry.exercise.id, entry]));
  const files = readdirSync(MOVEMENTS_FOLDER, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .sort();
  const modules: { movements?: Movements }[] = await Promise.all(
    files.map((file) => import(pathToFileURL(join(MOVEMENTS_FOLDER, file)).href)),
  );
  const posed: PosedEntry[] = [];
  const problems: string[] = [];
  for (const [index, file] of files.entries()) {
    for (const [id, recipe] of Object.entries(modules[index].movements ?? {})) {
      const entry = unposed.get(id);
      unposed.delete(id);
      if (entry) {
        posed.push({ ...entry, movement: follow(recipe), movementFile: file.replace(/\.ts$/, '') });
      } else problems.push(`${file}: ${id} is not in the catalogue, or is posed twice`);
    }
  }
  for (const [id, { file }] of unposed) problems.push(`${file}.yaml: ${id} has no pose`);
  return { posed, problems };
}
