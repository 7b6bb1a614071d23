import { createAthlete } from '../../../dev/athlete/athlete';
import { createStandInClock } from '../../../dev/stand-ins/clock';
import { allScoreValues } from '../../support/health';
import { appSyncedThrough, HEALTH_STORES } from '../../support/health-stores';
import { HOME_ZONE, NOW } from '../../support/services';

/** Reaches back past the night in October on which London's clocks change. */
const DAYS = 80;

/** RMSSD is the one kind of HRV that every store holds. */
const asRmssd = (sample) =>
  sample.type === 'hrv_sdnn' ? { ...sample, type: 'hrv_rmssd' } : sample;

test('an athlete’s days give the same scores through every store', async () => {
  const clock = createStandInClock(NOW, HOME_ZONE);
  const samples = createAthlete({ seed: 7, days: DAYS, clock }).readAll().map(asRmssd);

  const [throughStandIn, ...throughAdapters] = await Promise.all(
    HEALTH_STORES.map(async ([, createStore]) =>
      allScoreValues(await appSyncedThrough(createStore, samples)),
    ),
  );

  expect(throughStandIn.filter(({ recovery }) => recovery !== null).length).toBeGreaterThan(50);
  expect(throughAdapters).toEqual([throughStandIn, throughStandIn]);
});
