import { keyBy } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import { emptyHealthDay, type HealthDay } from '../health/health-day';
import { LONGEST_BASELINE_DAYS } from '../recovery/baseline';
import { createMeasureHistory } from '../recovery/measure-history';
import { scoreRecovery } from '../recovery/recovery-score';
import type { Settings } from '../settings';
import { scoreSleep, USUAL_ONSET_DAYS } from '../sleep/sleep-score';
import { maxHeartRateOn } from '../strain/heart-rate-zones';
import { scoreStrain } from '../strain/strain-score';
import { missingScores, type DayScores } from './daily-score';

/** Recovery looks back on Sleep scores, and each of those looks back on onsets. */
export const LOOK_BACK_DAYS = LONGEST_BASELINE_DAYS + USUAL_ONSET_DAYS;

export interface ScoringInputs {
  /** Oldest first, from `LOOK_BACK_DAYS` before the first date to score. */
  days: HealthDay[];
  /** The dates of the first nights ever recorded, up to the one that ends calibration. */
  calibrationDates: LocalDate[];
  liftLoadByDate: Map<LocalDate, number>;
  settings: Settings;
}

export function scoreDays(
  dates: LocalDate[],
  { days, calibrationDates, liftLoadByDate, settings }: ScoringInputs,
): DayScores[] {
  const nights = days.flatMap((day) => day.night ?? []);
  const sleepScores = days.map((day) => scoreSleep(day, nights, settings.sleepNeedMin));
  const history = createMeasureHistory(days, sleepScores);
  const dayByDate = keyBy(days, (day) => day.date);
  const sleepByDate = keyBy(sleepScores, (score) => score.date);

  return dates.map((date) => {
    const day = dayByDate[date] ?? emptyHealthDay(date);
    const nightCount = calibrationDates.filter((nightDate) => nightDate <= date).length;
    return {
      sleep: sleepByDate[date] ?? missingScores(date).sleep,
      recovery: scoreRecovery(day, nightCount, history),
      strain: scoreStrain(day, liftLoadByDate.get(date) ?? null, maxHeartRateOn(date, settings)),
    };
  });
}
