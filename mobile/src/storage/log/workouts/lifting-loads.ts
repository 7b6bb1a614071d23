import type { DateRange, LocalDate } from '../../../domain/calendar';
import type { Log } from '../log';

export interface LiftingLoad {
  date: LocalDate;
  liftLoad: number;
}

/** One row for each date with a finished workout, oldest first. A day of planks has a load of 0. */
export function readLiftingLoads(log: Log, { from, to }: DateRange): Promise<LiftingLoad[]> {
  return log
    .selectFrom('workouts')
    .select(({ fn }) => ['date', fn.sum<number>('liftLoad').as('liftLoad')])
    .where('date', '>=', from)
    .where('date', '<=', to)
    .groupBy('date')
    .orderBy('date')
    .execute();
}
