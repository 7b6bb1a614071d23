import { PermissionsAndroid, type Permission } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import type { HealthStore } from '../ports/health-store';
import { phoneClock } from './clock';
import { createHealthConnectStore } from './health-connect/health-connect-store';

/** React Native checks any permission, though its type lists none of the health ones. */
const HISTORY_PERMISSION: string = 'android.permission.health.READ_HEALTH_DATA_HISTORY';

export const phoneHealthStore: HealthStore = createHealthConnectStore(
  healthConnect,
  phoneClock,
  () => PermissionsAndroid.check(HISTORY_PERMISSION as Permission),
);
