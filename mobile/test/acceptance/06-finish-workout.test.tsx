import { MS_PER_MINUTE } from '../../src/domain/durations';
import { heartRate, scoresOn, syncedApp } from '../support/health';
import { openApp, tap } from '../support/screens';
import { logBenchSet, startEmptyWithBench } from '../support/workout-screens';

test('Check 6: a finished workout is in the health store with its duration, and Strain rises', async () => {
  const services = await syncedApp(heartRate(120, '08:00', 20));
  const strainBefore = (await scoresOn(services)).strain.value;
  await openApp(services, '/workouts');
  await startEmptyWithBench();
  await logBenchSet(1, '100', '10');
  services.clock.advance(45 * MS_PER_MINUTE);

  await tap('Finish');

  const copies = [...services.healthStore.workouts.values()];
  expect(copies.map(({ startMs, endMs }) => endMs - startMs)).toEqual([45 * MS_PER_MINUTE]);
  expect((await scoresOn(services)).strain.value).toBeGreaterThan(strainBefore);
});
