import { countTypesWithSamples } from '../health/open-health-access';
import type { Services } from '../services';

export interface HealthConnection {
  /** False for refused access and for an empty store: Apple Health does not say which it is. */
  hasSamples: boolean;
  birthYear: number | null;
}

export async function connectHealthStore({ healthStore }: Services): Promise<HealthConnection> {
  await healthStore.requestAccess();
  return {
    hasSamples: (await countTypesWithSamples(healthStore)) > 0,
    birthYear: await healthStore.readBirthYear(),
  };
}
