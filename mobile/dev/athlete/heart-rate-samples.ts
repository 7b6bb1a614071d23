import { range } from 'es-toolkit';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/domain/durations';
import type { HeartRateSample } from '../../src/domain/health/samples';
import { isWithin } from '../../src/domain/health/time-spans';
import type { DayPlan } from './day-plan';
import type { Random } from './random';

const RESTING_INTERVAL_MS = 5 * MS_PER_MINUTE;
const WORKOUT_INTERVAL_MS = 5 * MS_PER_SECOND;
const EFFORT_PERIOD_MS = 7 * MS_PER_MINUTE;
const BRISK_WALK_CHANCE = 0.02;

function sampleAt(startMs: number, bpm: number): HeartRateSample {
  return { type: 'heart_rate', startMs, bpm: Math.round(bpm) };
}

function everydaySamples(plan: DayPlan, random: Random): HeartRateSample[] {
  function bpmAt(instantMs: number): number {
    if (isWithin(instantMs, plan.sleep)) return random.around(53 - 2 * plan.form, 2);
    return random.around(random.chance(BRISK_WALK_CHANCE) ? 110 : 74 - 2 * plan.form, 7);
  }
  return range(plan.span.startMs, plan.span.endMs, RESTING_INTERVAL_MS)
    .filter((instantMs) => !plan.workout || !isWithin(instantMs, plan.workout))
    .filter((instantMs) => plan.isWatchWornAtNight || !isWithin(instantMs, plan.sleep))
    .map((instantMs) => sampleAt(instantMs, bpmAt(instantMs)));
}

function workoutSamples({ workout }: DayPlan, random: Random): HeartRateSample[] {
  if (!workout) return [];
  return range(workout.startMs, workout.endMs, WORKOUT_INTERVAL_MS).map((instantMs) => {
    const effort = -Math.cos((2 * Math.PI * (instantMs - workout.startMs)) / EFFORT_PERIOD_MS);
    return sampleAt(instantMs, random.around(workout.bpm + 20 * effort, 4));
  });
}

export function heartRateSamples(plan: DayPlan, random: Random): HeartRateSample[] {
  return [...everydaySamples(plan, random), ...workoutSamples(plan, random)];
}
