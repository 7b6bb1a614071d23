import { randomUUID } from 'node:crypto';

import { createStandInClock } from '../../dev/stand-ins/clock';
import { createStandInDevice } from '../../dev/stand-ins/device';
import { createStandInHealthStore } from '../../dev/stand-ins/health-store';
import { createMemoryDatabases } from '../../dev/stand-ins/node-databases';
import { openServices } from '../../src/actions/services';
import { HEALTH_CONNECT_WORDING } from '../../src/adapters/health-connect/health-connect-store';
import { APPLE_HEALTH_WORDING } from '../../src/adapters/healthkit/healthkit-store';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { writeSettings } from '../../src/storage/log/settings/settings';

/** A Thursday. In January, London's clocks show UTC. */
export const TODAY = '2027-01-07';
export const NOW = `${TODAY}T12:00:00Z`;
export const HOME_ZONE = 'Europe/London';

/** A stand-in that passes for the health store of the phone whose Jest preset is running. */
export function standInHealthStore(options = {}) {
  const wording = process.env.EXPO_OS === 'android' ? HEALTH_CONNECT_WORDING : APPLE_HEALTH_WORDING;
  return createStandInHealthStore({ wording, ...options });
}

/** A fresh install on real SQLite, with a stand-in for each part of the phone that is not given. */
export function installApp(givenParts = {}) {
  return openServices(
    createStandInDevice({
      clock: createStandInClock(NOW, HOME_ZONE),
      databases: createMemoryDatabases(),
      healthStore: standInHealthStore(),
      newId: randomUUID,
      ...givenParts,
    }),
  );
}

/** An install whose user, aged 30, has been through onboarding. */
export async function onboardedApp({ settings = {}, ...givenParts } = {}) {
  const services = await installApp(givenParts);
  const chosen = {
    ...DEFAULT_SETTINGS,
    birthYear: 1997,
    disclaimerAcceptedAtMs: services.clock.nowMs(),
    ...settings,
  };
  await writeSettings(services.log, chosen);
  services.settings.setState(chosen);
  await services.healthStore.requestAccess();
  return services;
}

/** The same phone after the app was killed: only what was stored is left. */
export function restartApp(services) {
  return openServices(services);
}
