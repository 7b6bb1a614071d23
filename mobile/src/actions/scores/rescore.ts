import { chunk, compact, union } from 'es-toolkit';

import { addDays, type LocalDate } from '../../domain/calendar';
import { LOOK_BACK_DAYS, scoreDays } from '../../domain/scores/score-days';
import { readCalibrationDates, readHealthDays } from '../../storage/cache/health-days';
import { readDatesToScore, saveScores } from '../../storage/cache/scores';
import { readLiftingLoads } from '../../storage/log/workouts/lifting-loads';
import { clearRescore, readPendingRescore } from '../../storage/rescore-requests';
import { afterScoring } from '../after-scoring';
import type { Services } from '../services';

export const SCORING_TURN = 'scoring';

const DATES_PER_BATCH = 120;

/** After a flight west, a workout can be dated later than today. */
const AFTER_ALL_DATES: LocalDate = '9999-12-31';

async function scoreBatch(
  { cache, settings }: Services,
  newestFirst: LocalDate[],
  liftLoadByDate: Map<LocalDate, number>,
): Promise<void> {
  const [newest] = newestFirst;
  const oldest = newestFirst.at(-1);
  if (!newest || !oldest) return;
  const scores = scoreDays(newestFirst, {
    days: await readHealthDays(cache, { from: addDays(oldest, -LOOK_BACK_DAYS), to: newest }),
    calibrationDates: await readCalibrationDates(cache),
    liftLoadByDate,
    settings: settings.getState(),
  });
  await saveScores(cache, scores);
}

/** Only dates that have data are visited, so an early `from` costs nothing in itself. */
async function scoreFrom(services: Services, from: LocalDate): Promise<void> {
  const loads = await readLiftingLoads(services.log, { from, to: AFTER_ALL_DATES });
  const liftLoadByDate = new Map(loads.map(({ date, liftLoad }) => [date, liftLoad]));
  const dates = union(await readDatesToScore(services.cache, from), [...liftLoadByDate.keys()]);
  const [newest = [], ...older] = chunk(dates.sort().reverse(), DATES_PER_BATCH);

  await scoreBatch(services, newest, liftLoadByDate);
  services.changes.announce('scores');

  for (const batch of older) {
    await services.clock.pause(0);
    await scoreBatch(services, batch, liftLoadByDate);
  }
  if (older.length > 0) services.changes.announce('scores');
}

/** Serves the requests of both databases. They are cleared last, so a crash only repeats work. */
export function rescore(services: Services): Promise<void> {
  return services.inTurn(SCORING_TURN, async () => {
    const inLog = await readPendingRescore(services.log);
    const inCache = await readPendingRescore(services.cache);
    const [from] = compact([inLog?.fromDate, inCache?.fromDate]).sort();
    if (!from) return;

    await scoreFrom(services, from);
    await afterScoring(services);
    if (inLog) await clearRescore(services.log, inLog);
    if (inCache) await clearRescore(services.cache, inCache);
  });
}
