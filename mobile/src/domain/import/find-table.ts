import { sumBy } from 'es-toolkit';
import Papa from 'papaparse';

import { BACKUP_FORMAT } from '../backup/backup-schema';
import { UserError } from '../user-error';
import { layoutByHeadings, type Column, type Layout } from './layout';
import { layoutOfTranslatedStrong } from './translated-strong';

const LINES_TO_SEARCH = 30;
const CHARACTERS_TO_SEARCH = 20_000;
const DELIMITERS = [',', ';', '\t', '|'];

const NEEDED_COLUMNS: [Column, string][] = [
  ['start', 'date'],
  ['exercise', 'exercise'],
  ['weight', 'weight'],
  ['reps', 'reps'],
];

export interface Table {
  layout: Layout;
  delimiter: string;
  headings: string[];
  /** The text under the headings. */
  body: string;
  firstBodyLine: number;
}

function cellsOf(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(withoutPadding(line), { delimiter }).data[0] ?? [];
}

/** A quotation mark opens a cell only when it comes straight after the separator. */
function withoutPadding(text: string): string {
  return text.replace(/([,;]) +"/g, '$1"');
}

function missingColumns({ places }: Layout): string[] {
  return NEEDED_COLUMNS.filter(([column]) => !(column in places)).map(([, name]) => name);
}

function layoutOf(headings: string[], firstRow: string[]): Layout {
  const layout = layoutByHeadings(headings);
  const isInKnownLanguage = layout.places.exercise !== undefined;
  return isInKnownLanguage ? layout : (layoutOfTranslatedStrong(headings, firstRow) ?? layout);
}

function whyItIsNoExport(opening: string): string {
  if (opening.trim() === '') return 'The file is empty. Export it again.';
  return opening.includes(BACKUP_FORMAT)
    ? 'This is a Baseline backup. Open it with Restore a backup, in Settings.'
    : 'This is not a workout export from Strong, Hevy or FitNotes. Choose the CSV file that one of them saves.';
}

/** Finds the row of headings, which a spreadsheet may have moved under a title. */
export function findTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  const lines = text.slice(0, CHARACTERS_TO_SEARCH).split('\n', LINES_TO_SEARCH);
  let problem = whyItIsNoExport(lines.join('\n'));

  for (const [index, line] of lines.entries()) {
    const nextRow = lines.slice(index + 1).find((later) => /[^\s,;]/.test(later)) ?? '';
    for (const delimiter of DELIMITERS) {
      const headings = cellsOf(line, delimiter);
      const layout = layoutOf(headings, cellsOf(nextRow, delimiter));
      const missing = missingColumns(layout);
      if (missing.length === 1) problem = `The file has no ${missing[0]} column. Export it again.`;
      if (missing.length > 0) continue;

      const rest = text.slice(sumBy(lines.slice(0, index + 1), (above) => above.length + 1));
      const body = line.includes(`${delimiter} `) ? withoutPadding(rest) : rest;
      return { layout, delimiter, headings, body, firstBodyLine: index + 2 };
    }
  }
  throw new UserError(problem);
}
