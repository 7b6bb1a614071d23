import { groupBy, meanBy } from 'es-toolkit';

import { isAllowedBodyValue } from '../body/body-value';
import type { DateRange } from '../calendar';
import type { DatedValue } from '../daily-series';
import { cleanReadings, dateOfReading } from './readings';
import { BODY_TYPES, type BodyType, type Reading } from './samples';
import type { ZoneHistory } from './zone-history';

export interface BodyMean extends DatedValue {
  type: BodyType;
}

/**
 * The mean weight, body fat and lean mass of each of the dates that has any. What could not be
 * typed in is left out, such as the 1,800% of an app that writes 18 where a fraction belongs.
 */
export function bodyMeans(dates: DateRange, readings: Reading[], zones: ZoneHistory): BodyMean[] {
  return BODY_TYPES.flatMap((type) => {
    const ofType = cleanReadings(
      readings.filter(
        (reading) => reading.type === type && isAllowedBodyValue(type, reading.value),
      ),
    );
    return Object.entries(groupBy(ofType, (reading) => dateOfReading(reading, zones)))
      .filter(([date]) => date >= dates.from && date <= dates.to)
      .map(([date, ofDate]) => ({ type, date, value: meanBy(ofDate, (reading) => reading.value) }));
  });
}
