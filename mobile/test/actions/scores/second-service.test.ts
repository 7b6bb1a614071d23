import { rescore } from '../../../src/actions/scores/rescore';
import { datesIn, daysEndingOn } from '../../../src/domain/calendar';
import {
  removeSecondServiceValues,
  replaceSecondServiceValues,
} from '../../../src/storage/cache/second-service-values';
import { readUnscoredVitals } from '../../../src/storage/cache/unscored-vitals';
import { ordinaryNights, scoresOn, syncedApp } from '../../support/health';
import { TODAY } from '../../support/services';

const RANGE = daysEndingOn(TODAY, 20);

async function appWithDailyValues(kind, usualValue, todaysValue) {
  const services = await syncedApp(ordinaryNights(20));
  const values = datesIn(RANGE).map((date) => ({
    date,
    value: date === TODAY ? todaysValue : usualValue,
  }));
  await replaceSecondServiceValues(services.cache, kind, RANGE, values);
  await rescore(services);
  return services;
}

test('the second service’s HRV feeds Recovery on its own baseline', async () => {
  const { recovery } = await scoresOn(await appWithDailyValues('hrv_rmssd', 80, 82));
  expect(recovery.value).toBe(62);
  expect(recovery.factors[0]).toMatchObject({ sourceName: 'Google Health', baseline: 80 });
});

test('removing its values brings back the health store’s scores', async () => {
  const services = await appWithDailyValues('hrv_rmssd', 80, 82);
  await removeSecondServiceValues(services.cache);
  await rescore(services);
  expect((await scoresOn(services)).recovery.value).toBe(50);
});

test.each(['spo2', 'skin_temp_delta', 'azm'])(
  '%s is given beside its usual value and changes no score',
  async (kind) => {
    const services = await appWithDailyValues(kind, 97, 91);
    expect(await readUnscoredVitals(services.cache, TODAY)).toEqual([
      { kind, value: 91, usual: 97, sourceName: 'Google Health' },
    ]);
    expect((await scoresOn(services)).recovery.value).toBe(50);
  },
);
