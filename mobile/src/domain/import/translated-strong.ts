import { without } from 'es-toolkit';

import { toKeyword, WEIGHT_UNIT_KEYWORDS } from './keywords';
import type { Column, Layout } from './layout';

const WITH_COMMAS: Column[] = [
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

const WITH_SEMICOLONS: Column[] = [
  'workoutNumber',
  'start',
  'title',
  'durationSeconds',
  'exercise',
  'kind',
  'weight',
  'reps',
  'rpe',
  'distance',
  'seconds',
  'notes',
  'workoutNotes',
];

const WITH_UNIT_COLUMNS: Column[] = [
  'start',
  'title',
  'exercise',
  'kind',
  'weight',
  'weightUnit',
  'reps',
  'rpe',
  'distance',
  'distanceUnit',
  'seconds',
  'notes',
  'workoutNotes',
  'duration',
];

/** Other versions of Strong wrote fewer columns, or put RPE last. */
const ORDERS: Column[][] = [
  WITH_SEMICOLONS,
  [...without(WITH_SEMICOLONS, 'rpe'), 'rpe'],
  WITH_UNIT_COLUMNS,
  WITH_COMMAS,
  without(WITH_COMMAS, 'rpe'),
  without(WITH_COMMAS, 'notes', 'workoutNotes'),
  without(WITH_COMMAS, 'duration'),
  without(WITH_COMMAS, 'duration', 'rpe'),
];

const AMOUNT = /^-?[\d.,]*$/;
const CELL_SHAPES: Partial<Record<Column, RegExp>> = {
  workoutNumber: /^\d+$/,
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
  const rpePlace = headings.map(toKeyword).indexOf('rpe');
  function fits(column: Column, place: number): boolean {
    if (place === rpePlace) return column === 'rpe';
    return CELL_SHAPES[column]?.test(firstRow[place]?.trim() ?? '') ?? true;
  }
  const order = ORDERS.find((columns) => columns.length === headingCount && columns.every(fits));
  if (!order) return null;

  const [, unit = ''] = headings[order.indexOf('weight')]?.split('(') ?? [];
  return {
    source: 'Strong',
    places: Object.fromEntries(order.map((column, place) => [column, place])),
    weightUnit: WEIGHT_UNIT_KEYWORDS.get(toKeyword(unit)),
    metresPerDistance: order.includes('workoutNumber') ? 1 : undefined,
  };
}
