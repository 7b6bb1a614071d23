import { MINUTES_PER_HOUR } from '../durations';
import type { Exercise } from '../exercises/exercise';
import type { DraftExercise, DraftSet } from './draft';
import type { OutlineExercise, PlannedSet } from './outline';
import { DEFAULT_REST_SECONDS, NO_VALUES, type LoggedExercise } from './workout';

const AFTERNOON_STARTS_MIN = 12 * MINUTES_PER_HOUR;
const EVENING_STARTS_MIN = 17 * MINUTES_PER_HOUR;

export function defaultTitleAt(minuteOfDay: number): string {
  if (minuteOfDay < AFTERNOON_STARTS_MIN) return 'Morning workout';
  return minuteOfDay < EVENING_STARTS_MIN ? 'Afternoon workout' : 'Evening workout';
}

export function newDraftSet(
  id: string,
  { kind = 'working', ...planned }: PlannedSet = {},
): DraftSet {
  return {
    id,
    kind,
    ...NO_VALUES,
    isDone: false,
    planned: { ...NO_VALUES, ...planned },
    invalidTexts: {},
  };
}

export function newDraftExercise(
  exercise: Exercise,
  outline: OutlineExercise,
  lastTime: LoggedExercise | undefined,
  newId: () => string,
): DraftExercise {
  const sets = outline.sets ?? lastTime?.sets.map(({ kind }) => ({ kind })) ?? [{}];
  return {
    id: newId(),
    exerciseId: exercise.id,
    name: exercise.name,
    equipment: exercise.equipment,
    logging: exercise.logging,
    bodyWeightShare: exercise.bodyWeightShare,
    notes: outline.notes ?? '',
    restSeconds: outline.restSeconds ?? lastTime?.restSeconds ?? DEFAULT_REST_SECONDS,
    superset: outline.superset ?? null,
    sets: sets.map((planned) => newDraftSet(newId(), planned)),
  };
}
