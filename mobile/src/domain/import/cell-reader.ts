import { memoize, once, uniq } from 'es-toolkit';

import { dateOrderOf, parseWallTime, type WallTime } from './dates';
import type { Table } from './find-table';
import { ROW_KIND_KEYWORDS, toKeyword, type RowKind } from './keywords';
import type { Column, Layout } from './layout';
import { decimalMarksIn, parseNumber, type DecimalMark } from './numbers';
import type { Row } from './parse-rows';
import { parseDuration, withHours } from './times';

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
  /** Undefined for a label that is not known. */
  kind(row: Row): RowKind | undefined;
  exerciseName(row: Row): string;
}

function parseKind(text: string): RowKind | undefined {
  const isNumbered = SET_NUMBER.test(text.normalize('NFKC'));
  return isNumbered ? 'working' : ROW_KIND_KEYWORDS.get(toKeyword(text));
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

  function weightText(row: Row): string {
    const other = text(row, 'otherWeight');
    return text(row, 'weight') || (other && `${other} ${layout.otherWeightUnit}`);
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
  const durationOf = memoize((cell: string) => {
    if (!cell) return null;
    return parseDuration(layout.source === 'FitNotes 2' ? withHours(cell) : cell);
  });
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
      const { amount, unit = text(row, 'weightUnit') } = weightOf(weightText(row));
      return { amount, unit };
    },
    duration: (row, column) => durationOf(text(row, column)),
    wallTime: (row, column) => parseWallTime(text(row, column), findDateOrder),
    kind: (row) => kindOf(text(row, 'kind')),
    exerciseName: (row) => nameOf(text(row, 'exercise')),
  };
}
