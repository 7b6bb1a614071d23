import { MS_PER_SECOND } from '../durations';
import type { DraftExercise, DraftSet, Rest } from './draft';

export const REST_STEP_SECONDS = 15;
export const REST_LIMITS_SECONDS = { min: 0, max: 600 };

function nextSetOf(exercise: DraftExercise): DraftSet | undefined {
  return exercise.sets.find((set) => !set.isDone);
}

/** The rest that a set of that exercise, just ticked, earns. */
export function restAfterSet(exercises: DraftExercise[], id: string, nowMs: number): Rest | null {
  const current = exercises.find((exercise) => exercise.id === id);
  if (!current || current.restSeconds === 0 || nextSetOf(current)?.kind === 'drop') return null;

  const round =
    current.superset === null
      ? [current]
      : exercises.filter(({ superset }) => superset === current.superset);
  const isMidRound = round.slice(round.indexOf(current) + 1).some(nextSetOf);
  if (isMidRound) return null;

  const later = exercises.slice(exercises.indexOf(current) + 1);
  const next = [...round, ...later].find(nextSetOf) ?? current;
  return {
    startedAtMs: nowMs,
    endsAtMs: nowMs + current.restSeconds * MS_PER_SECOND,
    nextUp: next.name,
  };
}

/** Null when that leaves no time. */
export function lengthenRest(rest: Rest, seconds: number, nowMs: number): Rest | null {
  const endsAtMs = rest.endsAtMs + seconds * MS_PER_SECOND;
  return endsAtMs > nowMs ? { ...rest, endsAtMs } : null;
}
