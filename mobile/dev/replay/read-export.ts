import { memoize, sortBy } from 'es-toolkit';
import { SaxesParser } from 'saxes';

import type { HealthSample, Source } from '../../src/domain/health/samples';
import { utcDayOf } from '../../src/domain/health/utc-days';
import type { ZoneChange } from '../../src/domain/health/zone-history';
import { isKnownZone, type Zone } from '../../src/domain/zoned-time';
import { toSample, type Attributes } from './export-records';
import { parseExportTime } from './export-time';

const NOT_AN_EXPORT = 'This is not an Apple Health export: it does not start with <HealthData>.';

/** iOS 16 repeats an attribute of workouts, and notes are written with their control characters. */
const APPLES_OWN_FAULT = /duplicate attribute|disallowed character\.$/;

export interface HealthExport {
  exportedAtMs: number;
  /** The phone's offset at that moment. */
  zone: Zone;
  /** The offsets printed with heart rate, oldest first. They stand in for the phone's zones. */
  printedOffsets: ZoneChange[];
  birthYear: number | null;
  samples: HealthSample[];
}

/** Records come in no order, so each day's first use of each offset is kept. */
function noteOffset(firstUses: Map<string, ZoneChange>, { startDate }: Attributes): void {
  const { instantMs, zone } = parseExportTime(startDate);
  const key = `${utcDayOf(instantMs)} ${zone}`;
  const firstMs = firstUses.get(key)?.fromMs ?? Infinity;
  if (instantMs < firstMs) firstUses.set(key, { fromMs: instantMs, zone });
}

export async function readExport(xml: AsyncIterable<string>): Promise<HealthExport> {
  const samples: HealthSample[] = [];
  const sources = new Map<string, Source>();
  const offsets = new Map<string, ZoneChange>();
  const header: Attributes = {};
  let hasRoot = false;
  let openSample: HealthSample | null = null;

  // The parser's strings are slices that keep their whole piece of the file in memory, so each
  // zone's first string is reused.
  const knownZone = memoize((name: string) => (isKnownZone(name) ? name : null));

  function readElement(name: string, attributes: Attributes): void {
    if (name === 'Record') {
      openSample = toSample(attributes, sources);
      if (openSample) samples.push(openSample);
      if (openSample?.type === 'heart_rate') noteOffset(offsets, attributes);
    } else if (name === 'MetadataEntry' && attributes.key === 'HKTimeZone') {
      const zone = knownZone(attributes.value ?? '');
      if (zone && openSample && openSample.type !== 'heart_rate') openSample.zone = zone;
    } else if (name === 'ExportDate') {
      header.exportDate = attributes.value;
    } else if (name === 'Me') {
      header.dateOfBirth = attributes.HKCharacteristicTypeIdentifierDateOfBirth;
    }
  }

  const parser = new SaxesParser();
  parser.on('error', (error) => {
    if (hasRoot && APPLES_OWN_FAULT.test(error.message)) return;
    throw new Error(hasRoot ? `The XML is broken at ${error.message}` : NOT_AN_EXPORT);
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot && name !== 'HealthData') throw new Error(NOT_AN_EXPORT);
    hasRoot = true;
    try {
      readElement(name, attributes);
    } catch (error) {
      throw new Error(`Line ${parser.line}: ${(error as Error).message}`, { cause: error });
    }
  });
  parser.on('closetag', ({ name }) => {
    if (name === 'Record') openSample = null;
  });
  for await (const piece of xml) parser.write(piece);
  parser.close();

  if (!header.exportDate) throw new Error('The export has no <ExportDate>.');
  const { instantMs: exportedAtMs, zone } = parseExportTime(header.exportDate);
  return {
    exportedAtMs,
    zone,
    printedOffsets: sortBy([...offsets.values()], ['fromMs']),
    birthYear: Number.parseInt(header.dateOfBirth ?? '', 10) || null,
    samples,
  };
}
