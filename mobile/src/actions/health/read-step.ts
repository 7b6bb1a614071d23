import { compact } from 'es-toolkit';

import type { SampleType } from '../../domain/health/samples';
import type { DaysToRead } from '../../domain/health/sync-plan';
import { spanOfDays } from '../../domain/health/utc-days';
import type { HealthReader } from '../../ports/health-store';
import type { DaysRead } from '../../storage/cache/sample-rows';

async function readDays(store: HealthReader, days: DaysToRead): Promise<DaysRead | null> {
  const samples = await store.readSamples(days.type, spanOfDays(days));
  const looksRefused = samples.length === 0 && (await store.readEarliestMs(days.type)) === null;
  return looksRefused ? null : { ...days, samples };
}

/**
 * Refused access looks like an empty store. So a type with no sample at any date counts as
 * refused, and must delete nothing and save no progress.
 */
export async function readStep(
  store: HealthReader,
  step: DaysToRead[],
): Promise<{ reads: DaysRead[]; refusedTypes: SampleType[] }> {
  const reads = await Promise.all(step.map((days) => readDays(store, days)));
  const refused = step.filter((_days, index) => reads[index] === null);
  return { reads: compact(reads), refusedTypes: refused.map((days) => days.type) };
}
