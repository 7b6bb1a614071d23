import { expect, test } from '@playwright/test';

import { createApiClient } from '../../server/dev/api-client';
import { startDevServer } from '../../server/dev/dev-server';
import { createInbox } from '../../server/dev/mailers';
import { createThrowawayDatabase } from '../../server/dev/throwaway-database';
import { API_PORT } from './support/ports';
import { button, openPreview, openTab, tap } from './support/preview';

const EMAIL = 'athlete@example.com';

const inbox = createInbox();
let database;
let server;

test.beforeAll(async () => {
  database = await createThrowawayDatabase();
  server = await startDevServer({ databaseUrl: database.url, mailer: inbox, port: API_PORT });
});

test.afterAll(async () => {
  await server?.close();
  await database?.drop();
});

async function readAsCoach() {
  const { body } = await createApiClient(server.url, server.coach.key).get('/coach/shared');
  return body.items;
}

async function signIn(page) {
  await tap(page, 'Sign in with email');
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await tap(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(inbox.latestCode(EMAIL));
  await tap(page, 'Sign in');
}

async function tapAndConfirm(page, name) {
  await tap(page, name);
  await tap(page.getByTestId('dialog'), name);
}

test('a coach sees what an athlete shares, until the athlete leaves', async ({ page }) => {
  await openPreview(page, 'filled');
  await openTab(page, 'Coach');

  await test.step('sign in and join', async () => {
    await signIn(page);
    await page.getByLabel('Enter invite code').fill(await server.coach.newInviteCode());
    await tap(page, 'Join');
  });

  await test.step('do the plan with sessions shared', async () => {
    await expect(page.getByText('Full body strength')).toBeVisible();
    await page.getByRole('switch', { name: 'Training sessions' }).check();
    await tap(page, 'Start');
    await page.getByRole('checkbox', { name: 'Barbell Squat set 1 done' }).click();
    await page.getByRole('checkbox', { name: 'Plank set 1 done' }).click();
    await page.getByRole('checkbox', { name: 'Keg Toss set 1 done' }).click();
    await tapAndConfirm(page, 'Finish');
    await tap(page, 'Done');
  });

  await test.step('the coach has the workout, and no summary', async () => {
    const exercises = [
      { name: 'Barbell Squat', sets: [{ weightKg: 80, reps: 5, rpe: 8 }] },
      { name: 'Plank', sets: [{ seconds: 60, reps: null }] },
      { name: 'Keg Toss', sets: [{ weightKg: 15, reps: 6 }] },
    ];
    await expect.poll(readAsCoach).toMatchObject([{ kind: 'session', payload: { exercises } }]);
  });

  await test.step('the other switch adds today’s summary', async () => {
    await openTab(page, 'Coach');
    await expect(page.getByRole('button', { name: /Full body strength.*Done/ })).toBeVisible();
    await page.getByRole('switch', { name: 'Daily summaries' }).check();
    await expect.poll(readAsCoach).toMatchObject([{ kind: 'session' }, { kind: 'summary' }]);
  });

  await test.step('leaving erases both', async () => {
    await tapAndConfirm(page, 'Leave');
    await expect.poll(readAsCoach).toEqual([]);
  });

  await test.step('delete the account', async () => {
    await tapAndConfirm(page, 'Delete account');
    await expect(button(page, 'Sign in with email')).toBeVisible();
  });
});
