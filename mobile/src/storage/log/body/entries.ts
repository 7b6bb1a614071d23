import type { BodyEntry, BodyMetric } from '../../../domain/body/body-metric';
import type { DateRange, LocalDate } from '../../../domain/calendar';
import type { DatedValue } from '../../../domain/daily-series';
import type { Log } from '../log';

/** Oldest first. */
export function readBodyEntries(
  log: Log,
  metric: BodyMetric,
  { from, to }: DateRange,
): Promise<DatedValue[]> {
  return log
    .selectFrom('bodyEntries')
    .select(['date', 'value'])
    .where('metric', '=', metric)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();
}

/** Newest first. */
export function readNewestBodyEntries(
  log: Log,
  metric: BodyMetric,
  count: number,
): Promise<BodyEntry[]> {
  return log
    .selectFrom('bodyEntries')
    .selectAll()
    .where('metric', '=', metric)
    .orderBy('date', 'desc')
    .limit(count)
    .execute();
}

export async function readLatestBodyEntry(
  log: Log,
  metric: BodyMetric,
  onOrBefore: LocalDate,
): Promise<DatedValue | null> {
  const entry = await log
    .selectFrom('bodyEntries')
    .select(['date', 'value'])
    .where('metric', '=', metric)
    .where('date', '<=', onOrBefore)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return entry ?? null;
}

/** Replaces that day's entry, if there is one. */
export async function writeBodyEntry(log: Log, entry: BodyEntry): Promise<void> {
  await log.replaceInto('bodyEntries').values(entry).execute();
}

export async function removeBodyEntry(
  log: Log,
  metric: BodyMetric,
  date: LocalDate,
): Promise<void> {
  await log
    .deleteFrom('bodyEntries')
    .where('metric', '=', metric)
    .where('date', '=', date)
    .execute();
}
