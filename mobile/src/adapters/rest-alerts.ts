import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MS_PER_SECOND } from '../domain/durations';
import type { Clock } from '../ports/clock';
import type { RestAlerts } from '../ports/rest-alerts';

type Notifications = typeof ExpoNotifications;

/** Without them, expo-notifications sets an alarm that Android is free to delay. */
export interface ExactAlarms {
  areAllowed(): boolean;
  openSettings(): Promise<void>;
}

/** Scheduling under an identifier that is in use replaces that notification, on both phones. */
const ALERT_ID = 'rest-over';
const CHANNEL_ID = 'rest-timer';

async function obtainPermission(notifications: Notifications): Promise<boolean> {
  // Android shows its permission prompt only once the app has a channel.
  if (Platform.OS === 'android') {
    await notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Rest timer',
      importance: notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  const permission = await notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return permission.granted;

  const answer = await notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return answer.granted;
}

/** No notification handler is set, so nothing shows while the app is in front and buzzes itself. */
export function createRestAlerts(
  notifications: Notifications,
  clock: Clock,
  exactAlarms: ExactAlarms,
): RestAlerts {
  return {
    mayComeLate: () => !exactAlarms.areAllowed(),
    openAlarmSettings: () => exactAlarms.openSettings(),
    async schedule(endsAtMs, nextUp) {
      if (!(await obtainPermission(notifications))) return;

      // Counted after the prompt, which the user may have left open for a while.
      const seconds = Math.ceil((endsAtMs - clock.nowMs()) / MS_PER_SECOND);
      if (seconds <= 0) return;

      await notifications.scheduleNotificationAsync({
        identifier: ALERT_ID,
        content: { title: 'Rest is over', body: `Next: ${nextUp}`, sound: true },
        trigger: {
          type: notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds,
          channelId: CHANNEL_ID,
        },
      });
    },
    async cancel() {
      await notifications.cancelScheduledNotificationAsync(ALERT_ID);
      await notifications.dismissNotificationAsync(ALERT_ID);
    },
  };
}
