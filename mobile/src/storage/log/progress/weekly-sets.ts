import { addDays, type LocalDate } from '../../../domain/calendar';
import { DAYS_PER_WEEK } from '../../../domain/durations';
import { sumUpWeek, type WeekOfSets } from '../../../domain/progress/weekly-sets';
import { readExercisesById } from '../library/exercises';
import type { Log } from '../log';

export async function readWeeklySets(log: Log, monday: LocalDate): Promise<WeekOfSets> {
  const rows = await log
    .selectFrom('workouts')
    .innerJoin('workoutExercises', 'workoutId', 'id')
    .select(['exerciseId', 'countedSets'])
    .where('date', '>=', monday)
    .where('date', '<', addDays(monday, DAYS_PER_WEEK))
    .execute();
  const exerciseIds = rows.map((row) => row.exerciseId);
  const exercises = await readExercisesById(log, exerciseIds);
  return sumUpWeek(
    rows.flatMap(({ exerciseId, countedSets }) => {
      const exercise = exercises.get(exerciseId);
      return exercise ? { exercise, sets: countedSets } : [];
    }),
  );
}
