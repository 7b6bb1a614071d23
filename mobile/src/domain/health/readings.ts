import type { LocalDate } from '../calendar';
import { localDateAt } from '../zoned-time';
import type { Reading } from './samples';
import { midpointMsOf } from './time-spans';
import { localZoneAt, type ZoneHistory } from './zone-history';

/** Zero only for a reading that was stored twice. */
function compareReadings(first: Reading, second: Reading): number {
  return (
    first.endMs - second.endMs ||
    first.startMs - second.startMs ||
    first.value - second.value ||
    first.source.id.localeCompare(second.source.id) ||
    first.type.localeCompare(second.type)
  );
}

/** Drops zeros and repeats, and puts the latest last, in an order that arrival does not affect. */
export function cleanReadings(readings: Reading[]): Reading[] {
  const inOrder = readings
    .filter((reading) => reading.value > 0 || reading.type === 'skin_temp_delta')
    .sort(compareReadings);
  return inOrder.filter((reading, index) => {
    const next = inOrder[index + 1];
    return !next || compareReadings(reading, next) !== 0;
  });
}

export function dateOfReading(reading: Reading, zones: ZoneHistory): LocalDate {
  const midpointMs = midpointMsOf(reading);
  return localDateAt(midpointMs, localZoneAt(midpointMs, reading.zone, zones));
}
