import { groupBy, sortBy, sumBy } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../durations';
import type { SleepSample, SleepStage, Source } from '../health/samples';
import {
  byStart,
  groupByGaps,
  minutesIn,
  spanAround,
  subtractSpans,
  touches,
  type TimeSpan,
} from '../health/time-spans';
import { localZoneAt, type ZoneHistory } from '../health/zone-history';
import { localDateAt, minuteOfDayAt, type Zone } from '../zoned-time';

const LONGEST_SAMPLE_MS = 16 * MS_PER_HOUR;
const LONGEST_BREAK_MS = 120 * MS_PER_MINUTE;

/** Where a source's samples overlap, the stage that comes first here is the one shown. */
const ASLEEP_STAGES = ['deep', 'rem', 'light', 'asleep'] as const;

export interface StageSegment extends TimeSpan {
  stage: SleepStage;
}

/** One source's record of one sleep. It starts at onset and ends at waking. */
export interface Sleep extends TimeSpan {
  date: LocalDate;
  source: Source;
  /** By the local clock, in minutes after midnight. */
  onsetMinuteOfDay: number;
  wakeMinuteOfDay: number;
  asleepMin: number;
  inBedMin: number;
  inBed: TimeSpan;
  /** In order and without gaps, from onset to waking. Their times count from onset. */
  stages: StageSegment[];
}

function isPlausible({ startMs, endMs }: SleepSample): boolean {
  return endMs > startMs && endMs - startMs <= LONGEST_SAMPLE_MS;
}

function asStage(stage: SleepStage, spans: TimeSpan[]): StageSegment[] {
  return spans.map(({ startMs, endMs }) => ({ stage, startMs, endMs }));
}

/** The time asleep and not awake, with each instant counted once. */
function asleepSegments(samples: SleepSample[]): StageSegment[] {
  const inStage = (stage: SleepStage): TimeSpan[] =>
    samples.filter((sample) => sample.stage === stage);
  const awake = inStage('awake');
  const segments: StageSegment[] = [];
  for (const stage of ASLEEP_STAGES) {
    segments.push(...asStage(stage, subtractSpans(inStage(stage), [...awake, ...segments])));
  }
  return segments;
}

function stagesOf(sleep: TimeSpan, asleep: StageSegment[]): StageSegment[] {
  const awake = asStage('awake', subtractSpans([sleep], asleep));
  return [...asleep, ...awake].sort(byStart).map(({ stage, startMs, endMs }) => ({
    stage,
    startMs: startMs - sleep.startMs,
    endMs: endMs - sleep.startMs,
  }));
}

function zoneAt(instantMs: number, samples: SleepSample[], zones: ZoneHistory): Zone {
  const zoned = samples.filter(
    ({ startMs, endMs, zone }) => zone !== null && startMs <= instantMs && instantMs <= endMs,
  );
  // Sorted so that, where samples disagree, their order of arrival does not decide.
  return localZoneAt(instantMs, sortBy(zoned, ['zone'])[0]?.zone ?? null, zones);
}

function toSleep(
  asleep: StageSegment[],
  samples: SleepSample[],
  source: Source,
  zones: ZoneHistory,
): Sleep {
  const span = spanAround(asleep);
  const wakeZone = zoneAt(span.endMs, samples, zones);
  const lyingDown = samples.filter(({ stage }) => stage === 'in_bed' || stage === 'awake');
  const inBed = spanAround([span, ...lyingDown.filter((sample) => touches(sample, span))]);
  return {
    startMs: span.startMs,
    endMs: span.endMs,
    date: localDateAt(span.endMs, wakeZone),
    source,
    onsetMinuteOfDay: minuteOfDayAt(span.startMs, zoneAt(span.startMs, samples, zones)),
    wakeMinuteOfDay: minuteOfDayAt(span.endMs, wakeZone),
    asleepMin: sumBy(asleep, ({ startMs, endMs }) => endMs - startMs) / MS_PER_MINUTE,
    inBedMin: minutesIn(inBed),
    inBed,
    stages: stagesOf(span, asleep),
  };
}

/** Takes a run of one source's samples. Time awake or just in bed can split it further. */
function sleepsInRun(samples: SleepSample[], zones: ZoneHistory): Sleep[] {
  const source = samples[0]?.source;
  if (!source) return [];
  return groupByGaps(asleepSegments(samples), LONGEST_BREAK_MS).map((asleep) =>
    toSleep(asleep, samples, source, zones),
  );
}

/** Sources are never mixed: two that record the same night give two sleeps. */
export function findSleeps(samples: SleepSample[], zones: ZoneHistory): Sleep[] {
  return Object.values(groupBy(samples.filter(isPlausible), (sample) => sample.source.id))
    .flatMap((ofSource) => groupByGaps(ofSource, LONGEST_BREAK_MS))
    .flatMap((run) => sleepsInRun(run, zones));
}
