import type { LocalDate } from '../../domain/calendar';
import { readLatestBodyEntry } from '../../storage/log/body/entries';
import type { Services } from '../services';

/** The latest day's value on or before that date. Call it outside any transaction. */
export async function readBodyWeightKgOn(
  services: Services,
  date: LocalDate,
): Promise<number | null> {
  const latest = await readLatestBodyEntry(services.log, 'weight', date);
  return latest?.value ?? null;
}
