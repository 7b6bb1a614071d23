import { groupBy, mean, meanBy } from 'es-toolkit';

import { MS_PER_MINUTE } from '../durations';
import type { Night } from '../sleep/night';
import { measuredBpmWithin, type HeartRateSeries } from './heart-rate';
import type { BodyType, Reading, ReadingType, Source } from './samples';
import { touches } from './time-spans';

/** `azm` is active zone minutes, which only the second service gives. */
export type VitalKind = Exclude<ReadingType, BodyType> | 'sleeping_hr' | 'azm';

/** A day's one value of a kind from a family of sources. */
export interface Vital {
  kind: VitalKind;
  source: Source | null;
  value: number;
}

const OVERNIGHT_KINDS = ['hrv_rmssd', 'hrv_sdnn', 'resp_rate', 'spo2', 'skin_temp_delta'] as const;
const IN_BED_MARGIN_MS = 30 * MS_PER_MINUTE;
const FEWEST_MEASURED_MINUTES = 10;

function vitalPerFamily(
  kind: VitalKind,
  readings: Reading[],
  valueOf: (ofFamily: Reading[], latest: Reading) => number,
): Vital[] {
  const ofKind = readings.filter((reading) => reading.type === kind);
  const families = Object.values(groupBy(ofKind, (reading) => reading.source.familyId));
  return families.flatMap((ofFamily) => {
    const latest = ofFamily.at(-1);
    return latest ? [{ kind, source: latest.source, value: valueOf(ofFamily, latest) }] : [];
  });
}

/** Takes one date's readings, the latest last. */
export function restingRates(readings: Reading[]): Vital[] {
  return vitalPerFamily('resting_hr', readings, (_ofFamily, latest) => latest.value);
}

function sleepingRate(night: Night, heartRate: HeartRateSeries): Vital[] {
  const measuredBpm = measuredBpmWithin(heartRate, night);
  if (measuredBpm.length < FEWEST_MEASURED_MINUTES) return [];
  return [{ kind: 'sleeping_hr', source: null, value: mean(measuredBpm) }];
}

export function overnightVitals(
  night: Night,
  readings: Reading[],
  heartRate: HeartRateSeries,
): Vital[] {
  const aroundBed = {
    startMs: night.inBed.startMs - IN_BED_MARGIN_MS,
    endMs: night.inBed.endMs + IN_BED_MARGIN_MS,
  };
  const inBed = readings.filter((reading) => touches(reading, aroundBed));
  const means = OVERNIGHT_KINDS.flatMap((kind) =>
    vitalPerFamily(kind, inBed, (ofFamily) => meanBy(ofFamily, (reading) => reading.value)),
  );
  return [...means, ...sleepingRate(night, heartRate)];
}
