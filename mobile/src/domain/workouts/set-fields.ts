import { z } from 'zod';

import { MINUTES_PER_DAY, SECONDS_PER_MINUTE } from '../durations';
import type { Equipment, Exercise } from '../exercises/exercise';
import { parseTypedNumber } from '../typed-number';
import { fromKg, toKg, type WeightUnit } from '../units';
import { LONG_DISTANCE_UNITS } from './distance';
import type { SetValues } from './workout';

/** A column of the set table. */
export interface SetField {
  key: keyof SetValues;
  name: string;
  heading: string;
  /** What a typed 1 is stored as: a pound in kilograms, or a minute in seconds. */
  scale: number;
  isRequired: boolean;
  /** Checks the stored value. */
  schema: z.ZodType<number>;
  rule: string;
}

const MAX_WEIGHT_KG = 1000;
const MAX_REPS = 100;
const MAX_SECONDS = MINUTES_PER_DAY * SECONDS_PER_MINUTE;
const MAX_DISTANCE_M = 500_000;

const weightKgSchema = z.number().min(0).max(MAX_WEIGHT_KG);
const secondsSchema = z.number().min(1).max(MAX_SECONDS);
const distanceMSchema = z.number().min(1).max(MAX_DISTANCE_M);

/** With these there is often no weight to name. */
const UNWEIGHTED_EQUIPMENT: Equipment[] = ['band', 'body_weight', 'cardio_machine', 'other'];

const REPS: SetField = {
  key: 'reps',
  name: 'reps',
  heading: 'Reps',
  scale: 1,
  isRequired: true,
  schema: z.int().min(1).max(MAX_REPS),
  rule: `Enter whole reps from 1 to ${MAX_REPS}.`,
};

const RPE: SetField = {
  key: 'rpe',
  name: 'RPE',
  heading: 'RPE',
  scale: 1,
  isRequired: false,
  schema: z.number().min(6).max(10).multipleOf(0.5),
  rule: 'Enter an RPE from 6 to 10, in steps of 0.5.',
};

export function weightField(unit: WeightUnit, sign: '' | '+' | '−' = ''): SetField {
  return {
    key: 'weightKg',
    name: sign === '−' ? 'assistance' : 'weight',
    heading: sign + unit,
    scale: toKg(1, unit),
    isRequired: false,
    schema: weightKgSchema,
    rule: `Enter a weight from 0 to ${Math.floor(fromKg(MAX_WEIGHT_KG, unit))} ${unit}.`,
  };
}

function timeField(name: string, heading: string, scale: number): SetField {
  const rule = `Enter the ${name}, up to ${MAX_SECONDS / scale}.`;
  return { key: 'seconds', name, heading, scale, isRequired: false, schema: secondsSchema, rule };
}

function distanceField(heading: string, scale: number): SetField {
  const rule = `Enter a distance, up to ${Math.floor(MAX_DISTANCE_M / scale)} ${heading}.`;
  return {
    key: 'distanceM',
    name: 'distance',
    heading,
    scale,
    isRequired: true,
    schema: distanceMSchema,
    rule,
  };
}

const SECONDS = timeField('seconds', 'Sec', 1);
const MINUTES = timeField('minutes', 'Min', SECONDS_PER_MINUTE);
const METRES = distanceField('m', 1);

function required(field: SetField): SetField {
  return { ...field, isRequired: true };
}

export function fieldsFor(
  { logging, equipment }: Pick<Exercise, 'logging' | 'equipment'>,
  unit: WeightUnit,
): SetField[] {
  const isWeighted = !UNWEIGHTED_EQUIPMENT.includes(equipment);
  const { symbol, metres } = LONG_DISTANCE_UNITS[unit];
  switch (logging) {
    case 'weight_reps':
      return [{ ...weightField(unit), isRequired: isWeighted }, REPS, RPE];
    case 'body_weight':
      return [weightField(unit, '+'), REPS, RPE];
    case 'assisted':
      return [weightField(unit, '−'), REPS, RPE];
    case 'time':
      return equipment === 'cardio_machine'
        ? [required(MINUTES), RPE]
        : [weightField(unit), required(SECONDS), RPE];
    case 'distance':
      return isWeighted
        ? [weightField(unit), METRES, RPE]
        : [distanceField(symbol, metres), MINUTES, RPE];
  }
}

/** The values that the exercise's sets have a field for, which are the same in either unit. */
export function valueKeysFor(
  exercise: Pick<Exercise, 'logging' | 'equipment'>,
): (keyof SetValues)[] {
  return fieldsFor(exercise, 'kg').map((field) => field.key);
}

/** The value to store, or null if the text is empty or breaks the field's rule. */
export function parseField(field: SetField, text: string): number | null {
  const typed = parseTypedNumber(text);
  return typed === null ? null : (field.schema.safeParse(typed * field.scale).data ?? null);
}
