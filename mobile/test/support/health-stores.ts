import { createStandInHealthStore } from '../../dev/stand-ins/health-store';
import { createFakeHealthConnectStore } from './fake-health-connect';
import { createFakeHealthKitStore } from './fake-healthkit';
import { syncAll } from './health';
import { onboardedApp } from './services';

/**
 * Every implementation of the health store, for the tests that all must pass. Beside the port, each
 * has the stand-in's `add`, `remove`, `refuseAccess`, `grantAccess`, `setLocked`,
 * `setWritesFailing`, `requests` and `workouts`.
 */
export const HEALTH_STORES = [
  ['the stand-in', createStandInHealthStore],
  ['HealthKit', createFakeHealthKitStore],
  ['Health Connect', createFakeHealthConnectStore],
];

export async function appSyncedThrough(createStore, samples) {
  const services = await onboardedApp({ healthStore: createStore() });
  services.healthStore.add(samples);
  await syncAll(services);
  return services;
}
