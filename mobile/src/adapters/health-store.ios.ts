import * as healthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { HealthStore } from '../ports/health-store';
import { createHealthKitStore } from './healthkit/healthkit-store';

export const phoneHealthStore: HealthStore = createHealthKitStore(healthKit, () =>
  Linking.openSettings(),
);
