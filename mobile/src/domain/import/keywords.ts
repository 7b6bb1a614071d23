import type { WeightUnit } from '../units';
import { LONG_DISTANCE_UNITS } from '../workouts/distance';
import type { SetKind } from '../workouts/workout';

/** "Set Order", "set_order" and "SET ORDER " are one keyword. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

/** Turns each meaning and its space-separated keywords into a look-up by keyword. */
export function byKeyword<Meaning>(meanings: [Meaning, string][]): Map<string, Meaning> {
  return new Map(
    meanings.flatMap(([meaning, keywords]) =>
      keywords.split(' ').map((keyword) => [keyword, meaning] as const),
    ),
  );
}

export const WEIGHT_UNIT_KEYWORDS = byKeyword<WeightUnit>([
  ['kg', 'kg kgs'],
  ['lb', 'lb lbs'],
]);

export const METRES_BY_KEYWORD = byKeyword([
  [1, 'm meters metres'],
  [LONG_DISTANCE_UNITS.kg.metres, 'km kilometers kilometres'],
  [LONG_DISTANCE_UNITS.lb.metres, 'mi mile miles'],
  [0.3048, 'ft feet'],
  [0.9144, 'yd yds yards'],
]);

/** Strong writes an exercise's note and its rest time as rows among the sets. */
export type RowKind = SetKind | 'note' | 'rest';

export const ROW_KIND_KEYWORDS = byKeyword<RowKind>([
  ['working', 'normal'],
  ['warmup', 'w warmup'],
  ['drop', 'd dropset'],
  ['failure', 'f failure'],
  ['note', 'note'],
  ['rest', 'resttimer'],
]);
