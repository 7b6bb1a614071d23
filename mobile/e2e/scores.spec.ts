import { expect, test } from '@playwright/test';
import { sum } from 'es-toolkit';

import { button, onboard } from './support/preview';

test('onboarding leads to a Sleep score whose breakdown adds up to it', async ({ page }) => {
  await onboard(page, 'year');

  const ring = button(page, /^Sleep score, \d+ of 100$/);
  const score = Number((await ring.getAttribute('aria-label')).match(/\d+/)[0]);
  await ring.click();

  const points = page.getByRole('listitem').getByText(/^\+?\d+ of \d+$/);
  await expect(points).toHaveCount(3);
  expect(sum((await points.allTextContents()).map((text) => parseInt(text)))).toBe(score);
});
