import type { BodyEntry, BodyMetric } from '../../domain/body/body-metric';
import { checkBodyValue } from '../../domain/body/body-value';
import type { LocalDate } from '../../domain/calendar';
import { UserError } from '../../domain/user-error';
import { removeBodyEntry, writeBodyEntry } from '../../storage/log/body/entries';
import type { Services } from '../services';
import { todayOn } from '../today';

/** Replaces any entry on its date. A correction also gives the date that the entry had before. */
export async function saveBodyEntry(
  services: Services,
  entry: BodyEntry,
  formerDate?: LocalDate,
): Promise<void> {
  checkBodyValue(entry.metric, entry.value, services.settings.getState().unit);
  if (entry.date > todayOn(services.clock)) {
    throw new UserError('Choose today or an earlier date.');
  }
  await services.log.transaction().execute(async (transaction) => {
    if (formerDate) await removeBodyEntry(transaction, entry.metric, formerDate);
    await writeBodyEntry(transaction, entry);
  });
  services.changes.announce('body');
}

export async function deleteBodyEntry(
  services: Services,
  metric: BodyMetric,
  date: LocalDate,
): Promise<void> {
  await removeBodyEntry(services.log, metric, date);
  services.changes.announce('body');
}
