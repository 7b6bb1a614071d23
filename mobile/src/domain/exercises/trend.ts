import type { LocalDate } from '../calendar';
import type { DatedValue } from '../daily-series';
import type { RecordKind, WorkoutBests } from '../workouts/records';

const KINDS_BY_PREFERENCE: RecordKind[] = [
  'oneRepMaxKg',
  'mostReps',
  'heaviestKg',
  'longestSeconds',
];

export interface ExerciseTrend {
  kind: RecordKind;
  /** Each day's best, oldest first. */
  points: DatedValue[];
}

function dailyBests(workouts: WorkoutBests[], kind: RecordKind): DatedValue[] {
  const bests = new Map<LocalDate, number>();
  for (const { date, [kind]: value } of workouts) {
    if (value !== null) bests.set(date, Math.max(value, bests.get(date) ?? 0));
  }
  return Array.from(bests, ([date, value]) => ({ date, value }));
}

/**
 * What to chart: the estimated 1RM, unless most workouts have none, as with push-ups, planks or
 * sets of 15. Takes the workouts oldest first.
 */
export function trendOf(workouts: WorkoutBests[]): ExerciseTrend | null {
  const isUsuallyKnown = (kind: RecordKind): boolean => {
    const knownCount = workouts.filter((workout) => workout[kind] !== null).length;
    return knownCount > 0 && knownCount >= workouts.length / 2;
  };
  const kind = KINDS_BY_PREFERENCE.find(isUsuallyKnown);
  return kind ? { kind, points: dailyBests(workouts, kind) } : null;
}
