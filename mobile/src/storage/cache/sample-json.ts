import { groupBy } from 'es-toolkit';

import type { Reading, SleepSample } from '../../domain/health/samples';

type Sample = SleepSample | Reading;

/** Samples that differ only in time and value. What they share is most of their size. */
interface Batch extends Pick<Sample, 'type' | 'source' | 'zone'> {
  rows: [startMs: number, endMs: number, value: SleepSample['stage'] | number][];
}

function toRow(sample: Sample): Batch['rows'][number] {
  return [sample.startMs, sample.endMs, sample.type === 'sleep' ? sample.stage : sample.value];
}

/** Takes samples of one type. */
export function samplesToJson(samples: Sample[]): string {
  const groups = Object.values(groupBy(samples, ({ source, zone }) => `${source.id} ${zone}`));
  const batches = groups.flatMap((group): Batch[] => {
    const [first] = group;
    if (!first) return [];
    return [{ type: first.type, source: first.source, zone: first.zone, rows: group.map(toRow) }];
  });
  return JSON.stringify(batches);
}

export function samplesFromJson(json: string): Sample[] {
  return (JSON.parse(json) as Batch[]).flatMap(({ type, source, zone, rows }) =>
    rows.map(([startMs, endMs, value]) =>
      type === 'sleep'
        ? { type, source, zone, startMs, endMs, stage: value as SleepSample['stage'] }
        : { type, source, zone, startMs, endMs, value: value as number },
    ),
  );
}
