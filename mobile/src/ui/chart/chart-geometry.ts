import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { minBy, uniq } from 'es-toolkit';

import {
  addDays,
  daysBetween,
  toDayNumber,
  type DateRange,
  type LocalDate,
} from '../../domain/calendar';
import type { DatedValue } from '../../domain/daily-series';

export const PLOT_HEIGHT = 190;
export const VALUE_AXIS_WIDTH = 36;
/** Keeps a dot at the edge from being cut off. */
const PLOT_INSET = 7;
const VALUE_TICK_COUNT = 4;

export interface ChartScales {
  x(date: LocalDate): number;
  y(value: number): number;
  valueTicks: number[];
  dateTicks: LocalDate[];
}

export function extentOf(values: number[]): [number, number] {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  return highest - lowest < 1 ? [lowest - 0.5, highest + 0.5] : [lowest, highest];
}

export function createScales(
  range: DateRange,
  extent: [number, number],
  plotWidth: number,
): ChartScales {
  const byDay = scaleLinear(
    [toDayNumber(range.from), toDayNumber(range.to)],
    [PLOT_INSET, plotWidth - PLOT_INSET],
  );
  const byValue = scaleLinear(extent, [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]).nice(
    VALUE_TICK_COUNT,
  );
  const middleDate = addDays(range.from, Math.round(daysBetween(range.from, range.to) / 2));
  return {
    x: (date) => byDay(toDayNumber(date)),
    y: byValue,
    valueTicks: byValue.ticks(VALUE_TICK_COUNT),
    dateTicks: uniq([range.from, middleDate, range.to]),
  };
}

function unbrokenRuns(points: DatedValue[], maxGapDays: number): DatedValue[][] {
  const runs: DatedValue[][] = [];
  for (const point of points) {
    const run = runs.at(-1) ?? [];
    const previous = run.at(-1);
    if (previous && daysBetween(previous.date, point.date) <= maxGapDays) run.push(point);
    else runs.push([point]);
  }
  return runs;
}

/** An SVG path through the points, lifted wherever two are more than `maxGapDays` apart. */
export function linePath(points: DatedValue[], maxGapDays: number, scales: ChartScales): string {
  const trace = line<DatedValue>(
    (point) => scales.x(point.date),
    (point) => scales.y(point.value),
  ).curve(curveMonotoneX);
  return unbrokenRuns(points, maxGapDays)
    .map((run) => trace(run))
    .join('');
}

/** The ground under `linePath`, with the same gaps. */
export function areaPath(points: DatedValue[], maxGapDays: number, scales: ChartScales): string {
  const shade = area<DatedValue>()
    .x((point) => scales.x(point.date))
    .y0(PLOT_HEIGHT - PLOT_INSET)
    .y1((point) => scales.y(point.value))
    .curve(curveMonotoneX);
  return unbrokenRuns(points, maxGapDays)
    .map((run) => shade(run))
    .join('');
}

/** Lines of almost no length, which round caps draw as dots: one native view for a whole year. */
export function dotsPath(points: DatedValue[], scales: ChartScales): string {
  return points.map(({ date, value }) => `M${scales.x(date)},${scales.y(value)}h0.01`).join('');
}

export function nearestPoint(
  points: DatedValue[],
  touchX: number,
  scales: ChartScales,
): DatedValue | undefined {
  return minBy(points, (point) => Math.abs(scales.x(point.date) - touchX));
}
