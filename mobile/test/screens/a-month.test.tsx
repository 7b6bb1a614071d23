// One user's March, in order. Each test opens the app again on the phone that the last one left.
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAthlete } from '../../dev/athlete/athlete';
import { createStandInClock } from '../../dev/stand-ins/clock';
import { addDays, datesIn } from '../../src/domain/calendar';
import { MS_PER_MINUTE } from '../../src/domain/durations';
import { instantMsAt } from '../../src/domain/zoned-time';
import { readScoreValues } from '../../src/storage/cache/scores';
import {
  askForCode,
  enterCode,
  enterInvite,
  finishBenchWorkout,
  setSessionsSwitch,
} from '../support/coach-screens';
import { sharedWorkoutIds } from '../support/coaching';
import { createFakeCoachServer, COACH, SERVER_URL } from '../support/fake-coach-server';
import { reading, sleepSample } from '../support/health';
import { fixture } from '../support/import';
import { goThroughOnboarding } from '../support/onboarding';
import { openApp, openTab, passTime, pick, tap } from '../support/screens';
import { installApp, restartApp, standInHealthStore } from '../support/services';
import { logBenchSet, startEmptyWithBench, typeIntoBench } from '../support/workout-screens';

const ALL_TIME = { from: '2020-01-01', to: '2030-01-01' };
const clock = createStandInClock('2027-03-01T12:00Z', 'Europe/London');
const threeYears = createAthlete({ seed: 7, days: 1095, clock }).readAll();
const healthStore = standInHealthStore({ samples: threeYears, birthYear: 1990 });
const server = createFakeCoachServer();
let phone;

const ring = (title) => screen.getByRole('button', { name: new RegExp(`^${title} score`) });
const localTime = (date, hour) =>
  new Date(instantMsAt(date, hour * 60, clock.zone())).toISOString();

async function reopen() {
  phone = await restartApp(phone);
  await openApp(phone);
}

async function waitUntil(date, hour) {
  clock.setTo(localTime(date, hour));
  await passTime(phone, MS_PER_MINUTE);
}

/** Sleeps from 23:00 to 07:00 wherever the phone is, with the app left open. */
async function wakeOn(date) {
  const wake = localTime(date, 7);
  healthStore.add([
    sleepSample('light', localTime(addDays(date, -1), 23), wake),
    reading('hrv_sdnn', 60, wake),
    reading('resting_hr', 54, wake),
  ]);
  await waitUntil(date, 8);
}

async function liveThrough(from, to) {
  for (const date of datesIn({ from, to })) await wakeOn(date);
}

test('the first launch scores three years of history', async () => {
  phone = await installApp({ clock, healthStore, coachServerUrl: SERVER_URL });
  phone.network.serve(SERVER_URL, server.fetch);
  await goThroughOnboarding(phone);

  await tap(/Mar/);
  await pick('date', '2024-04-01T12:00');

  expect(screen.getAllByRole('button', { name: /score, \d+ of 100/ })).toHaveLength(3);
});

test('an imported log fills the Workouts list', async () => {
  phone.files.offer('hevy.csv', fixture('hevy'));
  await reopen();
  await openTab('Workouts');
  await tap('Import workouts');
  await tap('Choose a file');
  await tap('Import 2 workouts');
  await tap('See workouts');

  expect(screen.getAllByRole('button', { name: /^Repeat/ })).toHaveLength(2);
});

test('each morning has its own Recovery', async () => {
  await reopen();
  for (const date of datesIn({ from: '2027-03-02', to: '2027-03-08' })) {
    await wakeOn(date);
    expect(ring('Recovery')).toHaveAccessibleName(/\d+ of 100/);
  }
});

test('putting a typo right puts Strain right', async () => {
  await reopen();
  await openTab('Workouts');
  await startEmptyWithBench();
  await logBenchSet(1, '1000', '5');
  await tap('Finish');
  await tap('Done');

  await tap('Morning workout', 'link');
  await tap('Workout options');
  await tap('Edit');
  await typeIntoBench(1, 'weight', '100');
  await tap('Save');
  await act(async () => router.back());
  await openTab('Today');

  expect(ring('Strain')).toHaveAccessibleName('Strain score, 3 of 100');
});

test('a flight across eight zones changes no past score', async () => {
  await reopen();
  await liveThrough('2027-03-09', '2027-03-10');
  const before = await readScoreValues(phone.cache, ALL_TIME);

  await waitUntil('2027-03-10', 22);
  screen.unmount();
  clock.travelTo('America/Los_Angeles');
  await reopen();
  await wakeOn('2027-03-11');

  expect((await readScoreValues(phone.cache, ALL_TIME)).slice(0, -1)).toEqual(before);
});

test('the night when the clocks go forward is an hour shorter', async () => {
  await reopen();
  await liveThrough('2027-03-12', '2027-03-14');

  expect(screen.getByLabelText('Asleep: 7h')).toBeOnTheScreen();
});

test('a night without the watch has no Sleep score', async () => {
  await reopen();
  await waitUntil('2027-03-15', 12);

  expect(ring('Sleep')).toHaveAccessibleName('Sleep score, no data');
});

test('a workout that runs past midnight counts for the day on which it began', async () => {
  await reopen();
  await waitUntil('2027-03-15', 23.75);
  await openTab('Workouts');
  await startEmptyWithBench();
  await waitUntil('2027-03-16', 0.25);
  await logBenchSet(1, '100', '5');
  await tap('Finish');
  await tap('Done');

  await openTab('Today');
  await tap('Previous day');

  expect(ring('Strain')).toHaveAccessibleName('Strain score, 3 of 100');
});

test('with access withdrawn, Today links to the fix', async () => {
  await reopen();
  healthStore.refuseAccess();
  await liveThrough('2027-03-17', '2027-03-20');
  await tap(/Waiting for your wearable/);

  expect(screen.getByRole('button', { name: 'Check access in Settings' })).toBeOnTheScreen();
});

test('with access given back, the missed days arrive', async () => {
  healthStore.grantAccess();
  await reopen();
  await tap('Previous day');

  expect(screen.getByLabelText('Asleep: 8h')).toBeOnTheScreen();
});

test('a new coach gets only the workout finished since sharing began', async () => {
  await reopen();
  await liveThrough('2027-03-21', '2027-03-25');
  await openTab('Coach');
  await askForCode();
  await enterCode();
  await enterInvite(COACH.inviteCode);
  await setSessionsSwitch(true);
  await finishBenchWorkout();

  expect(sharedWorkoutIds({ server })).toHaveLength(1);
});

test('leaving takes it back', async () => {
  await reopen();
  await liveThrough('2027-03-26', '2027-03-31');
  await openTab('Coach');
  await tap('Leave');
  await tap('Leave');

  expect(sharedWorkoutIds({ server })).toEqual([]);
});

test('a restore on a new phone, back home, gives the same scores', async () => {
  await reopen();
  await tap('Settings');
  await tap(/Export data/);
  const [backup] = phone.files.shared.values();
  screen.unmount();

  clock.setTo('2027-04-01T18:00Z');
  clock.travelTo('Europe/London');
  const newPhone = await installApp({ clock, healthStore });
  newPhone.files.offer('backup.json', backup);
  await goThroughOnboarding(newPhone);
  await tap('Settings');
  await tap(/Restore a backup/);
  await tap('Restore');

  expect(await readScoreValues(newPhone.cache, ALL_TIME)).toEqual(
    await readScoreValues(phone.cache, ALL_TIME),
  );
});
