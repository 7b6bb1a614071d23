import { memoize, round } from 'es-toolkit';

import { fromKg, type WeightUnit } from '../domain/units';

// Building an Intl formatter is slow on Hermes, so each one is built once.
const readingFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat(undefined, { maximumFractionDigits }),
);
const DECIMAL_SEPARATOR = readingFormat(1).format(0.5).includes(',') ? ',' : '.';

/** Left to itself, Hermes on iOS would round a half to the even digit. */
export function formatNumber(value: number, maxDecimals = 0): string {
  return readingFormat(maxDecimals).format(round(value, maxDecimals));
}

/** Hermes on iOS has no `signDisplay`. */
export function formatSigned(value: number, maxDecimals = 0): string {
  const size = formatNumber(Math.abs(value), maxDecimals);
  if (round(Math.abs(value), maxDecimals) === 0) return size;
  return value > 0 ? `+${size}` : `−${size}`;
}

/** A number as the user would type it, for filling in a field: in Latin digits, and not grouped. */
export function formatForTyping(value: number): string {
  return String(round(value, 2)).replace('.', DECIMAL_SEPARATOR);
}

export function formatWeight(weightKg: number, unit: WeightUnit, maxDecimals = 2): string {
  return `${formatNumber(fromKg(weightKg, unit), maxDecimals)} ${unit}`;
}

export function formatPercent(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 1)} ${count === 1 ? singular : plural}`;
}
