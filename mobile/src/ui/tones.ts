import type { ColorRole } from './tokens';

export const TONES = {
  neutral: { fill: 'field', ink: 'text' },
  positive: { fill: 'positiveTint', ink: 'positive' },
  warning: { fill: 'warningTint', ink: 'warning' },
  negative: { fill: 'negativeTint', ink: 'negative' },
} satisfies Record<string, { fill: ColorRole; ink: ColorRole }>;

export type Tone = keyof typeof TONES;
