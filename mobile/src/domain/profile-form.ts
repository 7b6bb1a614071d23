import { z } from 'zod';

import { MAX_HEART_RATE_LIMITS_BPM, settingsSchema, type Settings } from './settings';
import { parseTypedNumber } from './typed-number';

const AGE_LIMITS_YEARS = { min: 10, max: 110 };

/** The settings that scores depend on, and the unit. */
export type Profile = Omit<Settings, 'disclaimerAcceptedAtMs'>;

export interface TypedProfile extends Pick<Profile, 'unit' | 'sleepNeedMin'> {
  birthYear: string;
  maxHeartRateBpm: string;
}

function typedWholeNumber(min: number, max: number, message: string): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseTypedNumber)
    .pipe(z.int(message).min(min, message).max(max, message));
}

export function profileFormSchema(thisYear: number): z.ZodType<Profile, TypedProfile> {
  const earliestYear = thisYear - AGE_LIMITS_YEARS.max;
  const latestYear = thisYear - AGE_LIMITS_YEARS.min;
  const { min, max } = MAX_HEART_RATE_LIMITS_BPM;
  const heartRate = typedWholeNumber(
    min,
    max,
    `Enter a whole number from ${min} to ${max}, or leave it empty.`,
  );
  return settingsSchema.pick({ unit: true, sleepNeedMin: true }).extend({
    birthYear: typedWholeNumber(
      earliestYear,
      latestYear,
      `Enter a year from ${earliestYear} to ${latestYear}.`,
    ),
    maxHeartRateBpm: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(heartRate.nullable()),
  });
}

export function toTypedProfile({
  unit,
  sleepNeedMin,
  birthYear,
  maxHeartRateBpm,
}: Profile): TypedProfile {
  return {
    unit,
    sleepNeedMin,
    birthYear: String(birthYear ?? ''),
    maxHeartRateBpm: String(maxHeartRateBpm ?? ''),
  };
}
