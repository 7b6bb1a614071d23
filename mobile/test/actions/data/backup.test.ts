import { range } from 'es-toolkit';

import { readBackup } from '../../../src/actions/data/read-backup';
import { startWorkout } from '../../../src/actions/workouts/start-workout';
import { allRows, exportedText, restoreText } from '../../support/backup';
import { createFaultyDatabases } from '../../support/faulty-databases';
import { night, syncedApp } from '../../support/health';
import { storedWorkouts } from '../../support/import';
import { onboardedApp, restartApp, TODAY } from '../../support/services';
import { aWorkout, storeWorkouts } from '../../support/workouts';

async function appWithWorkouts(titles, givenParts) {
  const services = await onboardedApp(givenParts);
  await storeWorkouts(
    services,
    titles.map((title) => aWorkout(TODAY, undefined, { title })),
  );
  return services;
}

const backupOf = async (titles) => exportedText(await appWithWorkouts(titles));
const titlesIn = async (services) => (await storedWorkouts(services)).map(({ title }) => title);

test('an export holds the daily scores', async () => {
  const { dailyScores } = JSON.parse(await exportedText(await syncedApp(night(TODAY))));

  expect(dailyScores).toEqual([{ date: TODAY, sleep: 100, recovery: null, strain: null }]);
});

test('an export holds no token', async () => {
  const services = await onboardedApp();
  await services.secrets.write('coachSession', 'secret-token');
  await services.secrets.write('googleTokens', 'secret-token');

  expect(await exportedText(services)).not.toContain('secret-token');
});

test('a running workout has to end before an export, which would leave it out', async () => {
  const services = await onboardedApp();
  await startWorkout(services, { title: 'Legs', exercises: [] });

  await expect(exportedText(services)).rejects.toThrow('Finish or discard your running workout');
});

test('a backup that an editor saved again restores the same', async () => {
  const indented = JSON.stringify(JSON.parse(await backupOf(['Saved'])), null, 2);
  const services = await onboardedApp();

  await restoreText(services, `\uFEFF${indented.replaceAll('\n', '\r\n')}\r\n`);

  expect(await titlesIn(services)).toEqual(['Saved']);
});

test('a long history is restored whole, in steps that report progress', async () => {
  const services = await onboardedApp();
  const fractions = [];

  await restoreText(services, await backupOf(range(400).map(String)), (fraction) =>
    fractions.push(fraction),
  );

  expect(await titlesIn(services)).toHaveLength(400);
  expect(fractions.slice(-4)).toEqual([0.25, 0.5, 0.75, 1]);
});

const withWorkoutTwice = (text) =>
  text.replace(/"workouts":\[(.*)\],"dailyScores"/, '"workouts":[$1,$1],"dailyScores"');

test.each([
  ['cut short', (text) => text.slice(0, -40), 'cut short'],
  [
    'a wrong value',
    (text) => text.replace('"reps":5', '"reps":"five"'),
    'workouts[0].exercises[0].sets[0].reps',
  ],
  ['a repeated workout', withWorkoutTwice, 'workouts holds the same item twice'],
  ['a newer version', (text) => text.replace('"version":1', '"version":2'), 'newer version'],
  ['other JSON', () => '{"name":"something else"}', 'not a Baseline backup'],
  ['a spreadsheet', () => 'Date,Exercise\n', 'not a Baseline backup'],
])(
  'a bad file (%s) is refused with its cause, and changes nothing',
  async (_kind, spoil, cause) => {
    const services = await appWithWorkouts(['Kept']);
    const before = await allRows(services.log);

    await expect(restoreText(services, spoil(await backupOf(['Other'])))).rejects.toThrow(cause);

    expect(await allRows(services.log)).toEqual(before);
  },
);

test('an oversized file is refused without being read', async () => {
  const file = { name: 'huge.json', sizeBytes: 50_000_001, readBytes: jest.fn() };

  await expect(readBackup(await onboardedApp(), file, () => {})).rejects.toThrow('over 50 MB');

  expect(file.readBytes).not.toHaveBeenCalled();
});

test('whichever write of a restore fails, a restart finds all the old data or all the new', async () => {
  const backup = await backupOf(['New']);
  let hasFailed = true;
  for (let writes = 0; hasFailed; writes++) {
    const databases = createFaultyDatabases();
    const services = await appWithWorkouts(['Old'], { databases, settings: { unit: 'lb' } });

    databases.failAfter(writes);
    await restoreText(services, backup).catch(() => {});
    hasFailed = databases.hasFailed();
    databases.recover();

    const restarted = await restartApp(services);
    const found = [...(await titlesIn(restarted)), restarted.settings.getState().unit];
    expect([
      ['Old', 'lb'],
      ['New', 'kg'],
    ]).toContainEqual(found);
  }
});
