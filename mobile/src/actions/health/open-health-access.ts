import type { HealthStore } from '../../ports/health-store';
import type { Services } from '../services';
import { syncHistory } from './sync-history';
import { syncRecent } from './sync-recent';

export async function countTypesWithSamples(healthStore: HealthStore): Promise<number> {
  const earliestMsByType = await Promise.all(
    healthStore.sampleTypes().map((type) => healthStore.readEarliestMs(type)),
  );
  return earliestMsByType.filter((earliestMs) => earliestMs !== null).length;
}

/**
 * A phone that has never been asked has no switches in its settings yet, so it is asked first. The
 * settings open only if that brings nothing new into view.
 */
export async function openHealthAccess(services: Services): Promise<void> {
  const { healthStore } = services;
  const countBefore = await countTypesWithSamples(healthStore);
  await healthStore.requestAccess();
  if ((await countTypesWithSamples(healthStore)) <= countBefore) return healthStore.openSettings();

  await syncRecent(services);
  await syncHistory(services);
}
