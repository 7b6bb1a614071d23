import type { Haptics } from '../../src/ports/haptics';

export interface StandInHaptics extends Haptics {
  felt: ('tap' | 'alert')[];
}

export function createStandInHaptics(): StandInHaptics {
  const felt: StandInHaptics['felt'] = [];
  return { felt, tap: () => felt.push('tap'), alert: () => felt.push('alert') };
}
