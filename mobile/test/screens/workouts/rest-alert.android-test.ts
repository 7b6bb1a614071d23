import { screen } from '@testing-library/react-native';

import { createStandInRestAlerts } from '../../../dev/stand-ins/rest-alerts';
import { tap } from '../../support/screens';
import { onboardedApp } from '../../support/services';
import { openPlannedWorkout, tickBench } from '../../support/workout-screens';

async function startResting(restAlerts) {
  await openPlannedWorkout(await onboardedApp({ restAlerts }));
  await tickBench(1);
}

const lateAlerts = () => createStandInRestAlerts({ allowsExactAlarms: false });
const offer = () => screen.queryByRole('button', { name: 'Allow alarms' });

test('a phone that allows exact alarms is not asked', async () => {
  await startResting(createStandInRestAlerts());
  expect(offer()).toBeNull();
});

test('allowing alarms makes the running rest’s alert exact, at the same time', async () => {
  const restAlerts = lateAlerts();
  await startResting(restAlerts);
  const dueAtMs = restAlerts.dueAtMs();
  await tap('Allow alarms');
  expect([restAlerts.isExact(), restAlerts.dueAtMs()]).toEqual([true, dueAtMs]);
});

test('the offer goes once alarms are allowed', async () => {
  await startResting(lateAlerts());
  await tap('Allow alarms');
  expect(offer()).toBeNull();
});

test('the offer stays if the user comes back without allowing them', async () => {
  await startResting({ ...lateAlerts(), openAlarmSettings: async () => {} });
  await tap('Allow alarms');
  expect(offer()).toBeOnTheScreen();
});
