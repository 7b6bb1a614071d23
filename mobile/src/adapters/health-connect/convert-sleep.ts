import type { RecordResult } from 'react-native-health-connect';

import type { SleepSample, SleepStage } from '../../domain/health/samples';
import { midpointMsOf } from '../../domain/health/time-spans';
import type { StageSegment } from '../../domain/sleep/sleeps';
import { sourceOf, zoneOf, type ZoneOffset } from './origin';
import { spanOf } from './record-types';

/** The library sends both offsets, though its type leaves them out. */
type SleepSession = RecordResult<'SleepSession'> & {
  startZoneOffset?: ZoneOffset;
  endZoneOffset?: ZoneOffset;
};

const STAGE_BY_NUMBER: Record<number, SleepStage> = {
  0: 'asleep', // sleep of an unknown stage
  1: 'awake',
  2: 'asleep',
  3: 'awake', // out of bed
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake', // in bed
};

/** A session that marks no sleep is all sleep, less any time that it marks as awake. */
function stagesOf(session: SleepSession): StageSegment[] {
  const marked = (session.stages ?? []).flatMap((segment) => {
    const stage = STAGE_BY_NUMBER[segment.stage];
    return stage ? [{ stage, ...spanOf(segment) }] : [];
  });
  const marksSleep = marked.some(({ stage }) => stage !== 'awake');
  return marksSleep ? marked : [{ stage: 'asleep', ...spanOf(session) }, ...marked];
}

/** The session itself is the time in bed. */
export function toSleepSamples(session: SleepSession): SleepSample[] {
  const shared = { type: 'sleep', source: sourceOf(session.metadata) } as const;
  const inBed = { ...shared, stage: 'in_bed', ...spanOf(session) } as const;
  const stages = stagesOf(session).map((segment) => ({ ...shared, ...segment }));
  const startZone = zoneOf(session.startZoneOffset);
  const endZone = zoneOf(session.endZoneOffset);
  if (startZone === endZone) return [inBed, ...stages].map((part) => ({ ...part, zone: endZone }));

  // The clocks changed at some time in the night. Two halves give onset and waking their own zones.
  return [
    { ...inBed, endMs: midpointMsOf(inBed), zone: startZone },
    { ...inBed, startMs: midpointMsOf(inBed), zone: endZone },
    ...stages.map((stage) => ({ ...stage, zone: null })),
  ];
}
