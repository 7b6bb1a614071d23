import { openApp, tap } from './screens';
import { installApp, standInHealthStore } from './services';

async function connect(services) {
  await openApp(services);
  await tap('I understand and accept');
  await tap(`Sync with ${services.healthStore.name}`);
}

/** Opens a fresh install on a phone with that health store, and asks for access to it. */
export async function connectFreshInstall(healthOptions) {
  const services = await installApp({
    healthStore: standInHealthStore({ birthYear: 1997, ...healthOptions }),
  });
  await connect(services);
  return services;
}

export async function goThroughOnboarding(services) {
  await connect(services);
  await tap('See my scores');
}
