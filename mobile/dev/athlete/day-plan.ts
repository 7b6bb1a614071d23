import { fromDayNumber } from '../../src/domain/calendar';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/durations';
import type { TimeSpan } from '../../src/domain/health/time-spans';
import { instantMsAt, type Zone } from '../../src/domain/zoned-time';
import { createRandom } from './random';

const DAYS_PER_YEAR = 365;
const TRAINING_BLOCK_DAYS = 28;
const MISSED_NIGHT_CHANCE = 0.03;

// The cold and the trip come back every year, so any year of history has one of each.
const COLD = { from: '11-17', to: '11-22' };
const TRIP = { from: '09-08', to: '09-18', zone: 'Asia/Tokyo' };

const [SUNDAY, MONDAY, WEDNESDAY, THURSDAY, SATURDAY] = [0, 1, 3, 4, 6];
const WORKOUT_BY_WEEKDAY = new Map([
  [MONDAY, { startHour: 18, bpm: 118 }],
  [WEDNESDAY, { startHour: 18, bpm: 121 }],
  [THURSDAY, { startHour: 9.5, bpm: 134 }],
  [SATURDAY, { startHour: 11, bpm: 148 }],
]);

/** What happens to the athlete on one date. Every kind of sample follows from it. */
export interface DayPlan {
  zone: Zone;
  /** From midnight to midnight at home. */
  span: TimeSpan;
  /** The night that ends on this date. */
  sleep: TimeSpan;
  isWatchWornAtNight: boolean;
  nap: TimeSpan | null;
  workout: (TimeSpan & { bpm: number }) | null;
  /** 0 on a usual day, about 1 when well rested, and about -2 with a cold. */
  form: number;
  weighIn: { weightKg: number; bodyFatPercent: number } | null;
}

function wave(day: number, periodDays: number): number {
  return Math.sin((2 * Math.PI * day) / periodDays);
}

export function planDay(seed: number, day: number, homeZone: Zone): DayPlan {
  const random = createRandom(seed, day);
  const date = fromDayNumber(day);
  const monthAndDay = date.slice('YYYY-'.length);
  const hasCold = monthAndDay >= COLD.from && monthAndDay <= COLD.to;
  const isAway = monthAndDay >= TRIP.from && monthAndDay <= TRIP.to;
  const weekday = new Date(date).getUTCDay();
  const lieInHours = weekday === SATURDAY || weekday === SUNDAY ? 0.7 : 0;

  const zone = isAway ? TRIP.zone : homeZone;
  const midnightMs = instantMsAt(date, 0, zone);
  const atHour = (hour: number): number =>
    midnightMs + Math.round((hour * MS_PER_HOUR) / MS_PER_MINUTE) * MS_PER_MINUTE;
  const lasting = (startHour: number, hours: number): TimeSpan => ({
    startMs: atHour(startHour),
    endMs: atHour(startHour + hours),
  });

  const sleepHours = random.around(hasCold ? 6.6 : 7.5, 0.55);
  const training = hasCold ? undefined : WORKOUT_BY_WEEKDAY.get(weekday);
  const season = wave(day + DAYS_PER_YEAR / 2, DAYS_PER_YEAR);
  const weighIn = {
    weightKg: random.around(79 + 2 * season, 0.3),
    bodyFatPercent: random.around(17 + 1.5 * season, 0.3),
  };
  const usualForm = 0.5 * wave(day, TRAINING_BLOCK_DAYS) + 0.5 * (sleepHours - 7.5);
  return {
    zone,
    span: {
      startMs: instantMsAt(date, 0, homeZone),
      endMs: instantMsAt(fromDayNumber(day + 1), 0, homeZone),
    },
    sleep: lasting(random.around(lieInHours - 0.9, 0.35), sleepHours),
    isWatchWornAtNight: !random.chance(MISSED_NIGHT_CHANCE),
    nap: hasCold || random.chance(0.05) ? lasting(14.5, random.between(0.3, 0.9)) : null,
    workout: training
      ? { ...lasting(training.startHour, random.between(0.9, 1.3)), bpm: training.bpm }
      : null,
    form: random.around(hasCold ? -2.4 : usualForm, 0.6),
    weighIn: !isAway && random.chance(0.75) ? weighIn : null,
  };
}
