import { memoize } from 'es-toolkit';
import { SaxesParser } from 'saxes';

import type { HealthSample, Source } from '../../src/domain/health/samples';
import { isKnownZone, type Zone } from '../../src/domain/zoned-time';
import { toSample, type Attributes } from './export-records';
import { parseExportTime, printedZoneOf } from './export-time';

const NOT_AN_EXPORT = 'This is not an Apple Health export: it does not start with <HealthData>.';

export interface HealthExport {
  exportedAtMs: number;
  /** The phone's offset at that moment. */
  zone: Zone;
  birthYear: number | null;
  samples: HealthSample[];
}

export async function readExport(xml: AsyncIterable<string>): Promise<HealthExport> {
  const samples: HealthSample[] = [];
  const sources = new Map<string, Source>();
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
  return {
    exportedAtMs: parseExportTime(header.exportDate),
    zone: printedZoneOf(header.exportDate),
    birthYear: Number.parseInt(header.dateOfBirth ?? '', 10) || null,
    samples,
  };
}
