import { range } from 'es-toolkit';

import { confirmImport, undoImport } from '../../../src/actions/import/import-log';
import { rescore } from '../../../src/actions/scores/rescore';
import { addDays } from '../../../src/domain/calendar';
import { readImports } from '../../../src/storage/log/import/imports';
import { readCustomExercises } from '../../../src/storage/log/library/exercises';
import { createFaultyDatabases } from '../../support/faulty-databases';
import { scoresOn } from '../../support/health';
import { importText, previewText, storedWorkouts, strongCsv } from '../../support/import';
import { onboardedApp, TODAY } from '../../support/services';

/** Enough workouts to be stored in more than one step. */
const FILE = strongCsv(
  range(120).map((daysAgo) => ({ Date: addDays(TODAY, -daysAgo), 'Exercise Name': 'Garage Lift' })),
);
const NOTHING = { imports: 0, workouts: 0, customExercises: 0, hasStrain: false };
const ALL = { imports: 1, workouts: 120, customExercises: 1, hasStrain: true };

async function contentsOf(services) {
  await rescore(services);
  return {
    imports: (await readImports(services.log)).length,
    workouts: (await storedWorkouts(services)).length,
    customExercises: (await readCustomExercises(services.log)).length,
    hasStrain: (await scoresOn(services)).strain.status === 'ready',
  };
}

/** Fails the first write of the work, then on a new phone the second, and so on to the last. */
async function failEachWrite(prepareWork, check) {
  for (let writes = 0, hasFailed = true; hasFailed; writes++) {
    const databases = createFaultyDatabases();
    const services = await onboardedApp({ databases });
    const work = await prepareWork(services);

    databases.failAfter(writes);
    const [{ status }] = await Promise.allSettled([work()]);
    hasFailed = databases.hasFailed();
    databases.recover();
    await check(services, status === 'fulfilled');
  }
}

test('whichever write fails, an import is all or nothing, and trying again doubles nothing', () =>
  failEachWrite(
    async (services) => {
      const preview = await previewText(services, FILE);
      return () => confirmImport(services, preview);
    },
    async (services, hasSucceeded) => {
      expect(await contentsOf(services)).toEqual(hasSucceeded ? ALL : NOTHING);
      await importText(services, FILE);
      expect(await contentsOf(services)).toEqual(ALL);
    },
  ));

test('whichever write fails, an undo is all or nothing', () =>
  failEachWrite(
    async (services) => {
      await importText(services, FILE);
      const [{ id }] = await readImports(services.log);
      return () => undoImport(services, id);
    },
    async (services, hasSucceeded) => {
      expect(await contentsOf(services)).toEqual(hasSucceeded ? NOTHING : ALL);
    },
  ));
