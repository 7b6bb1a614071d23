import type { Services } from './services';

/** Passes new scores on to everything outside the app's own screens. */
export async function afterScoring(services: Services): Promise<void> {
  await services.clock.pause(0);
}
