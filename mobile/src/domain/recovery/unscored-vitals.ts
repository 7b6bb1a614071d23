import type { LocalDate } from '../calendar';
import type { HealthDay } from '../health/health-day';
import { createMeasureHistory } from './measure-history';

const UNSCORED_KINDS = ['spo2', 'skin_temp_delta', 'azm'] as const;

/** A value that is shown beside the scores and changes none of them. */
export interface UnscoredVital {
  kind: (typeof UNSCORED_KINDS)[number];
  value: number;
  /** Null until it has a baseline. */
  usual: number | null;
  sourceName: string | null;
}

export function unscoredVitalsOn(date: LocalDate, days: HealthDay[]): UnscoredVital[] {
  const history = createMeasureHistory(days, []);
  return UNSCORED_KINDS.flatMap((kind) =>
    history
      .measuresOn(date)
      .filter((measure) => measure.kind === kind)
      .map((measure) => ({
        kind,
        value: measure.value,
        usual: history.baselineOf(measure)?.mean ?? null,
        sourceName: measure.source?.name ?? null,
      })),
  );
}
