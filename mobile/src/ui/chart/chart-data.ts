import type { DateRange } from '../../domain/calendar';
import type { DatedValue } from '../../domain/daily-series';
import type { ColorRole } from '../tokens';

export interface ChartData {
  /** What is drawn, such as "Weight". */
  title: string;
  /** Labels the value axis, such as "kg". */
  unit: string;
  range: DateRange;
  /** At least one, at most one a day, oldest first. */
  points: DatedValue[];
  color: ColorRole;
  formatValue(value: number): string;
  sevenDayAverage?: DatedValue[];
  goal?: number;
  /** Fixes the value axis, which otherwise fits the data. */
  extent?: [number, number];
  /** Points further apart than this are not joined. One day, unless given. */
  maxGapDays?: number;
  pointColor?(value: number): ColorRole;
}
