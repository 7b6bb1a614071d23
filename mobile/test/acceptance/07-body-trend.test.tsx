import { screen } from '@testing-library/react-native';

import { daysUpToToday, enterWeights } from '../support/body';
import { openApp, tap, typeInto } from '../support/screens';
import { onboardedApp } from '../support/services';

async function openWithMonthOfWeightsAndGoal() {
  const services = await onboardedApp();
  await enterWeights(
    services,
    daysUpToToday(30, (day) => 85 - day * 0.1),
  );
  await openApp(services, '/body');
  await tap('Set a goal');
  await typeInto('Target weight', '78');
  await tap('Save');
}

test('Check 7: the chart shows the 7-day average, the weekly rate and the goal line', async () => {
  await openWithMonthOfWeightsAndGoal();

  expect(screen.getByTestId('average-line')).toBeOnTheScreen();
  expect(screen.getByText('7-day average 82.4 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per week, over 30 days: −0.7 kg')).toBeOnTheScreen();
  expect(screen.getByTestId('goal-line')).toBeOnTheScreen();
  expect(screen.getByText('Goal 78 kg')).toBeOnTheScreen();
});

test('Check 7: clearing the goal hides its line', async () => {
  await openWithMonthOfWeightsAndGoal();

  await tap(/^Goal/);
  await tap('Clear goal');

  expect(screen.queryByTestId('goal-line')).toBeNull();
  expect(screen.getByTestId('average-line')).toBeOnTheScreen();
});
