// Records as react-native-health-connect 4.1.3 sends them, going by its Kotlin source.
import { offsetMsAt } from '../../src/domain/zone-offset';

const POUNDS_PER_KG = 2.20462;
const STAGE_NUMBERS = { awake: 1, asleep: 2, light: 4, deep: 5, rem: 6 };

const timeOf = (instantMs) => new Date(instantMs).toISOString();
const massOf = (kg) => ({ inKilograms: kg, inGrams: kg * 1000, inPounds: kg * POUNDS_PER_KG });

const INSTANT_FIELDS = {
  hrv_rmssd: (ms) => ({ recordType: 'HeartRateVariabilityRmssd', heartRateVariabilityMillis: ms }),
  resting_hr: (beatsPerMinute) => ({ recordType: 'RestingHeartRate', beatsPerMinute }),
  resp_rate: (rate) => ({ recordType: 'RespiratoryRate', rate }),
  spo2: (percentage) => ({ recordType: 'OxygenSaturation', percentage }),
  weight: (kg) => ({ recordType: 'Weight', weight: massOf(kg) }),
  body_fat: (percentage) => ({ recordType: 'BodyFat', percentage }),
  lean_mass: (kg) => ({ recordType: 'LeanBodyMass', mass: massOf(kg) }),
};

function zoneOffset(totalSeconds) {
  const hoursAndMinutes = timeOf(Math.abs(totalSeconds) * 1000).slice(11, 16);
  const sign = totalSeconds < 0 ? '-' : '+';
  return { id: totalSeconds === 0 ? 'Z' : sign + hoursAndMinutes, totalSeconds };
}

/** A record that holds just that sample. */
export function toRecord({ type, startMs, endMs, source, zone, ...sample }) {
  const offsetAt = (instantMs) => (zone ? zoneOffset(offsetMsAt(instantMs, zone) / 1000) : null);
  const metadata = { dataOrigin: source?.id ?? 'com.example.watch', device: null };
  const time = timeOf(startMs);
  const times = { startTime: time, endTime: timeOf(type === 'sleep' ? endMs : startMs + 1) };
  const series = {
    ...times,
    startZoneOffset: offsetAt(startMs),
    endZoneOffset: offsetAt(endMs),
    metadata,
  };
  switch (type) {
    case 'sleep': {
      const stages = [{ ...times, stage: STAGE_NUMBERS[sample.stage] }];
      return { recordType: 'SleepSession', ...series, stages };
    }
    case 'heart_rate':
      return {
        recordType: 'HeartRate',
        ...series,
        samples: [{ time, beatsPerMinute: sample.bpm }],
      };
    case 'skin_temp_delta': {
      const delta = { inCelsius: sample.value, inFahrenheit: sample.value * 1.8 };
      return { recordType: 'SkinTemperature', ...series, deltas: [{ time, delta }] };
    }
    default:
      return {
        ...INSTANT_FIELDS[type](sample.value),
        time,
        zoneOffset: offsetAt(startMs),
        metadata,
      };
  }
}
