import type { BodyMetric } from '../../domain/body/body-metric';
import { toShownValue, type BodyUnit } from '../../domain/body/body-value';
import { formatNumber, formatSigned } from '../../ui/format-number';

export const METRIC_TITLES: Record<BodyMetric, string> = {
  weight: 'Weight',
  body_fat: 'Body fat',
  lean_mass: 'Lean mass',
};

/** The title as it stands inside a sentence. */
export function metricName(metric: BodyMetric): string {
  return METRIC_TITLES[metric].toLowerCase();
}

function withUnit(figure: string, unit: BodyUnit): string {
  return unit === '%' ? `${figure}%` : `${figure} ${unit}`;
}

export function formatShownValue(shownValue: number, unit: BodyUnit): string {
  return withUnit(formatNumber(shownValue, 1), unit);
}

export function formatBodyValue(storedValue: number, unit: BodyUnit): string {
  return formatShownValue(toShownValue(storedValue, unit), unit);
}

export function formatBodyChange(storedChange: number, unit: BodyUnit): string {
  return withUnit(formatSigned(toShownValue(storedChange, unit), 2), unit);
}
