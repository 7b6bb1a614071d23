import { identifierOf, quantityOf } from '../../src/adapters/healthkit/identifiers';
import { PERCENT_PER_FRACTION } from '../../src/adapters/healthkit/convert';
import type { HealthSample } from '../../src/domain/health/samples';
import { STAGE_BY_VALUE } from '../replay/export-records';
import { WATCH } from './sources';

const VALUE_BY_STAGE = new Map([...STAGE_BY_VALUE].map(([value, stage]) => [stage, value]));

const WATCH_DEVICE =
  '&lt;&lt;HKDevice: 0x283a1c0f0&gt;, name:Apple Watch, manufacturer:Apple Inc., model:Watch, hardware:Watch7,1, software:11.2&gt;';

function printTime(instantMs: number): string {
  return `${new Date(instantMs).toISOString().replace('T', ' ').slice(0, -'.000Z'.length)} +0000`;
}

function measurementOf(sample: HealthSample): string {
  if (sample.type === 'sleep') return `value="${VALUE_BY_STAGE.get(sample.stage)}"`;
  const { unit } = quantityOf(sample.type);
  const value = sample.type === 'heart_rate' ? sample.bpm : sample.value;
  return `unit="${unit}" value="${unit === '%' ? value / PERCENT_PER_FRACTION : value}"`;
}

function recordOf(sample: HealthSample): string {
  const { source, endMs, zone } =
    sample.type === 'heart_rate' ? { source: WATCH, endMs: sample.startMs, zone: null } : sample;
  const attributes = [
    `type="${identifierOf(sample.type)}" sourceName="${source.name}" sourceVersion="11.2"`,
    source === WATCH ? `device="${WATCH_DEVICE}"` : '',
    `creationDate="${printTime(endMs)}"`,
    `startDate="${printTime(sample.startMs)}" endDate="${printTime(endMs)}"`,
    measurementOf(sample),
  ];
  const metadata = zone
    ? `key="HKTimeZone" value="${zone}"`
    : 'key="HKMetadataKeyHeartRateMotionContext" value="0"';
  return ` <Record ${attributes.join(' ')}>\n  <MetadataEntry ${metadata}/>\n </Record>\n`;
}

/** Samples as the Health app would export them, piece by piece. */
export function* exportXml(samples: HealthSample[], exportedAtMs: number): Generator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<HealthData locale="en_GB">\n';
  yield ` <ExportDate value="${printTime(exportedAtMs)}"/>\n`;
  for (const sample of samples) yield recordOf(sample);
  yield '</HealthData>\n';
}
