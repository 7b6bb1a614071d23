import type { CellReader } from './cell-reader';
import type { RowKind } from './keywords';
import type { Column } from './layout';
import type { Row } from './parse-rows';
import { quote, RowProblem } from './row-problem';

const COLUMNS_ONLY_SETS_FILL: Column[] = ['weight', 'reps', 'distance'];

/** Strong translates "Rest Timer" and "Note", but labels its sets with a number or one letter. */
function isTranslatedRestOrNote(read: CellReader, row: Row): boolean {
  return (
    read.layout.source === 'Strong' &&
    read.text(row, 'kind').length > 1 &&
    COLUMNS_ONLY_SETS_FILL.every((column) => !read.number(row, column))
  );
}

export function readRowKind(read: CellReader, row: Row): RowKind {
  const kind = read.kind(row);
  if (kind) return kind;
  if (isTranslatedRestOrNote(read, row)) return read.number(row, 'seconds') ? 'rest' : 'note';
  throw new RowProblem(`${quote(read.text(row, 'kind'))} is not a known kind of set.`);
}
