import { UserError } from '../../domain/user-error';
import type { ActiveWorkout } from '../../domain/workouts/draft';
import { defaultTitleAt } from '../../domain/workouts/new-draft';
import type { WorkoutOutline } from '../../domain/workouts/outline';
import { localDateAt, minuteOfDayAt } from '../../domain/zoned-time';
import { insertActiveWorkout } from '../../storage/log/workouts/active-workout';
import { readBodyWeightKgOn } from '../body/read-body-weight';
import type { Services } from '../services';
import { draftExercises } from './draft-exercises';
import { setSavedWorkout } from './edit-active-workout';

async function draftWorkout(services: Services, outline: WorkoutOutline): Promise<ActiveWorkout> {
  const startedAtMs = services.clock.nowMs();
  const zone = services.clock.zone();
  const date = localDateAt(startedAtMs, zone);
  return {
    id: services.newId(),
    title: outline.title ?? defaultTitleAt(minuteOfDayAt(startedAtMs, zone)),
    notes: outline.notes ?? '',
    startedAtMs,
    date,
    zone,
    bodyWeightKg: await readBodyWeightKgOn(services, date),
    templateId: outline.templateId ?? null,
    planId: outline.planId ?? null,
    lastSetAtMs: null,
    rest: null,
    exercises: await draftExercises(services, outline.exercises),
  };
}

export function startWorkout(services: Services, outline: WorkoutOutline): Promise<void> {
  return services.inTurn('activeWorkout', async () => {
    if (services.activeWorkout.getState().workout) {
      throw new UserError('A workout is already running. Finish or discard it first.');
    }
    const workout = await draftWorkout(services, outline);
    await services.log.transaction().execute((log) => insertActiveWorkout(log, workout));
    setSavedWorkout(services, workout);
  });
}
