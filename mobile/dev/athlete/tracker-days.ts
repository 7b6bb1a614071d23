import { round } from 'es-toolkit';

import { todayOn } from '../../src/actions/today';
import { datesIn, daysEndingOn, toDayNumber } from '../../src/domain/calendar';
import type { TrackerDay } from '../stand-ins/google/account';
import type { AthleteOptions } from './athlete';
import { planDay } from './day-plan';
import { createRandom } from './random';

const BASELINE_CELSIUS = 33.4;
/** Keeps the tracker's noise apart from that of the day's plan. */
const TRACKER_SEED = 101;

/** What the same athlete's Fitbit would have given Google Health. */
export function trackerDays({ seed, days, clock }: AthleteOptions): TrackerDay[] {
  const zone = clock.zone();
  return datesIn(daysEndingOn(todayOn(clock), days)).map((date) => {
    const { form, workout } = planDay(seed, toDayNumber(date), zone);
    const random = createRandom(seed, toDayNumber(date), TRACKER_SEED);
    const nightly = round(random.around(BASELINE_CELSIUS - 0.3 * form, 0.15), 2);
    return {
      date,
      hrvMs: round(random.around(46 + 6 * form, 2), 1),
      oxygenPercent: round(random.around(96.4 + 0.3 * form, 0.4), 1),
      skinCelsius: { nightly, baseline: BASELINE_CELSIUS },
      zoneMinutes: {
        fatBurn: random.wholeBetween(4, 25),
        cardio: workout ? 2 * random.wholeBetween(8, 24) : 0,
        peak: 0,
      },
    };
  });
}
