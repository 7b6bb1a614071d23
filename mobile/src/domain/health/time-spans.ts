import { MS_PER_MINUTE } from '../durations';

/** The start is included and the end is not. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function minutesIn({ startMs, endMs }: TimeSpan): number {
  return (endMs - startMs) / MS_PER_MINUTE;
}

export function midpointMsOf({ startMs, endMs }: TimeSpan): number {
  return (startMs + endMs) / 2;
}

export function byStart(first: TimeSpan, second: TimeSpan): number {
  return first.startMs - second.startMs;
}

export function isWithin(instantMs: number, { startMs, endMs }: TimeSpan): boolean {
  return instantMs >= startMs && instantMs < endMs;
}

/** True also where one ends just as the other starts. */
export function touches(first: TimeSpan, second: TimeSpan): boolean {
  return first.startMs <= second.endMs && second.startMs <= first.endMs;
}

/** The time that any of them covers, as separate spans in order. */
function mergeSpans(spans: TimeSpan[]): TimeSpan[] {
  const merged: TimeSpan[] = [];
  for (const { startMs, endMs } of [...spans].sort(byStart)) {
    const last = merged.at(-1);
    if (last && startMs <= last.endMs) last.endMs = Math.max(last.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}

/** The time that `spans` cover and `holes` do not, as separate spans in order. */
export function subtractSpans(spans: TimeSpan[], holes: TimeSpan[]): TimeSpan[] {
  const mergedHoles = mergeSpans(holes);
  const left: TimeSpan[] = [];
  for (const span of mergeSpans(spans)) {
    let { startMs } = span;
    for (const hole of mergedHoles) {
      if (hole.startMs >= span.endMs) break;
      if (hole.startMs > startMs) left.push({ startMs, endMs: hole.startMs });
      startMs = Math.max(startMs, hole.endMs);
    }
    if (startMs < span.endMs) left.push({ startMs, endMs: span.endMs });
  }
  return left;
}

/** Puts the spans in order, and starts a new group after each gap longer than `maxGapMs`. */
export function groupByGaps<Span extends TimeSpan>(spans: Span[], maxGapMs: number): Span[][] {
  const groups: Span[][] = [];
  let coveredUntilMs = -Infinity;
  for (const span of [...spans].sort(byStart)) {
    if (span.startMs - coveredUntilMs > maxGapMs) groups.push([]);
    groups.at(-1)?.push(span);
    coveredUntilMs = Math.max(coveredUntilMs, span.endMs);
  }
  return groups;
}

/** From the earliest start to the latest end. */
export function spanAround(spans: TimeSpan[]): TimeSpan {
  return {
    startMs: Math.min(...spans.map((span) => span.startMs)),
    endMs: Math.max(...spans.map((span) => span.endMs)),
  };
}
