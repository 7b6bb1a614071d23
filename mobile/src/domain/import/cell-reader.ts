import { memoize, once, uniq } from 'es-toolkit';

import { dateOrderOf, parseWallTime, type WallTime } from './dates';
import type { Table } from './find-table';
import { ROW_KIND_KEYWORDS, toKeyword, type RowKind } from './keywords';
import type { Column, Layout } from './layout';
import { decimalMarksIn, parseNumber, type DecimalMark } from './numbers';
import type { Row } from './parse-rows';
import { quote, RowProblem } from './row-problem';
import { parseDuration } from './times';

const COLUMNS_WITH_DECIMALS: Column[] = ['weight', 'distance', 'seconds', 'rpe'];
const AMOUNT_THEN_UNIT = /^(.*\d)\s?(kgs?|lbs?)$/i;
const SET_NUMBER = /^[\d.,]*$/;

/** Reads one file's cells. A column that the file lacks reads as an empty cell. */
export interface CellReader {
  layout: Layout;
  text(row: Row, column: Column): string;
  number(row: Row, column: Column): number | null;
  /** The unit is the one typed beside the number or in the row's unit column, if any. */
  weight(row: Row): { amount: number; unit: string };
  duration(row: Row, column: Column): number | null;
  wallTime(row: Row, column: Column): WallTime;
  kind(row: Row): RowKind;
  exerciseName(row: Row): string;
}

function parseKind(text: string): RowKind {
  const isNumbered = SET_NUMBER.test(text.normalize('NFKC'));
  const kind = isNumbered ? 'working' : ROW_KIND_KEYWORDS.get(toKeyword(text));
  if (!kind) throw new RowProblem(`${quote(text)} is not a known kind of set.`);
  return kind;
}

function tidyName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function createCellReader({ layout, delimiter }: Table, rows: Row[]): CellReader {
  function text(row: Row, column: Column): string {
    const place = layout.places[column];
    return place === undefined ? '' : (row.cells[place]?.trim() ?? '');
  }

  const textsIn = (column: Column): string[] => uniq(rows.map((row) => text(row, column)));
  const findDateOrder = once(() => dateOrderOf(textsIn('start')));
  const findDecimalMark = once((): DecimalMark | null => {
    const numbers = COLUMNS_WITH_DECIMALS.flatMap(textsIn);
    // Where commas only separate cells, as in the apps' own files, a point is a decimal mark.
    const usualMark = delimiter === ',' && !numbers.join('').includes(',') ? '.' : null;
    const [mark = usualMark, otherMark] = decimalMarksIn(numbers);
    return otherMark ? null : mark;
  });

  // A log repeats the same few hundred values, so each is worked out once.
  const numberOf = memoize((cell: string) => (cell ? parseNumber(cell, findDecimalMark) : null));
  const durationOf = memoize((cell: string) => (cell ? parseDuration(cell) : null));
  const weightOf = memoize((cell: string) => {
    const [, amount = cell, unit] = AMOUNT_THEN_UNIT.exec(cell) ?? [];
    return { amount: numberOf(amount) ?? 0, unit };
  });
  const kindOf = memoize(parseKind);
  const nameOf = memoize(tidyName);
  return {
    layout,
    text,
    number: (row, column) => numberOf(text(row, column)),
    weight(row) {
      const { amount, unit = text(row, 'weightUnit') } = weightOf(text(row, 'weight'));
      return { amount, unit };
    },
    duration: (row, column) => durationOf(text(row, column)),
    wallTime: (row, column) => parseWallTime(text(row, column), findDateOrder),
    kind: (row) => kindOf(text(row, 'kind')),
    exerciseName: (row) => nameOf(text(row, 'exercise')),
  };
}
