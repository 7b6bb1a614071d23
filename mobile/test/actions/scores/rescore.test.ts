import { createStandInClock } from '../../../dev/stand-ins/clock';
import { rescore } from '../../../src/actions/scores/rescore';
import { addDays } from '../../../src/domain/calendar';
import {
  BEFORE_ALL_DATES,
  readPendingRescore,
  requestRescore,
} from '../../../src/storage/rescore-requests';
import { allScoreValues, ordinaryNights, scoresOn, syncedApp } from '../../support/health';
import { NOW, TODAY } from '../../support/services';
import { aWorkout, storeWorkouts } from '../../support/workouts';

async function appWithNewSleepNeed(nightCount) {
  const services = await syncedApp(ordinaryNights(nightCount), {
    clock: createStandInClock(NOW, 'UTC'),
  });
  services.settings.setState({ sleepNeedMin: 600 });
  await requestRescore(services.log, BEFORE_ALL_DATES);
  return services;
}

test('a request in the log scores every day from its date on, and is then cleared', async () => {
  const services = await appWithNewSleepNeed(200);
  await rescore(services);
  expect((await allScoreValues(services)).map((day) => day.sleep)).toEqual(Array(200).fill(90));
  expect(await readPendingRescore(services.log)).toBeNull();
});

test('the newest dates are scored before the first pause, and the oldest after it', async () => {
  const services = await appWithNewSleepNeed(200);
  let valuesAtPause;
  services.clock.pause = async () => (valuesAtPause ??= await allScoreValues(services));
  await rescore(services);
  expect([valuesAtPause.at(0).sleep, valuesAtPause.at(-1).sleep]).toEqual([100, 90]);
});

test('a request that arrives during scoring is kept', async () => {
  const services = await appWithNewSleepNeed(200);
  services.clock.pause = () => requestRescore(services.log, TODAY);
  await rescore(services);
  expect(await readPendingRescore(services.log)).toMatchObject({ fromDate: TODAY });
});

test('screens are told only when something was scored', async () => {
  const services = await appWithNewSleepNeed(3);
  const listener = jest.fn();
  services.changes.subscribe(listener);
  await rescore(services);
  await rescore(services);
  expect(listener.mock.calls).toEqual([[['scores']]]);
});

test('a workout from before any health data has a Strain', async () => {
  const services = await appWithNewSleepNeed(3);
  const yearsAgo = addDays(TODAY, -2000);
  await storeWorkouts(services, [aWorkout(yearsAgo)]);
  await rescore(services);
  expect((await scoresOn(services, yearsAgo)).strain).toMatchObject({ status: 'ready', zones: [] });
});
