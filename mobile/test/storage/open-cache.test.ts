import { sql } from 'kysely';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFileDatabases } from '../../dev/stand-ins/node-databases';
import { addDays } from '../../src/domain/calendar';
import { UserError } from '../../src/domain/user-error';
import { CACHE_VERSION } from '../../src/storage/cache/schema';
import { allScoreValues, ordinaryNights, scoresOn, syncAll, syncedApp } from '../support/health';
import { restartApp, TODAY } from '../support/services';
import { aWorkout, storeWorkouts } from '../support/workouts';

const PAGE_BYTES = 4096;

let folder;
let cacheFile;
let services;

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'baseline-cache-'));
  cacheFile = path.join(folder, 'cache.db');
  services = await syncedApp(ordinaryNights(20), { databases: createFileDatabases(folder) });
});

afterEach(() => rmSync(folder, { recursive: true }));

async function restartAfter(mishap) {
  await services.cache.destroy();
  mishap();
  services = await restartApp(services);
}

async function expectEmptyThenRebuilt() {
  expect(await allScoreValues(services)).toEqual([]);
  await syncAll(services);
  expect(await allScoreValues(services)).toHaveLength(20);
}

test('a sound cache is kept', async () => {
  await restartAfter(() => {});
  expect(await allScoreValues(services)).toHaveLength(20);
});

test('a cache that the system removed is rebuilt', async () => {
  await restartAfter(() => rmSync(cacheFile));
  await expectEmptyThenRebuilt();
});

test('a rebuilt cache scores the logged workouts again', async () => {
  const lastYear = addDays(TODAY, -365);
  await storeWorkouts(services, [aWorkout(lastYear)]);
  await syncAll(services);
  await restartAfter(() => rmSync(cacheFile));
  await syncAll(services);
  expect((await scoresOn(services, lastYear)).strain.status).toBe('ready');
});

test('a file that is no database is replaced', async () => {
  await restartAfter(() => writeFileSync(cacheFile, 'This was never a database.'));
  await expectEmptyThenRebuilt();
});

test('a cache of another version is replaced', async () => {
  await sql`pragma user_version = ${sql.lit(CACHE_VERSION + 1)}`.execute(services.cache);
  await restartAfter(() => {});
  await expectEmptyThenRebuilt();
});

test('damage deep in the file is explained when met, and gone after a restart', async () => {
  await restartAfter(() => writeFileSync(cacheFile, readFileSync(cacheFile).fill(7, PAGE_BYTES)));
  await expect(scoresOn(services)).rejects.toThrow(UserError);
  await restartAfter(() => {});
  await expectEmptyThenRebuilt();
});
