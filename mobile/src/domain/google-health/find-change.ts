import { union } from 'es-toolkit';

import type { DateRange } from '../calendar';
import type { DatedValue } from '../daily-series';
import type { DataPoint } from './data-points';

interface Change {
  /** From the first date that differs. */
  range: DateRange;
  values: DatedValue[];
}

/**
 * Holds what Google gave for a range against what is stored for it. A date that Google no longer
 * lists is removed, but an empty reply or an unusable number removes nothing.
 */
export function findChange(
  range: DateRange,
  stored: DatedValue[],
  points: DataPoint[],
): Change | null {
  const inRange = points.filter(({ date }) => date >= range.from && date <= range.to);
  if (inRange.length === 0) return null;

  const before = new Map(stored.map(({ date, value }) => [date, value]));
  const after = new Map(inRange.map(({ date, value }) => [date, value ?? before.get(date)]));
  const dates = union([...before.keys()], [...after.keys()]).sort();
  const from = dates.find((date) => before.get(date) !== after.get(date));
  if (!from) return null;

  const values = [...after].flatMap(([date, value]) =>
    date >= from && value !== undefined ? [{ date, value }] : [],
  );
  return { range: { from, to: range.to }, values };
}
