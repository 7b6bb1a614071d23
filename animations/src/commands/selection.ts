import { readCatalogue } from '../catalogue/read-catalogue';
import type { CatalogueEntry } from '../catalogue/schema';
import { CATALOGUE_FOLDER } from '../paths';
import { loadMovements } from '../scene/load-movements';
import type { PosedEntry } from '../scene/load-movements';

interface Selection {
  /** In the catalogue's order. */
  entries: CatalogueEntry[];
  posed: PosedEntry[];
  chosen: PosedEntry[];
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function matches({ exercise, file, movementFile }: PosedEntry, filter: string): boolean {
  return (
    exercise.id === filter ||
    [file, movementFile].some((path) => path === filter || path.startsWith(`${filter}/`))
  );
}

/** A filter is a family (`chest`), a file (`chest/push-up`) or an id. No filter chooses everything. */
export async function select(filters: string[]): Promise<Selection> {
  const catalogue = readCatalogue(CATALOGUE_FOLDER);
  const { posed, problems } = await loadMovements(catalogue.entries);
  for (const problem of [...catalogue.problems, ...problems]) fail(problem);
  for (const filter of filters) {
    const isKnown = posed.some((entry) => matches(entry, filter));
    if (!isKnown) fail(`No family, file or id is called ${filter}.`);
  }
  const chosen = posed.filter(
    (entry) => filters.length === 0 || filters.some((filter) => matches(entry, filter)),
  );
  return { entries: catalogue.entries, posed, chosen };
}

export function reportProblems(id: string, problems: string[]): void {
  fail([id, ...problems].join('\n  '));
}
