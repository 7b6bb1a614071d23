import { editActiveWorkout } from '../../src/actions/workouts/edit-active-workout';
import { finishWorkout } from '../../src/actions/workouts/finish-workout';
import { startRest } from '../../src/actions/workouts/rest-timer';
import { reviseWorkout } from '../../src/actions/workouts/revise-workout';
import { startWorkout } from '../../src/actions/workouts/start-workout';
import { MS_PER_MINUTE } from '../../src/domain/durations';
import { newDraftSet } from '../../src/domain/workouts/new-draft';
import { reopenExercise, startMinuteOf } from '../../src/domain/workouts/revision';
import { durationMinOf } from '../../src/domain/workouts/workout';
import { readWorkoutReport } from '../../src/storage/log/workouts/workout-reports';
import { readWorkouts } from '../../src/storage/log/workouts/workouts';
import { anExercise, BENCH_PRESS } from './workouts';

export function aDraftSet(values = {}, planned = {}) {
  return { ...newDraftSet(crypto.randomUUID(), planned), ...values };
}

/** Its name is also its id. */
export function aDraftExercise(name, sets, rest = {}) {
  return { ...anExercise(BENCH_PRESS, sets), id: name, name, equipment: 'barbell', ...rest };
}

export function running(services) {
  return services.activeWorkout.getState().workout;
}

/** Newest first. */
export function history(services) {
  return readWorkouts(services.log, 100);
}

/** Leaves a workout running with those sets ticked and the rest timer going. */
export async function tickSets(services, sets, exerciseId = BENCH_PRESS) {
  await startWorkout(services, { exercises: [{ exerciseId }] });
  const [exercise] = running(services).exercises;
  const doneSets = sets.map((set) => aDraftSet({ ...set, isDone: true }));
  await editActiveWorkout(services, () => ({ exercises: [{ ...exercise, sets: doneSets }] }));
  await startRest(services, exercise.id);
}

/** Logs a half-hour workout, and gives it back with the records that it broke. */
export async function logWorkout(services, sets, exerciseId = BENCH_PRESS) {
  await tickSets(services, sets, exerciseId);
  const { id } = running(services);
  services.clock.advance(30 * MS_PER_MINUTE);
  await finishWorkout(services);
  return readWorkoutReport(services.log, id);
}

/** Corrects a finished workout of one exercise. */
export async function correct(services, id, { sets, ...details }) {
  const workout = await readWorkoutReport(services.log, id);
  const [exercise] = workout.exercises;
  await reviseWorkout(services, id, {
    ...workout,
    startMinuteOfDay: startMinuteOf(workout),
    durationMin: durationMinOf(workout),
    exercises: [reopenExercise({ ...exercise, sets: sets ?? exercise.sets }, services.newId)],
    ...details,
  });
}
