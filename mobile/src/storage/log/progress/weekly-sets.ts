import { addDays, type LocalDate } from '../../../domain/calendar';
import { DAYS_PER_WEEK } from '../../../domain/durations';
import { setsPerMuscle, type MuscleSets } from '../../../domain/progress/weekly-sets';
import { readExercisesById } from '../library/exercises';
import type { Log } from '../log';

export async function readWeeklySets(log: Log, monday: LocalDate): Promise<MuscleSets[]> {
  const rows = await log
    .selectFrom('workouts')
    .innerJoin('workoutExercises', 'workoutId', 'id')
    .select(['exerciseId', 'countedSets'])
    .where('date', '>=', monday)
    .where('date', '<', addDays(monday, DAYS_PER_WEEK))
    .execute();
  const exerciseIds = rows.map((row) => row.exerciseId);
  const exercises = await readExercisesById(log, exerciseIds);
  return setsPerMuscle(
    rows.flatMap(({ exerciseId, countedSets }) => {
      const exercise = exercises.get(exerciseId);
      return exercise ? { exercise, sets: countedSets } : [];
    }),
  );
}
