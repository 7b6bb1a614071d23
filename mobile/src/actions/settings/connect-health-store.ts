import type { Services } from '../services';

export interface HealthConnection {
  /** False for refused access and for an empty store: Apple Health does not say which it is. */
  hasSamples: boolean;
  birthYear: number | null;
}

export async function connectHealthStore({ healthStore }: Services): Promise<HealthConnection> {
  await healthStore.requestAccess();
  const earliestMsByType = await Promise.all(
    healthStore.sampleTypes().map((type) => healthStore.readEarliestMs(type)),
  );
  return {
    hasSamples: earliestMsByType.some((earliestMs) => earliestMs !== null),
    birthYear: await healthStore.readBirthYear(),
  };
}
