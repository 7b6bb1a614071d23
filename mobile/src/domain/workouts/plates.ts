import { round, sum } from 'es-toolkit';

import type { Equipment } from '../exercises/exercise';
import type { WeightUnit } from '../units';

export const PLATE_LOADED_EQUIPMENT: Equipment[] = [
  'barbell',
  'ez_bar',
  'trap_bar',
  'smith_machine',
];

/** The usual bar comes first. Like every weight here, they are in the gym's own unit. */
export const BARS = { kg: [20, 15, 10, 25], lb: [45, 35, 25, 55] } as const;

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
