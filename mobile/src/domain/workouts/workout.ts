import type { LocalDate } from '../calendar';
import { MS_PER_MINUTE } from '../durations';
import type { Equipment, LoggingKind } from '../exercises/exercise';
import type { Zone } from '../zoned-time';

export const SET_KINDS = ['warmup', 'working', 'drop', 'failure'] as const;
export type SetKind = (typeof SET_KINDS)[number];

export const DEFAULT_REST_SECONDS = 90;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2000;

export interface SetValues {
  /** The total lifted, or what was added to the body's weight, or the assistance. Never negative. */
  weightKg: number | null;
  reps: number | null;
  seconds: number | null;
  distanceM: number | null;
  rpe: number | null;
}

export const NO_VALUES: SetValues = {
  weightKg: null,
  reps: null,
  seconds: null,
  distanceM: null,
  rpe: null,
};

export interface LoggedSet extends SetValues {
  kind: SetKind;
}

export interface LoggedExercise {
  exerciseId: string;
  /** Copied from the exercise, like `bodyWeightShare`, so that changing it rewrites no history. */
  logging: LoggingKind;
  bodyWeightShare: number;
  notes: string;
  restSeconds: number;
  /** A workout's exercises that have the same number are one superset. */
  superset: number | null;
  sets: LoggedSet[];
}

export interface NamedExercise extends LoggedExercise {
  name: string;
  equipment: Equipment;
}

/** A finished workout. It holds only the sets that were done. */
export interface Workout {
  id: string;
  title: string;
  notes: string;
  startedAtMs: number;
  endedAtMs: number;
  /** The date on which it began, in its own zone. */
  date: LocalDate;
  zone: Zone;
  /** Null where none was known for that day. */
  bodyWeightKg: number | null;
  templateId: string | null;
  planId: string | null;
  /** Null for a workout logged here. An imported one is not written to the health store or shared. */
  importId: string | null;
  /** Starts at 1 and rises with each edit. */
  version: number;
  /** Null until the health store has this version. */
  healthStoreId: string | null;
  exercises: LoggedExercise[];
}

/** Warm-ups count for Strain, and not for volume, records or weekly sets. */
export function isWarmUp(set: LoggedSet): boolean {
  return set.kind === 'warmup';
}

export function withoutWarmUps<Set extends LoggedSet>(sets: Set[]): Set[] {
  return sets.filter((set) => !isWarmUp(set));
}

/** Null for an imported workout whose file gave no duration. */
export function durationMinOf({ startedAtMs, endedAtMs }: Workout): number | null {
  if (endedAtMs === startedAtMs) return null;
  return Math.max(1, Math.round((endedAtMs - startedAtMs) / MS_PER_MINUTE));
}
