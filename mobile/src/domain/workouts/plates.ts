import { round, sum } from 'es-toolkit';

import type { Equipment } from '../exercises/exercise';
import type { WeightUnit } from '../units';

/** Like every weight here, the bars are in the gym's own unit. */
export const BARS = { kg: [10, 15, 20, 25], lb: [25, 35, 45, 55] };

export type BarWeight = Record<WeightUnit, number>;

/** For the equipment that is loaded with plates. */
export const USUAL_BARS: Partial<Record<Equipment, BarWeight>> = {
  barbell: { kg: 20, lb: 45 },
  ez_bar: { kg: 10, lb: 25 },
  trap_bar: { kg: 25, lb: 55 },
  smith_machine: { kg: 10, lb: 25 },
};

const PLATES = { kg: [25, 20, 15, 10, 5, 2.5, 1.25], lb: [45, 35, 25, 10, 5, 2.5] };

export interface BarLoad {
  platesPerSide: number[];
  /** Differs from the target when plates cannot make that. */
  total: number;
}

export function loadBar(target: number, bar: number, unit: WeightUnit): BarLoad {
  // Pounds that were stored as kilograms can come back a hair short.
  const perSide = round((target - bar) / 2, 3);
  const platesPerSide: number[] = [];
  for (const plate of PLATES[unit]) {
    while (sum(platesPerSide) + plate <= perSide) platesPerSide.push(plate);
  }
  return { platesPerSide, total: bar + 2 * sum(platesPerSide) };
}
