import { readCatalogue } from '../catalogue/read-catalogue';
import type { CatalogueEntry } from '../catalogue/schema';
import { CATALOGUE_FOLDER } from '../paths';
import { loadMovements } from '../scene/load-movements';
import type { PosedEntry } from '../scene/load-movements';

export interface Selection {
  entries: CatalogueEntry[];
  posed: PosedEntry[];
  chosen: PosedEntry[];
  /** Ids that match the filters and have no pose. */
  unposedIds: string[];
}

export function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function matches(entry: CatalogueEntry & { movementFile?: string }, filter: string): boolean {
  const files = [entry.file, entry.movementFile ?? entry.file];
  return (
    entry.exercise.id === filter ||
    files.some((file) => file === filter || file.startsWith(`${filter}/`))
  );
}

/** A filter is a family (`chest`), a file (`chest/push-up`) or an id. No filter chooses everything. */
export async function select(filters: string[]): Promise<Selection> {
  const { entries, problems } = readCatalogue(CATALOGUE_FOLDER);
  const { posed, problems: poseProblems } = await loadMovements(entries);
  const unmatched = filters.filter(
    (filter) => ![...entries, ...posed].some((entry) => matches(entry, filter)),
  );
  [
    ...problems,
    ...poseProblems,
    ...unmatched.map((filter) => `No family, file or id is called ${filter}.`),
  ].forEach(fail);

  const isChosen = (entry: CatalogueEntry): boolean =>
    filters.length === 0 || filters.some((filter) => matches(entry, filter));
  const posedIds = new Set(posed.map(({ exercise }) => exercise.id));
  const unposedIds = entries
    .filter(isChosen)
    .map(({ exercise }) => exercise.id)
    .filter((id) => !posedIds.has(id));
  return { entries, posed, chosen: posed.filter(isChosen), unposedIds };
}

export function reportProblems(id: string, problems: string[]): void {
  fail([id, ...problems].join('\n  '));
}
