import Papa from 'papaparse';

import { findInCatalogue } from '../../src/domain/exercises/catalogue';
import { markOf } from '../../src/domain/workouts/set-lines';
import { durationMinOf, type Workout } from '../../src/domain/workouts/workout';

function rowsOf(workout: Workout): object[] {
  const start = new Date(workout.startedAtMs).toISOString().replace(/T(.*)\..*/, ' $1');
  return workout.exercises.flatMap(({ exerciseId, notes, sets }) =>
    sets.map((set, index) => ({
      Date: start,
      'Workout Name': workout.title,
      Duration: `${durationMinOf(workout)}m`,
      'Exercise Name': findInCatalogue(exerciseId)?.name,
      'Set Order': markOf(set, sets.slice(0, index)),
      Weight: set.weightKg ?? 0,
      Reps: set.reps ?? 0,
      Distance: 0,
      Seconds: set.seconds ?? 0,
      Notes: notes,
      'Workout Notes': workout.notes,
      RPE: set.rpe,
    })),
  );
}

/** Those workouts as Strong would export them, with the two names in quotes. */
export function toStrongCsv(workouts: Workout[]): string {
  return Papa.unparse(workouts.flatMap(rowsOf), {
    newline: '\n',
    quotes: [false, true, false, true],
  });
}
