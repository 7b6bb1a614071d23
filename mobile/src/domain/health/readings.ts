import { sortBy, uniqBy } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import { localDateAt } from '../zoned-time';
import type { Reading } from './samples';
import { midpointMsOf } from './time-spans';
import { localZoneAt, type ZoneHistory } from './zone-history';

/** Drops zeros and repeats, and puts the latest last, in an order that arrival does not affect. */
export function cleanReadings(readings: Reading[]): Reading[] {
  const distinct = uniqBy(
    readings.filter((reading) => reading.value > 0 || reading.type === 'skin_temp_delta'),
    ({ type, source, startMs, endMs, value }) =>
      `${type} ${source.id} ${startMs} ${endMs} ${value}`,
  );
  return sortBy(distinct, ['endMs', 'startMs', 'value', (reading) => reading.source.id]);
}

export function dateOfReading(reading: Reading, zones: ZoneHistory): LocalDate {
  const midpointMs = midpointMsOf(reading);
  return localDateAt(midpointMs, localZoneAt(midpointMs, reading.zone, zones));
}
