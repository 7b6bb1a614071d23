import { z } from 'zod';

import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../durations';
import { parseTypedNumber } from '../typed-number';
import { UserError } from '../user-error';
import { instantMsAt, minuteOfDayAt } from '../zoned-time';
import type { DraftExercise } from './draft';
import { exercisesToKeep } from './finish';
import { newDraftSet } from './new-draft';
import { durationMinOf, type NamedExercise, type Workout } from './workout';

const detailsSchema = z.object({
  title: z.string().trim().min(1, 'Give the workout a name.'),
  notes: z.string(),
  date: z.iso.date(),
  startMinuteOfDay: z.number(),
  durationMin: z.string().transform(parseTypedNumber),
});

export type TypedWorkoutDetails = z.input<typeof detailsSchema>;
export type WorkoutDetails = z.output<typeof detailsSchema>;

/** An imported workout may have no duration or an overlong one, and can keep it. */
export function detailsSchemaFor(workout: Workout): typeof detailsSchema {
  const isAllowed = ({ durationMin }: WorkoutDetails): boolean =>
    durationMin === durationMinOf(workout) ||
    (durationMin !== null && durationMin >= 1 && durationMin <= MINUTES_PER_DAY);
  return detailsSchema.refine(isAllowed, {
    path: ['durationMin'],
    error: `Enter a duration from 1 to ${MINUTES_PER_DAY} minutes.`,
  });
}

/** A finished workout as the user has corrected it. */
export interface Revision extends WorkoutDetails {
  exercises: DraftExercise[];
}

export function startMinuteOf({ startedAtMs, zone }: Workout): number {
  return Math.floor(minuteOfDayAt(startedAtMs, zone));
}

export function reopenExercise(exercise: NamedExercise, newId: () => string): DraftExercise {
  const sets = exercise.sets.map((set) => ({ ...newDraftSet(newId()), ...set, isDone: true }));
  return { ...exercise, id: newId(), sets };
}

/** The form shows whole minutes, so a time that was left alone keeps its seconds. */
function revisedTimes(
  workout: Workout,
  { date, startMinuteOfDay, durationMin }: WorkoutDetails,
): Pick<Workout, 'startedAtMs' | 'endedAtMs'> {
  const isStartKept = date === workout.date && startMinuteOfDay === startMinuteOf(workout);
  const isDurationKept = durationMin === null || durationMin === durationMinOf(workout);
  const startedAtMs = isStartKept
    ? workout.startedAtMs
    : instantMsAt(date, startMinuteOfDay, workout.zone);
  const durationMs = isDurationKept
    ? workout.endedAtMs - workout.startedAtMs
    : Math.round(durationMin * MS_PER_MINUTE);
  return { startedAtMs, endedAtMs: startedAtMs + durationMs };
}

export function toRevised(workout: Workout, revision: Revision, nowMs: number): Workout {
  const times = revisedTimes(workout, revision);
  if (times.endedAtMs > Math.max(nowMs, workout.endedAtMs)) {
    throw new UserError(
      'It would end in the future. Choose an earlier start or a shorter duration.',
    );
  }
  return {
    ...workout,
    ...times,
    title: revision.title,
    notes: revision.notes,
    date: revision.date,
    version: workout.version + 1,
    healthStoreId: null,
    exercises: exercisesToKeep(revision.exercises),
  };
}
