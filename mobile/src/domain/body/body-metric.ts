import type { LocalDate } from '../calendar';

export const BODY_METRICS = ['weight', 'body_fat', 'lean_mass'] as const;
export type BodyMetric = (typeof BODY_METRICS)[number];

/** What the user typed in for a day. A metric has at most one entry a day. */
export interface BodyEntry {
  metric: BodyMetric;
  date: LocalDate;
  /** Kilograms, or percent for body fat. */
  value: number;
}

export interface BodyGoal {
  metric: BodyMetric;
  /** Kilograms, or percent for body fat. */
  target: number;
  createdAtMs: number;
}
