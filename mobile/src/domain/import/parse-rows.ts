import Papa, { type ParseResult, type Parser } from 'papaparse';

import { UserError } from '../user-error';
import type { Table } from './find-table';

const CHARACTERS_PER_STEP = 256 * 1024;

export interface Row {
  /** Where it starts in the file, counted from 1. */
  line: number;
  cells: string[];
}

/** Long work awaits this between its steps, with how far it has come from 0 to 1. */
export type AfterStep = (fraction: number) => Promise<void>;

function countLines(cells: string[]): number {
  return cells.join('').split('\n').length;
}

export function parseRows(table: Table, afterStep: AfterStep): Promise<Row[]> {
  const rows: Row[] = [];
  let line = table.firstBodyLine;

  async function takeChunk({ data, errors, meta }: ParseResult<string[]>): Promise<void> {
    const rowsWithStrayQuote = new Set(errors.map((error) => error.row));
    data.forEach((cells, index) => {
      const lineCount = countLines(cells);
      // Within one line a stray quote is harmless, as in 24" box. Beyond it, it swallows rows.
      if (lineCount > 1 && rowsWithStrayQuote.has(index)) {
        throw new UserError(
          `Line ${line} has a quotation mark that is never closed. Remove it, or export the file again.`,
        );
      }
      rows.push({ line, cells });
      line += lineCount;
    });
    await afterStep(meta.cursor / Math.max(1, table.body.length));
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(table.body, {
      delimiter: table.delimiter,
      newline: '\n',
      chunkSize: CHARACTERS_PER_STEP,
      chunk(result: ParseResult<string[]>, parser: Parser) {
        parser.pause();
        takeChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}
