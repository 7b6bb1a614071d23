import { expect, test } from '@playwright/test';

import { onboard, openTab, tap } from './support/preview';

test('How to, opened in a workout, plays a loop whose frames keep changing', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Workouts');
  await tap(page, 'Start empty workout');
  await tap(page, 'Add exercise');
  await tap(page, /^Barbell Bench Press/);
  await tap(page, 'Barbell Bench Press options');
  await tap(page, 'How to');

  const loop = page.getByRole('img', { name: /^Animation of Barbell Bench Press/ }).last();
  const frames = new Set();
  const countFramesSeen = async () => frames.add((await loop.screenshot()).toString('base64')).size;
  await expect.poll(countFramesSeen, { intervals: [150] }).toBeGreaterThanOrEqual(5);
});
