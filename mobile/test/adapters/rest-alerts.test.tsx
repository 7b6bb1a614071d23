import { Platform } from 'react-native';

import { createStandInClock } from '../../dev/stand-ins/clock';
import { createRestAlerts } from '../../src/adapters/rest-alerts';

/** Stands in for expo-notifications on a phone whose user gives that answer to the prompt. */
function phoneWhoseUser({ allows, answersAfterMs = 0 }) {
  const clock = createStandInClock('1970-01-01T00:00:00Z', 'UTC');
  const phone = { prompts: 0, channels: new Set(), scheduled: new Map(), allowsAlarms: false };
  const permission = () => ({
    granted: allows && phone.prompts > 0,
    canAskAgain: phone.prompts === 0,
  });
  const notifications = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationChannelAsync: async (id) => phone.channels.add(id),
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      phone.prompts += 1;
      clock.advance(answersAfterMs);
      return permission();
    },
    scheduleNotificationAsync: async (request) => phone.scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id) => phone.scheduled.delete(id),
    dismissNotificationAsync: async () => {},
  };
  const exactAlarms = {
    areAllowed: () => phone.allowsAlarms,
    openSettings: async () => (phone.allowsAlarms = true),
  };
  return { phone, alerts: createRestAlerts(notifications, clock, exactAlarms) };
}

const secondsDue = (phone) => [...phone.scheduled.values()].map(({ trigger }) => trigger.seconds);

test('a moved alert replaces the earlier one', async () => {
  const { phone, alerts } = phoneWhoseUser({ allows: true });
  await alerts.schedule(90_000, 'Squat');
  await alerts.schedule(105_000, 'Squat');
  expect(secondsDue(phone)).toEqual([105]);
});

test('a cancelled alert is gone', async () => {
  const { phone, alerts } = phoneWhoseUser({ allows: true });
  await alerts.schedule(90_000, 'Squat');
  await alerts.cancel();
  expect(secondsDue(phone)).toEqual([]);
});

test('time spent on the permission prompt does not delay the alert', async () => {
  const { phone, alerts } = phoneWhoseUser({ allows: true, answersAfterMs: 20_000 });
  await alerts.schedule(90_000, 'Squat');
  expect(secondsDue(phone)).toEqual([70]);
});

test('a rest that ended during the prompt gets no alert', async () => {
  const { phone, alerts } = phoneWhoseUser({ allows: true, answersAfterMs: 100_000 });
  await alerts.schedule(90_000, 'Squat');
  expect(secondsDue(phone)).toEqual([]);
});

test('a user who refused is left in peace', async () => {
  const { phone, alerts } = phoneWhoseUser({ allows: false });
  await alerts.schedule(90_000, 'Squat');
  await alerts.schedule(105_000, 'Squat');
  expect([phone.prompts, secondsDue(phone)]).toEqual([1, []]);
});

test('only Android gets a channel', async () => {
  const { phone, alerts } = phoneWhoseUser({ allows: true });
  await alerts.schedule(90_000, 'Squat');
  expect([...phone.channels]).toEqual(Platform.OS === 'android' ? ['rest-timer'] : []);
});

test('alerts may come late until the user allows exact alarms', async () => {
  const { alerts } = phoneWhoseUser({ allows: true });
  expect(alerts.mayComeLate()).toBe(true);
  await alerts.openAlarmSettings();
  expect(alerts.mayComeLate()).toBe(false);
});
