import { addDays, type LocalDate } from '../../domain/calendar';
import { LONGEST_BASELINE_DAYS } from '../../domain/recovery/baseline';
import { unscoredVitalsOn, type UnscoredVital } from '../../domain/recovery/unscored-vitals';
import type { Cache } from './cache';
import { readHealthDays } from './health-days';

/** A date's blood oxygen, skin temperature and zone minutes, from each source that has them. */
export async function readUnscoredVitals(cache: Cache, date: LocalDate): Promise<UnscoredVital[]> {
  const withBaseline = { from: addDays(date, -LONGEST_BASELINE_DAYS), to: date };
  return unscoredVitalsOn(date, await readHealthDays(cache, withBaseline));
}
