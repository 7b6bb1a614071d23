import { createAthlete } from '../../dev/athlete/athlete';
import { createStandInClock } from '../../dev/stand-ins/clock';
import { createStandInHealthStore } from '../../dev/stand-ins/health-store';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/durations';
import { allScoreValues, syncAll, syncedApp } from '../support/health';
import { HOME_ZONE, NOW, onboardedApp } from '../support/services';

const athleteAt = (instant, days) =>
  createAthlete({ seed: 1, days, clock: createStandInClock(instant, HOME_ZONE) });

test('a past day has the same samples whenever it is read', () => {
  const startMs = Date.parse('2027-01-04');
  const day = { startMs, endMs: startMs + MS_PER_DAY };
  const samples = athleteAt(NOW, 10).read('heart_rate', day);
  expect(samples.length).toBeGreaterThan(200);
  expect(athleteAt('2027-06-01T08:00Z', 3650).read('heart_rate', day)).toEqual(samples);
});

test('no sample ends in the future', () => {
  const endsMs = athleteAt(NOW, 2)
    .readAll()
    .map((sample) => sample.endMs ?? sample.startMs);
  expect(Math.max(...endsMs)).toBeLessThanOrEqual(Date.parse(NOW));
});

test('syncing as the days go by gives the scores of one sync at the end', async () => {
  const clock = createStandInClock(NOW, 'America/Los_Angeles');
  const athlete = createAthlete({ seed: 1, days: 16, clock });
  const services = await onboardedApp({
    clock,
    healthStore: createStandInHealthStore({ athlete }),
  });
  for (let refresh = 0; refresh < 12; refresh++) {
    clock.advance(7 * MS_PER_HOUR);
    await syncAll(services);
  }
  const syncedOnce = await syncedApp(athlete.readAll(), { clock });
  expect(await allScoreValues(services)).toEqual(await allScoreValues(syncedOnce));
});
