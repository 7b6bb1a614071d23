import { z } from 'zod';

import { parseTypedNumber } from '../typed-number';
import { fromKg, toKg, type WeightUnit } from '../units';
import { UserError } from '../user-error';
import type { BodyMetric } from './body-metric';

const MAX_MASS_KG = 1000;
const BODY_FAT_LIMITS_PERCENT = { min: 2, max: 70 };

/** What a metric is shown and typed in. Masses are always stored in kilograms. */
export type BodyUnit = WeightUnit | '%';

export function bodyUnitOf(metric: BodyMetric, weightUnit: WeightUnit): BodyUnit {
  return metric === 'body_fat' ? '%' : weightUnit;
}

export function toShownValue(storedValue: number, unit: BodyUnit): number {
  return unit === '%' ? storedValue : fromKg(storedValue, unit);
}

function toStoredValue(shownValue: number, unit: BodyUnit): number {
  return unit === '%' ? shownValue : toKg(shownValue, unit);
}

export function isAllowedBodyValue(metric: BodyMetric, storedValue: number): boolean {
  return metric === 'body_fat'
    ? storedValue >= BODY_FAT_LIMITS_PERCENT.min && storedValue <= BODY_FAT_LIMITS_PERCENT.max
    : storedValue > 0 && storedValue <= MAX_MASS_KG;
}

function limitsMessage(unit: BodyUnit): string {
  return unit === '%'
    ? `Enter a value from ${BODY_FAT_LIMITS_PERCENT.min} to ${BODY_FAT_LIMITS_PERCENT.max}%.`
    : `Enter a value above 0 and up to ${Math.floor(fromKg(MAX_MASS_KG, unit))} ${unit}.`;
}

export function checkBodyValue(
  metric: BodyMetric,
  storedValue: number,
  weightUnit: WeightUnit,
): void {
  if (!isAllowedBodyValue(metric, storedValue)) {
    throw new UserError(limitsMessage(bodyUnitOf(metric, weightUnit)));
  }
}

/** Turns what the user typed for an entry or a goal into the value to store. */
export function typedBodyValueSchema(
  metric: BodyMetric,
  weightUnit: WeightUnit,
): z.ZodType<number, string> {
  const unit = bodyUnitOf(metric, weightUnit);
  return z
    .string()
    .transform(parseTypedNumber)
    .pipe(z.number('Enter a number.'))
    .transform((shownValue) => toStoredValue(shownValue, unit))
    .refine((storedValue) => isAllowedBodyValue(metric, storedValue), limitsMessage(unit));
}
