import { screen } from '@testing-library/react-native';

import { daysUpToToday, enterWeights } from '../../support/body';
import { openApp, pick, tap, typeInto } from '../../support/screens';
import { onboardedApp, TODAY } from '../../support/services';

async function openBody(weights = [], settings = {}) {
  const services = await onboardedApp({ settings });
  await enterWeights(services, weights);
  await openApp(services, '/body');
}

test('a weight typed in pounds is shown in pounds', async () => {
  await openBody([], { unit: 'lb' });
  await tap('Add weight');
  await typeInto('Weight', '180,4');
  await tap('Save');
  expect(screen.getByText('7-day average 180.4 lb')).toBeOnTheScreen();
});

test('an entry can be dated in the past', async () => {
  await openBody();
  await tap('Add weight');
  await typeInto('Weight', '81');
  await tap(/^Date/);
  await pick('date', '2027-01-06T12:00');
  await tap('Save');
  expect(screen.getByRole('button', { name: /Yesterday/ })).toHaveTextContent(/81 kg/);
});

test('an entry can be corrected', async () => {
  await openBody([{ date: TODAY, value: 810 }]);
  await tap(/810 kg/);
  await typeInto('Weight', '81');
  await tap('Save');
  expect(screen.getByText('7-day average 81 kg')).toBeOnTheScreen();
});

test('an entry can be deleted', async () => {
  await openBody([{ date: TODAY, value: 81 }]);
  await tap(/81 kg/);
  await tap('Delete entry');
  await tap('Delete');
  expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
});

test('adding to a day that has an entry asks before replacing it', async () => {
  await openBody([{ date: TODAY, value: 81 }]);
  await tap('Add weight');
  await typeInto('Weight', '79');
  await tap('Save');
  await tap('Cancel');
  expect(screen.getByText('7-day average 81 kg')).toBeOnTheScreen();
});

test('an impossible body fat gets its error beside the field', async () => {
  await openBody();
  await tap('Body fat', 'radio');
  await tap('Add body fat');
  await typeInto('Body fat', '81');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 2 to 70%.');
});

test('closing the form asks before typed text is lost', async () => {
  await openBody();
  await tap('Add weight');
  await typeInto('Weight', '81');
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('81');
});

test('a longer range shows the rate of the last 30 days beside its own', async () => {
  await openBody(daysUpToToday(90, (day) => 85 - Math.abs(60 - day) * 0.1));
  await tap('90 days', 'radio');
  expect(screen.getByLabelText(/^Per week, over 90 days: \+/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Per week, over 30 days: −0.7 kg')).toBeOnTheScreen();
});

test('an empty range names the latest value', async () => {
  await openBody([{ date: '2026-03-01', value: 84 }]);
  expect(screen.getByText(/Your latest weight is 84 kg/)).toBeOnTheScreen();
});

test('an older entry can be corrected from the list of all entries', async () => {
  await openBody(daysUpToToday(8, (day) => 70 + day));
  await tap('All entries');
  await tap(/70 kg/);
  await typeInto('Weight', '69.5');
  await tap('Save');
  expect(screen.getByText('69.5 kg')).toBeOnTheScreen();
});
