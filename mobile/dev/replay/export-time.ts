import type { Zone } from '../../src/domain/zoned-time';

const EXPORT_TIME = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d) ([+-]\d\d)(\d\d)$/;

export function parseExportTime(text = ''): number {
  const instantMs = EXPORT_TIME.test(text)
    ? Date.parse(text.replace(EXPORT_TIME, '$1T$2$3:$4'))
    : NaN;
  if (Number.isNaN(instantMs)) {
    throw new Error(`"${text}" is not a time such as 2027-01-07 06:30:00 +0100.`);
  }
  return instantMs;
}

export function printedZoneOf(text = ''): Zone {
  return text.replace(EXPORT_TIME, '$3:$4');
}
