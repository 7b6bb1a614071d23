import { MS_PER_MINUTE } from '../../src/domain/durations';
import type { SleepSample, SleepStage } from '../../src/domain/health/samples';
import type { TimeSpan } from '../../src/domain/health/time-spans';
import type { StageSegment } from '../../src/domain/sleep/sleeps';
import type { DayPlan } from './day-plan';
import type { Random } from './random';
import { WATCH } from './sources';

/** Deep sleep fades as the night goes on, and REM grows. A poor night has more waking. */
function cycleMinutes(cycle: number, form: number): [SleepStage, number][] {
  return [
    ['light', 25],
    ['deep', Math.max(0, 36 - 11 * cycle)],
    ['light', 24],
    ['rem', 10 + 7 * cycle],
    ['awake', Math.max(2, 6 - 2 * form)],
  ];
}

function stagesOf(sleep: TimeSpan, form: number, random: Random): StageSegment[] {
  const segments: StageSegment[] = [];
  let { startMs } = sleep;
  for (let cycle = 0; startMs < sleep.endMs; cycle++) {
    for (const [stage, usualMinutes] of cycleMinutes(cycle, form)) {
      const minutes = Math.round(usualMinutes * random.between(0.6, 1.4));
      const endMs = Math.min(sleep.endMs, startMs + minutes * MS_PER_MINUTE);
      if (endMs > startMs) segments.push({ stage, startMs, endMs });
      startMs = endMs;
    }
  }
  return segments;
}

export function sleepSamples(plan: DayPlan, random: Random): SleepSample[] {
  const segments = plan.isWatchWornAtNight ? stagesOf(plan.sleep, plan.form, random) : [];
  if (plan.nap) segments.push({ stage: 'asleep', ...plan.nap });
  return segments.map((segment) => ({ type: 'sleep', ...segment, source: WATCH, zone: plan.zone }));
}
