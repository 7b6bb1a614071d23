import { APPLE_FAMILY_ID, PERCENT_PER_FRACTION } from '../../src/adapters/healthkit/convert';
import { QUANTITIES, SLEEP, type Quantity } from '../../src/adapters/healthkit/identifiers';
import { SECONDS_PER_MINUTE } from '../../src/domain/durations';
import type { HealthSample, Reading, SleepSample, Source } from '../../src/domain/health/samples';
import { toKg } from '../../src/domain/units';
import { parseExportTime } from './export-time';

export type Attributes = Record<string, string | undefined>;

const POUNDS_PER_STONE = 14;

export const STAGE_BY_VALUE = new Map<string | undefined, SleepSample['stage']>([
  ['HKCategoryValueSleepAnalysisInBed', 'in_bed'],
  ['HKCategoryValueSleepAnalysisAwake', 'awake'],
  ['HKCategoryValueSleepAnalysisAsleep', 'asleep'],
  ['HKCategoryValueSleepAnalysisAsleepUnspecified', 'asleep'],
  ['HKCategoryValueSleepAnalysisAsleepCore', 'light'],
  ['HKCategoryValueSleepAnalysisAsleepDeep', 'deep'],
  ['HKCategoryValueSleepAnalysisAsleepREM', 'rem'],
]);

/** An export is in the units that its owner prefers. These turn each into the app's own. */
const FACTORS: Record<Quantity['unit'], Record<string, number>> = {
  'count/min': { 'count/min': 1, 'count/s': SECONDS_PER_MINUTE },
  ms: { ms: 1 },
  kg: { kg: 1, g: 0.001, lb: toKg(1, 'lb'), st: toKg(POUNDS_PER_STONE, 'lb') },
  '%': { '%': PERCENT_PER_FRACTION },
};

// An export has no bundle ids, so Apple's devices are known by their names or their maker.
const APPLE_DEVICE_NAME = /Apple\sWatch|iPhone/;
const APPLE_AS_MAKER = /manufacturer:Apple\b/;

function valueOf({ value = '', unit = '' }: Attributes, quantity: Quantity): number {
  const factor = FACTORS[quantity.unit][unit];
  if (factor === undefined) throw new Error(`"${unit}" is not a unit of ${quantity.identifier}.`);
  const amount = Number(value.replace(',', '.'));
  if (value === '' || !Number.isFinite(amount)) throw new Error(`"${value}" is not a number.`);
  return amount * factor;
}

/** One object per name, so that a single record that names Apple as maker marks them all. */
function sourceOf(
  { sourceName = '', device = '' }: Attributes,
  known: Map<string, Source>,
): Source {
  const source = known.get(sourceName) ?? {
    id: sourceName,
    familyId: sourceName,
    name: sourceName,
  };
  known.set(source.id, source);
  if (APPLE_DEVICE_NAME.test(sourceName) || APPLE_AS_MAKER.test(device)) {
    source.familyId = APPLE_FAMILY_ID;
  }
  return source;
}

function sharedFields(
  record: Attributes,
  sources: Map<string, Source>,
): Omit<Reading, 'type' | 'value'> {
  const start = parseExportTime(record.startDate);
  const end = parseExportTime(record.endDate);
  return {
    startMs: start.instantMs,
    endMs: end.instantMs,
    zone: end.zone,
    source: sourceOf(record, sources),
  };
}

/** Null for a record of a type that the app does not read. */
export function toSample(record: Attributes, sources: Map<string, Source>): HealthSample | null {
  if (record.type === SLEEP) {
    const stage = STAGE_BY_VALUE.get(record.value);
    if (!stage) throw new Error(`"${record.value}" is not a sleep stage.`);
    return { type: 'sleep', stage, ...sharedFields(record, sources) };
  }

  const quantity = QUANTITIES.find(({ identifier }) => identifier === record.type);
  if (!quantity) return null;
  const value = valueOf(record, quantity);
  const fields = sharedFields(record, sources);
  if (quantity.type !== 'heart_rate') return { type: quantity.type, value, ...fields };
  return { type: 'heart_rate', startMs: fields.startMs, bpm: value };
}
