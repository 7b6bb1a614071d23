import { openApp, openTab } from '../../support/screens';
import { onboardedApp, TODAY } from '../../support/services';
import { aWorkout, storeWorkouts } from '../../support/workouts';

// Modules stay loaded from one test of a file to the next, so this test has a file to itself.
const isCatalogueLoaded = () => require.resolve('../../../assets/exercises.json') in require.cache;

test('opening Today does not load the catalogue', async () => {
  const services = await onboardedApp();
  await storeWorkouts(services, [aWorkout(TODAY)]);

  await openApp(services);
  expect(isCatalogueLoaded()).toBe(false);

  await openTab('Progress');
  expect(isCatalogueLoaded()).toBe(true);
});
