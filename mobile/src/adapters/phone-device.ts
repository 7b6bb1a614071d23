import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';

import type { Device } from '../ports/device';
import { phoneClock } from './clock';
import { phoneDatabases } from './databases';
import { phoneDialogs } from './dialogs';
import { phoneExactAlarms } from './exact-alarms';
import { bundledExerciseMedia } from './exercise-media';
import { phoneFiles } from './files';
import { createGoogleSignIn } from './google-sign-in';
import { phoneHaptics } from './haptics';
import { phoneHealthStore } from './health-store';
import { phoneNetwork } from './network';
import { phoneRestActivity } from './rest-activity';
import { createRestAlerts } from './rest-alerts';
import { phoneSecrets } from './secrets';
import { phoneWidgets } from './widgets';

export const phoneDevice: Device = {
  clock: phoneClock,
  coachServerUrl: Constants.expoConfig?.extra?.coachServerUrl ?? null,
  databases: phoneDatabases,
  dialogs: phoneDialogs,
  exerciseMedia: bundledExerciseMedia,
  files: phoneFiles,
  googleSignIn: createGoogleSignIn(Constants.expoConfig),
  haptics: phoneHaptics,
  healthStore: phoneHealthStore,
  network: phoneNetwork,
  newId: randomUUID,
  restActivity: phoneRestActivity,
  restAlerts: createRestAlerts(Notifications, phoneClock, phoneExactAlarms),
  secrets: phoneSecrets,
  temperatureUnit: () => getLocales()[0].temperatureUnit ?? 'celsius',
  widgets: phoneWidgets,
};
