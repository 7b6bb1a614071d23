import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFileDatabases } from '../../dev/stand-ins/node-databases';
import { finishWorkout } from '../../src/actions/workouts/finish-workout';
import { readBelongings } from '../../src/storage/log/belongings';
import { readCoaches } from '../../src/storage/log/coaching/links';
import { readPlans } from '../../src/storage/log/coaching/plans';
import { readWaiting } from '../../src/storage/log/coaching/waiting';
import { restoreText } from '../support/backup';
import { storedWorkouts } from '../support/import';
import { installApp, onboardedApp } from '../support/services';

const FOLDER = path.join(__dirname, '../fixtures/released');
const namesEndingIn = (ending) => readdirSync(FOLDER).filter((name) => name.endsWith(ending));

const MADE_BY_USER = {
  settings: { unit: 'lb', sleepNeedMin: 450, birthYear: 1990, maxHeartRateBpm: 188 },
  zoneChanges: [{ zone: 'Europe/Paris' }, { zone: 'Europe/London' }],
  imports: [{ source: 'Hevy' }],
  customExercises: [
    { name: 'Garage Pulley Thing', importId: expect.any(String) },
    { name: 'Hay Bale Carry', logging: 'distance', primaryMuscles: ['lats'] },
    { name: 'Old Rower', isRemoved: true },
  ],
  templates: [{ items: [{ exerciseId: 'barbell-bench-press', sets: [{ reps: 5 }] }] }],
  bodyEntries: [
    { metric: 'body_fat', value: 18 },
    { metric: 'lean_mass', value: 66.8 },
    { metric: 'weight', date: '2027-01-03', value: 81.5 },
  ],
  bodyGoals: [{ metric: 'weight', target: 78 }],
  workouts: [
    {
      notes: 'Slept well',
      exercises: [
        { superset: 0, notes: 'Elbows in', sets: [{ kind: 'warmup' }, { rpe: 9.5 }] },
        { superset: 0, logging: 'assisted' },
        { sets: [{ seconds: 75 }] },
      ],
    },
    { exercises: [{ exerciseId: 'barbell-deadlift' }, { sets: [{ reps: 15 }] }] },
    {
      startedAtMs: Date.parse('2027-01-04T09:00Z'),
      bodyWeightKg: 81.5,
      exercises: [{ sets: [{ weightKg: 100, reps: 5 }] }],
    },
    { exercises: [{ sets: [{ distanceM: 40 }] }] },
  ],
};

async function madeByUser(services) {
  return { ...(await readBelongings(services.log)), workouts: await storedWorkouts(services) };
}

function schemaOf({ log }) {
  return log.selectFrom('sqlite_schema').select('sql').orderBy('name').execute();
}

test.each(namesEndingIn('.json'))('%s restores what the user made', async (name) => {
  const services = await onboardedApp();
  await restoreText(services, readFileSync(path.join(FOLDER, name), 'utf8'));
  expect(await madeByUser(services)).toMatchObject(MADE_BY_USER);
});

describe.each(namesEndingIn('.db'))('%s', (name) => {
  let folder, services;
  beforeEach(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'baseline-test-'));
    copyFileSync(path.join(FOLDER, name), path.join(folder, 'log.db'));
    services = await installApp({ databases: createFileDatabases(folder) });
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  test('migrates to the same tables as a new install has', async () => {
    expect(await schemaOf(services)).toEqual(await schemaOf(await installApp()));
  });

  test('holds what the user made', async () => {
    expect(await madeByUser(services)).toMatchObject(MADE_BY_USER);
  });

  test('has a running workout that can be finished', async () => {
    await finishWorkout(services);
    expect((await storedWorkouts(services)).at(-1).exercises).toMatchObject([
      { exerciseId: 'barbell-squat', sets: [{ weightKg: 120, reps: 3, rpe: 8.5 }] },
    ]);
  });

  test('has a coach', async () => {
    expect(await readCoaches(services.log)).toMatchObject([{ status: 'active' }]);
  });

  test('has a plan', async () => {
    expect(await readPlans(services.log, 10)).toMatchObject([
      { title: 'Heavy day', items: [{ weightKg: 80 }] },
    ]);
  });

  test('has a workout, a removal and a summary queued', async () => {
    const waiting = await readWaiting(services.log, 10);
    expect(waiting.map(({ kind }) => kind).sort()).toEqual(['session', 'session', 'summary']);
  });
});
