import type { WeightUnit } from '../units';

export const METRES_PER_KILOMETRE = 1000;

/** Whoever lifts in pounds runs in miles. */
export const LONG_DISTANCE_UNITS: Record<WeightUnit, { symbol: string; metres: number }> = {
  kg: { symbol: 'km', metres: METRES_PER_KILOMETRE },
  lb: { symbol: 'mi', metres: 1609.344 },
};
