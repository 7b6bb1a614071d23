import { z } from 'zod';

import { MINUTES_PER_HOUR } from './durations';
import { WEIGHT_UNITS } from './units';

export const SLEEP_NEED_LIMITS_MIN = { min: 5 * MINUTES_PER_HOUR, max: 11 * MINUTES_PER_HOUR };
export const MAX_HEART_RATE_LIMITS_BPM = { min: 100, max: 230 };

export const settingsSchema = z.object({
  unit: z.enum(WEIGHT_UNITS),
  sleepNeedMin: z.int().min(SLEEP_NEED_LIMITS_MIN.min).max(SLEEP_NEED_LIMITS_MIN.max),
  birthYear: z.int().min(1900).max(2100).nullable(),
  /** Null means that it is estimated from the age. */
  maxHeartRateBpm: z
    .int()
    .min(MAX_HEART_RATE_LIMITS_BPM.min)
    .max(MAX_HEART_RATE_LIMITS_BPM.max)
    .nullable(),
  /** Null until onboarding is finished. */
  disclaimerAcceptedAtMs: z.number().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  unit: 'kg',
  sleepNeedMin: 8 * MINUTES_PER_HOUR,
  birthYear: null,
  maxHeartRateBpm: null,
  disclaimerAcceptedAtMs: null,
};
