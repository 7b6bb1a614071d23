import { without } from 'es-toolkit';

import type { Column, Layout } from './layout';

const ORDER: Column[] = [
  'start',
  'title',
  'duration',
  'exercise',
  'kind',
  'weight',
  'reps',
  'distance',
  'seconds',
  'notes',
  'workoutNotes',
  'rpe',
];

/** Older versions of Strong wrote fewer columns. */
const ORDERS = [
  ORDER,
  without(ORDER, 'rpe'),
  without(ORDER, 'duration'),
  without(ORDER, 'duration', 'rpe'),
];

const AMOUNT = /^-?[\d.,]*$/;
const CELL_SHAPES: Partial<Record<Column, RegExp>> = {
  start: /^\d+\D.+\d:\d\d/,
  duration: /^\d+ ?[^\d\s.,:]/,
  exercise: /[^\d.,]{2}/,
  weight: AMOUNT,
  reps: AMOUNT,
  distance: AMOUNT,
  seconds: AMOUNT,
  rpe: AMOUNT,
};

/** Strong translates its headings and keeps their order, so its first row shows what the file is. */
export function layoutOfTranslatedStrong(headings: string[], firstRow: string[]): Layout | null {
  if (headings.some((heading) => /\d/.test(heading))) return null;

  const headingCount = headings.filter((heading) => heading.trim() !== '').length;
  const fits = (column: Column, place: number): boolean =>
    CELL_SHAPES[column]?.test(firstRow[place]?.trim() ?? '') ?? true;
  const order = ORDERS.find((columns) => columns.length === headingCount && columns.every(fits));
  if (!order) return null;
  return {
    source: 'Strong',
    places: Object.fromEntries(order.map((column, place) => [column, place])),
  };
}
