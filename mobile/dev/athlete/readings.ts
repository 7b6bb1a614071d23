import { range, round } from 'es-toolkit';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/durations';
import type { BodyType, Reading, ReadingType } from '../../src/domain/health/samples';
import type { DayPlan } from './day-plan';
import type { Random } from './random';
import { SCALE, WATCH } from './sources';

const HRV_INTERVAL_MS = 2 * MS_PER_HOUR;
const BREATHING_INTERVAL_MS = 40 * MS_PER_MINUTE;
const AFTER_WAKING_MS = 10 * MS_PER_MINUTE;
const UNTIL_AFTERNOON_MS = 8 * MS_PER_HOUR;

function readingAt(plan: DayPlan, type: ReadingType, startMs: number, value: number): Reading {
  return { type, startMs, endMs: startMs, value: round(value, 1), source: WATCH, zone: plan.zone };
}

function overnightInstants({ sleep, isWatchWornAtNight }: DayPlan, intervalMs: number): number[] {
  return isWatchWornAtNight ? range(sleep.startMs + intervalMs, sleep.endMs, intervalMs) : [];
}

export function hrvReadings(plan: DayPlan, random: Random): Reading[] {
  const overnight = overnightInstants(plan, HRV_INTERVAL_MS).map((instantMs) =>
    readingAt(plan, 'hrv_sdnn', instantMs, random.around(62 + 8 * plan.form, 5)),
  );
  const afternoonMs = plan.sleep.endMs + UNTIL_AFTERNOON_MS;
  return [...overnight, readingAt(plan, 'hrv_sdnn', afternoonMs, random.around(38, 7))];
}

export function breathingReadings(plan: DayPlan, random: Random): Reading[] {
  return overnightInstants(plan, BREATHING_INTERVAL_MS).map((instantMs) =>
    readingAt(plan, 'resp_rate', instantMs, random.around(14.4 - 0.3 * plan.form, 0.6)),
  );
}

export function restingRateReadings(plan: DayPlan, random: Random): Reading[] {
  const bpm = Math.round(random.around(55 - 2 * plan.form, 1));
  return [readingAt(plan, 'resting_hr', plan.sleep.endMs + AFTER_WAKING_MS, bpm)];
}

export function scaleReadings(plan: DayPlan, type: BodyType): Reading[] {
  if (!plan.weighIn) return [];
  const { weightKg, bodyFatPercent } = plan.weighIn;
  const values = {
    weight: weightKg,
    body_fat: bodyFatPercent,
    lean_mass: weightKg * (1 - bodyFatPercent / 100),
  };
  const reading = readingAt(plan, type, plan.sleep.endMs + AFTER_WAKING_MS, values[type]);
  return [{ ...reading, source: SCALE }];
}
