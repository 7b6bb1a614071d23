import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import type { ExactAlarms } from './rest-alerts';

/** Its source is in modules/exact-alarms. */
const nativeModule = requireNativeModule<Pick<ExactAlarms, 'areAllowed'>>('ExactAlarms');

export const phoneExactAlarms: ExactAlarms = {
  areAllowed: () => nativeModule.areAllowed(),
  async openSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  },
};
