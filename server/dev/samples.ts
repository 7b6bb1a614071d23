import type { SharedItem, SharedSet } from '@baseline/contract/shared-items';

const DATE = '2027-01-04';
const EXERCISE_NAMES = ['Squat', 'Bench Press', 'Row', 'Overhead Press', 'Curl'];
const SET: SharedSet = {
  kind: 'working',
  weightKg: 82.5,
  reps: 5,
  seconds: null,
  distanceM: null,
  rpe: 8,
};

/** A workout of the usual size: five exercises of three sets. */
export function sampleSession(coachId: string, key: string): SharedItem {
  const payload = {
    date: DATE,
    startedAt: `${DATE}T17:00:00.000Z`,
    endedAt: `${DATE}T18:05:00.000Z`,
    title: 'Full body',
    exercises: EXERCISE_NAMES.map((name) => ({
      name,
      logging: 'weight_reps' as const,
      sets: [SET, SET, SET],
    })),
  };
  return { coachId, kind: 'session', key, version: 1, payload };
}

export function sampleSummary(coachId: string): SharedItem {
  const payload = { date: DATE, sleep: 84, recovery: null, strain: 41 };
  return { coachId, kind: 'summary', key: DATE, version: 1, payload };
}
