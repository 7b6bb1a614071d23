import { partition, pick, sortBy } from 'es-toolkit';

import { MINUTES_PER_HOUR } from '../durations';
import { byStart, touches } from '../health/time-spans';
import type { Sleep } from './sleeps';

const NAP_UNDER_MIN = 3 * MINUTES_PER_HOUR;
const NAP_ONSET_FROM_MINUTE = 10 * MINUTES_PER_HOUR;
const NAP_ONSET_BEFORE_MINUTE = 20 * MINUTES_PER_HOUR;
const SMALLEST_SHARE_OF_LONGEST = 0.75;

/** The one sleep of a date that is scored. */
export type Night = Sleep;

export type Nap = Pick<Sleep, 'onsetMinuteOfDay' | 'wakeMinuteOfDay' | 'asleepMin'>;

export interface NightAndNaps {
  night: Night | null;
  naps: Nap[];
}

export function efficiencyOf({ asleepMin, inBedMin }: Night): number {
  return asleepMin / inBedMin;
}

function isNap({ asleepMin, onsetMinuteOfDay }: Sleep): boolean {
  return (
    asleepMin < NAP_UNDER_MIN &&
    onsetMinuteOfDay >= NAP_ONSET_FROM_MINUTE &&
    onsetMinuteOfDay < NAP_ONSET_BEFORE_MINUTE
  );
}

function hasStages({ stages }: Sleep): boolean {
  return stages.some(({ stage }) => stage !== 'asleep' && stage !== 'awake');
}

function bestOf(longestFirst: Sleep[]): Night | null {
  const [longest] = longestFirst;
  if (!longest) return null;
  const enoughMin = longest.asleepMin * SMALLEST_SHARE_OF_LONGEST;
  return longestFirst.find((sleep) => sleep.asleepMin >= enoughMin && hasStages(sleep)) ?? longest;
}

/** A nap that two sources recorded is listed once. */
function distinctNaps(longestFirst: Sleep[]): Nap[] {
  return longestFirst
    .filter((nap) => longestFirst.find((other) => touches(other, nap)) === nap)
    .sort(byStart)
    .map((nap) => pick(nap, ['onsetMinuteOfDay', 'wakeMinuteOfDay', 'asleepMin']));
}

/** Takes the sleeps that end on one date. */
export function chooseNight(sleeps: Sleep[]): NightAndNaps {
  const longestFirst = sortBy(sleeps, [(sleep) => -sleep.asleepMin, (sleep) => sleep.source.id]);
  const [naps, others] = partition(longestFirst, isNap);
  return { night: bestOf(others), naps: distinctNaps(naps) };
}
