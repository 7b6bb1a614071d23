import { saveBodyEntry } from '../../src/actions/body/body-entries';
import { datesIn, daysEndingOn } from '../../src/domain/calendar';
import { TODAY } from './services';

/** One value a day up to today. `valueOn` gets 0 for the first day. */
export function daysUpToToday(dayCount, valueOn) {
  return datesIn(daysEndingOn(TODAY, dayCount)).map((date, day) => ({ date, value: valueOn(day) }));
}

export async function enterWeights(services, days) {
  for (const day of days) await saveBodyEntry(services, { metric: 'weight', ...day });
}
