import { chunk, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { WATCH } from '../../../dev/athlete/sources';
import { createStandInClock } from '../../../dev/stand-ins/clock';
import { addDays, datesIn } from '../../../src/domain/calendar';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/durations';
import { ordinaryNights, RING, scoresOn, syncAll, syncedApp } from '../../support/health';
import { NOW, TODAY } from '../../support/services';

const ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Kiritimati', '-12:00', '+05:45'];
const STARTING_POINTS = { sleep: 0, recovery: 50, strain: 0 };
const FEWER_RUNS = { numRuns: 25 };

/** So that Recovery has baselines by the time that the arbitrary samples start. */
const EARLIER_NIGHTS = ordinaryNights(15, { lastDate: addDays(TODAY, -3) });

const anyStartMs = fc
  .noBias(fc.integer({ min: 0, max: 4 * MINUTES_PER_DAY }))
  .map((minutesAgo) => Date.parse(NOW) - minutesAgo * MS_PER_MINUTE);

const anySampleWith = (fields) =>
  fc
    .record({
      startMs: anyStartMs,
      minutes: fc.integer({ min: 0, max: 17 * 60 }),
      source: fc.constantFrom(WATCH, RING),
      zone: fc.constantFrom(null, ...ZONES),
      ...fields,
    })
    .map(({ minutes, ...sample }) => ({
      ...sample,
      endMs: sample.startMs + minutes * MS_PER_MINUTE,
    }));

const anySleepSample = anySampleWith({
  type: fc.constant('sleep'),
  stage: fc.constantFrom('in_bed', 'awake', 'asleep', 'light', 'deep', 'rem'),
});

const anyReading = anySampleWith({
  type: fc.constantFrom('hrv_sdnn', 'hrv_rmssd', 'resting_hr', 'resp_rate'),
  value: fc.integer({ min: 0, max: 900 }).map((tenths) => tenths / 10),
});

const anyHeartRateRun = fc
  .tuple(anyStartMs, fc.array(fc.integer({ min: 0, max: 300 }), { minLength: 20, maxLength: 60 }))
  .map(([fromMs, rates]) =>
    rates.map((bpm, index) => ({ type: 'heart_rate', startMs: fromMs + index * 20_000, bpm })),
  );

const anySamples = fc
  .array(fc.oneof(anySleepSample, anyReading, anyHeartRateRun), { minLength: 15, maxLength: 40 })
  .map((samples) => [...EARLIER_NIGHTS, ...samples.flat()]);

const withShuffledCopy = anySamples.chain((samples) =>
  fc.tuple(fc.constant(samples), fc.shuffledSubarray(samples, { minLength: samples.length })),
);

const anyZone = fc.constantFrom(...ZONES);
const appIn = (zone, samples) => syncedApp(samples, { clock: createStandInClock(NOW, zone) });

async function recentScores(services) {
  const dates = datesIn({ from: addDays(TODAY, -20), to: addDays(TODAY, 2) });
  const days = await Promise.all(dates.map((date) => scoresOn(services, date)));
  return days.flatMap((day) => Object.values(day));
}

function forEveryReadyScore(check) {
  const property = fc.asyncProperty(anyZone, anySamples, async (zone, samples) => {
    const scores = await recentScores(await appIn(zone, samples));
    scores.filter((score) => score.status === 'ready').forEach(check);
  });
  return fc.assert(property, FEWER_RUNS);
}

test('scores are whole numbers from 0 to 100', () =>
  forEveryReadyScore(({ value }) => {
    expect(Number.isInteger(value) && value >= 0 && value <= 100).toBe(true);
  }));

test('the whole points shown add up to the score', () =>
  forEveryReadyScore(({ kind, value, factors }) => {
    expect(factors.every((factor) => Number.isInteger(factor.deltaPoints))).toBe(true);
    expect(STARTING_POINTS[kind] + sumBy(factors, (factor) => factor.deltaPoints)).toBe(value);
  }));

test('the order and repetition of samples change nothing', () => {
  const property = fc.asyncProperty(
    anyZone,
    withShuffledCopy,
    async (zone, [samples, shuffled]) => {
      const repeated = [...shuffled, ...shuffled.slice(0, shuffled.length / 2)];
      const expected = await recentScores(await appIn(zone, samples));
      expect(await recentScores(await appIn(zone, repeated))).toEqual(expected);
    },
  );
  return fc.assert(property, FEWER_RUNS);
});

test('adding samples sync by sync gives what one full sync gives', () => {
  const property = fc.asyncProperty(
    anyZone,
    withShuffledCopy,
    async (zone, [samples, shuffled]) => {
      // The last few arrive one by one, because a small change re-reads the fewest days.
      const latecomers = shuffled.filter((sample) => sample.type !== 'heart_rate').slice(0, 8);
      const others = shuffled.filter((sample) => !latecomers.includes(sample));
      const services = await appIn(zone, []);
      for (const arrivals of [...chunk(others, 200), ...chunk(latecomers, 1)]) {
        services.healthStore.add(arrivals);
        await syncAll(services);
      }
      expect(await recentScores(services)).toEqual(await recentScores(await appIn(zone, samples)));
    },
  );
  return fc.assert(property, FEWER_RUNS);
});
