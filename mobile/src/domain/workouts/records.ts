import type { LocalDate } from '../calendar';
import { estimateOneRepMaxKg, liftedKg, type Lift } from './lifting';
import { isWarmUp, type LoggedExercise, type LoggedSet } from './workout';

export const RECORD_KINDS = [
  'oneRepMaxKg',
  'heaviestKg',
  'setVolumeKg',
  'mostReps',
  'longestSeconds',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** The best of each kind in a set, a workout or a history. Null where that kind does not apply. */
export type Bests = Record<RecordKind, number | null>;

export const NO_BESTS: Bests = {
  oneRepMaxKg: null,
  heaviestKg: null,
  setVolumeKg: null,
  mostReps: null,
  longestSeconds: null,
};

/** One exercise's bests in one workout. */
export interface WorkoutBests extends Bests {
  workoutId: string;
  date: LocalDate;
}

export interface Improvement {
  kind: RecordKind;
  value: number;
  previousValue: number;
}

export interface PersonalRecord {
  kind: RecordKind;
  value: number;
  /** Null for the first of its kind, which beat nothing. */
  previousValue: number | null;
  workoutId: string;
  date: LocalDate;
}

/** A share of the value. 225 lb shows as 102.06 kg, and typing that is no heavier. */
const TOLERANCE = 0.001;

function beats(value: number, best: number): boolean {
  return value > best * (1 + TOLERANCE);
}

function higher(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.max(first, second);
}

export function bestsOfSet(set: LoggedSet, lift: Lift, bodyWeightKg: number | null): Bests {
  if (isWarmUp(set) || lift.logging === 'distance') return NO_BESTS;
  if (lift.logging === 'time') return { ...NO_BESTS, longestSeconds: set.seconds };
  if (!set.reps) return NO_BESTS;

  const mostReps = lift.logging === 'body_weight' ? set.reps : null;
  // With nothing added, a heavier morning on the scales would read as a heavier lift.
  if (lift.logging === 'body_weight' && !set.weightKg) return { ...NO_BESTS, mostReps };

  const weightKg = liftedKg(set, lift, bodyWeightKg);
  return {
    oneRepMaxKg: estimateOneRepMaxKg(weightKg, set.reps),
    heaviestKg: weightKg,
    setVolumeKg: weightKg * set.reps,
    mostReps,
    longestSeconds: null,
  };
}

export function mergeBests(first: Bests, second: Bests): Bests {
  return {
    oneRepMaxKg: higher(first.oneRepMaxKg, second.oneRepMaxKg),
    heaviestKg: higher(first.heaviestKg, second.heaviestKg),
    setVolumeKg: higher(first.setVolumeKg, second.setVolumeKg),
    mostReps: higher(first.mostReps, second.mostReps),
    longestSeconds: higher(first.longestSeconds, second.longestSeconds),
  };
}

export function bestsOfExercise(exercise: LoggedExercise, bodyWeightKg: number | null): Bests {
  return exercise.sets
    .map((set) => bestsOfSet(set, exercise, bodyWeightKg))
    .reduce(mergeBests, NO_BESTS);
}

/** A tie is no record, and neither is a value with nothing before it. */
export function improvementsOn(earlier: Bests, bests: Bests): Improvement[] {
  return RECORD_KINDS.flatMap((kind) => {
    const value = bests[kind];
    const previousValue = earlier[kind];
    const isRecord = value !== null && previousValue !== null && beats(value, previousValue);
    return isRecord ? [{ kind, value, previousValue }] : [];
  });
}

/** Takes an exercise's workouts oldest first, and gives every record that they set, newest first. */
export function recordHistory(workouts: WorkoutBests[]): PersonalRecord[] {
  const records: PersonalRecord[] = [];
  const standing = { ...NO_BESTS };
  for (const workout of workouts) {
    for (const kind of RECORD_KINDS) {
      const value = workout[kind];
      const previousValue = standing[kind];
      if (value !== null && (previousValue === null || beats(value, previousValue))) {
        records.push({
          kind,
          value,
          previousValue,
          workoutId: workout.workoutId,
          date: workout.date,
        });
        standing[kind] = value;
      }
    }
  }
  return records.reverse();
}
