import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createStandInHealthStore } from '../../dev/stand-ins/health-store';
import { addDays } from '../../src/domain/calendar';
import { MS_PER_MINUTE } from '../../src/domain/durations';
import { night, ordinaryNights, syncedApp, YESTERDAY } from '../support/health';
import { openApp, passTime, pick, settle, tap } from '../support/screens';
import { onboardedApp, TODAY } from '../support/services';

const sleepRing = () => screen.getByRole('button', { name: /^Sleep score/ });
const shortNightOn = (date) => night(date, { to: '03:00' });

test('the arrow goes to the day before', async () => {
  await openApp(await syncedApp([...shortNightOn(YESTERDAY), ...night(TODAY)]));

  await tap('Previous day');

  expect(screen.getByText('You slept 4h less than you need.')).toBeOnTheScreen();
});

test('the date picker goes to any earlier day', async () => {
  await openApp(await syncedApp([...shortNightOn('2026-12-20'), ...night(TODAY)]));

  await tap(/Jan/);
  await pick('date', '2026-12-20T12:00');

  expect(sleepRing()).toHaveAccessibleName('Sleep score, 75 of 100');
});

test('a night without the wearable shows no score, not the one before', async () => {
  await openApp(await syncedApp(night(YESTERDAY)));

  expect(sleepRing()).toHaveAccessibleName('Sleep score, no data');
});

test('an empty health store is explained once, not again for each score', async () => {
  await openApp(await syncedApp([]));

  expect(screen.getByText(/Data is missing/)).toBeOnTheScreen();
  expect(screen.queryByText('No data')).toBeNull();
});

test('a night that has not synced yet raises no alarm, and help is a tap away', async () => {
  await openApp(await syncedApp(night(YESTERDAY)));
  expect(screen.queryByText(/Data is missing/)).toBeNull();

  await tap(/Waiting for your wearable/);

  expect(screen.getByRole('button', { name: 'Check access in Settings' })).toBeOnTheScreen();
});

test('a Recovery that rests on fewer inputs says so', async () => {
  await openApp(await syncedApp(ordinaryNights(20, { hrvMs: null })));

  expect(screen.getByText('3 of 4 inputs')).toBeOnTheScreen();
});

test('pulling down reads what the wearable has synced since', async () => {
  const services = await syncedApp(night(YESTERDAY));
  await openApp(services);
  services.healthStore.add(night(TODAY));

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settle();

  expect(sleepRing()).toHaveAccessibleName('Sleep score, 100 of 100');
});

test('left open over midnight, it moves on to the new day', async () => {
  const tomorrow = addDays(TODAY, 1);
  const services = await syncedApp(night(TODAY));
  await openApp(services);

  services.clock.setTo(`${tomorrow}T09:00Z`);
  services.healthStore.add(shortNightOn(tomorrow));
  await passTime(services, MS_PER_MINUTE);

  expect(sleepRing()).toHaveAccessibleName('Sleep score, 75 of 100');
});

test('today is scored while the history is still being read, with its progress', async () => {
  const store = createStandInHealthStore({ samples: ordinaryNights(200) });
  const isOld = ({ startMs }) => startMs < Date.parse(addDays(TODAY, -100));
  const readSamples = (type, span) =>
    isOld(span) ? new Promise(() => {}) : store.readSamples(type, span);

  await openApp(await onboardedApp({ healthStore: { ...store, readSamples } }));

  expect(sleepRing()).toHaveAccessibleName('Sleep score, 100 of 100');
  expect(screen.getByRole('progressbar', { name: 'Reading your history' })).toBeOnTheScreen();
});

test('a failed read says so and keeps the scores', async () => {
  const services = await syncedApp(night(TODAY));
  services.healthStore.readChanges = () => Promise.reject(new Error('The store is broken.'));

  await openApp(services);

  expect(screen.getByText(`Couldn’t read ${services.healthStore.name}`)).toBeOnTheScreen();
  expect(sleepRing()).toHaveAccessibleName('Sleep score, 100 of 100');
});
