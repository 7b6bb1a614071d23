import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { commonSchema, countsBodyWeight, fileSchema, rowSchema } from './schema';
import type { CatalogueEntry, Exercise, Row } from './schema';

const COMMON_FILE = 'common.yaml';

export interface Catalogue {
  /** The sound rows, so that one broken file does not stop work on the others. */
  entries: CatalogueEntry[];
  problems: string[];
}

function validate<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  place: string,
  problems: string[],
): Value | undefined {
  const result = schema.safeParse(input);
  if (!result.success) problems.push(`${place}\n${z.prettifyError(result.error)}`);
  return result.data;
}

function readYaml<Item>(
  folder: string,
  file: string,
  schema: z.ZodType<Item[]>,
  problems: string[],
): Item[] {
  const document = parseDocument(readFileSync(join(folder, file), 'utf8'));
  problems.push(...document.errors.map((error) => `${file}: ${error.message}`));
  if (document.errors.length > 0) return [];
  return validate(schema, document.toJS(), file, problems) ?? [];
}

function toExercise(row: Row, commonIds: string[]): Exercise {
  return {
    id: row.id,
    name: row.name,
    aliases: row.aliases ?? [],
    primaryMuscles: row.primary,
    secondaryMuscles: row.secondary ?? [],
    equipment: row.equipment,
    logging: row.logging,
    bodyWeightShare: countsBodyWeight(row.logging) ? (row.bodyWeightShare ?? 0) : 0,
    steps: [row.setup, ...row.steps],
    commonRank: commonIds.includes(row.id) ? commonIds.indexOf(row.id) + 1 : null,
  };
}

function readRows(folder: string, file: string, problems: string[]): Row[] {
  return readYaml(folder, file, fileSchema, problems).flatMap(({ exercises, ...defaults }) =>
    Object.entries(exercises).flatMap(
      ([id, own]) =>
        validate(rowSchema, { ...defaults, ...own, id }, `${file}: ${id}`, problems) ?? [],
    ),
  );
}

function withoutRepeats(entries: CatalogueEntry[], problems: string[]): CatalogueEntry[] {
  const firstFiles = new Map<string, string>();
  return entries.filter(({ file, exercise }) => {
    const keys = [`id ${exercise.id}`, `name "${exercise.name.toLowerCase()}"`];
    const taken = keys.find((key) => firstFiles.has(key));
    if (taken) {
      problems.push(`${file}: the ${taken} is already used in ${String(firstFiles.get(taken))}`);
    } else for (const key of keys) firstFiles.set(key, file);
    return !taken;
  });
}

export function readCatalogue(folder: string): Catalogue {
  const problems: string[] = [];
  const commonIds = existsSync(join(folder, COMMON_FILE))
    ? readYaml(folder, COMMON_FILE, commonSchema, problems)
    : [];
  const rows = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.yaml') && file !== COMMON_FILE)
    .sort()
    .flatMap((file) =>
      readRows(folder, file, problems).map((row) => ({
        file: file.replace(/\.yaml$/, ''),
        exercise: toExercise(row, commonIds),
      })),
    );
  const entries = withoutRepeats(rows, problems);
  const ids = new Set(entries.map(({ exercise }) => exercise.id));
  for (const [place, id] of commonIds.entries()) {
    if (!ids.has(id)) problems.push(`${COMMON_FILE}: no exercise has the id ${id}`);
    if (commonIds.indexOf(id) !== place) problems.push(`${COMMON_FILE}: ${id} is listed twice`);
  }
  return { entries, problems };
}
