import { screen } from '@testing-library/react-native';

import { coachedApp } from '../support/coaching';
import { createFaultyDatabases } from '../support/faulty-databases';
import { openApp, tap } from '../support/screens';

const LINKS_TO_ONE_THING = [
  '/workout/gone',
  '/workout/gone/edit',
  '/workout/gone/summary',
  '/exercises/gone',
  '/templates/gone',
  '/templates/edit/gone',
  '/plans/gone',
];
const OTHER_SCREENS_THAT_READ = [
  '/',
  '/score/recovery',
  '/trends',
  '/workouts',
  '/exercises',
  '/templates',
  '/progress',
  '/body',
  '/body-entries/weight',
  '/coach',
  '/plans',
  '/sharing',
  '/outbox',
];

async function openWithFailingReads(url) {
  const databases = createFaultyDatabases();
  const services = await coachedApp([], { databases });
  databases.failReads();
  await openApp(services, url);
  return databases;
}

test.each([...OTHER_SCREENS_THAT_READ, ...LINKS_TO_ONE_THING])(
  '%s says so when it cannot be read',
  async (url) => {
    await openWithFailingReads(url);

    expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
  },
);

test('trying again shows the screen once it can be read', async () => {
  const databases = await openWithFailingReads('/workouts');
  databases.recover();

  await tap('Try again');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

test.each(LINKS_TO_ONE_THING)('%s says that the thing is not there', async (url) => {
  await openApp(await coachedApp(), url);

  expect(
    screen.getByRole('heading', { name: /not found|gone|deleted|no longer/i }),
  ).toBeOnTheScreen();
});
