import type { RecoveryBand } from '../scores/daily-score';

const TYPICAL_FROM = 40;
const HIGH_FROM = 60;

export function recoveryBand(value: number): RecoveryBand {
  if (value >= HIGH_FROM) return 'high';
  return value >= TYPICAL_FROM ? 'typical' : 'low';
}
