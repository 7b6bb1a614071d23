export function button(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
}

export async function tap(page, name) {
  await button(page, name).click();
}

export async function openTab(page, title) {
  await page.getByLabel(`${title} tab`).click();
}

/** The page's clock starts at a fixed noon, so that no run meets midnight or a missed night. */
export async function openPreview(page, startName) {
  await page.clock.setSystemTime('2027-01-07T12:00:00Z');
  await page.goto(`/?start=${startName}`);
}

/** Opens a new install in that start's situation, and accepts what onboarding suggests. */
export async function onboard(page, startName = 'three-nights') {
  await openPreview(page, startName);
  await tap(page, 'I understand and accept');
  await tap(page, 'Sync with Apple Health');
  await tap(page, 'See my scores');
}
