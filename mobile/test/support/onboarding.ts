import { createStandInHealthStore } from '../../dev/stand-ins/health-store';
import { openApp, tap } from './screens';
import { installApp } from './services';

/** Opens a fresh install on a phone with that health store, and asks for access to it. */
export async function connectFreshInstall(healthOptions) {
  const services = await installApp({
    healthStore: createStandInHealthStore({ birthYear: 1997, ...healthOptions }),
  });
  await openApp(services);
  await tap('I understand and accept');
  await tap(`Connect ${services.healthStore.name}`);
  return services;
}
