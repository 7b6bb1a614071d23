import type { LocalDate } from '../../domain/calendar';
import type { Services } from '../services';
import { readLatestBodyValue } from './read-body-values';

/** The latest day's value on or before that date. Call it outside any transaction. */
export async function readBodyWeightKgOn(
  services: Services,
  date: LocalDate,
): Promise<number | null> {
  const latest = await readLatestBodyValue(services, 'weight', date);
  return latest?.value ?? null;
}
