import type { SampleType } from '../../domain/health/samples';
import type { HealthStore, HealthStoreWording } from '../../ports/health-store';
import { askForAccess, availableTypes, queryIfAsked } from './access';
import { deliverInBackground } from './background-delivery';
import { identifierOf } from './identifiers';
import type { HealthKit } from './library';
import { readChanges, takeChangeToken, tokenWithoutAnchor } from './read-changes';
import { readEarliestMs, readSamples } from './read-samples';
import { deleteWorkout, saveWorkout } from './workouts';

export const APPLE_HEALTH_WORDING: HealthStoreWording = {
  name: 'Apple Health',
  accessSteps: 'In Settings, open Health, then Data Access & Devices, then Baseline.',
};

async function readBirthYear(healthKit: HealthKit): Promise<number | null> {
  // HealthKit rejects when the user has refused to share it, and then the user types it instead.
  const dateOfBirth = await healthKit.getDateOfBirthAsync().catch(() => undefined);
  // The date is midnight on the phone's own clock.
  return dateOfBirth?.getFullYear() ?? null;
}

export function createHealthKitStore(
  healthKit: HealthKit,
  openSettings: () => Promise<void>,
): HealthStore {
  let watcher: (() => void) | null = null;

  function query<Result>(
    type: SampleType,
    run: () => Promise<Result>,
    resultIfNeverAsked: Result,
  ): Promise<Result> {
    return queryIfAsked(healthKit, identifierOf(type), run, resultIfNeverAsked);
  }

  return {
    ...APPLE_HEALTH_WORDING,
    openSettings,
    async requestAccess() {
      await askForAccess(healthKit);
      if (watcher) await deliverInBackground(healthKit, watcher);
    },
    async watch(listener) {
      watcher = listener;
      await deliverInBackground(healthKit, listener);
    },
    readBirthYear: () => readBirthYear(healthKit),
    sampleTypes: () => availableTypes(healthKit),
    readEarliestMs: (type) => query(type, () => readEarliestMs(healthKit, type), null),
    readSamples: (type, span) => query(type, () => readSamples(healthKit, type, span), []),
    takeChangeToken: (type, sinceMs) =>
      query(type, () => takeChangeToken(healthKit, type, sinceMs), tokenWithoutAnchor(sinceMs)),
    readChanges(type, token) {
      const noChanges = { nextToken: token, changedAtMs: [], hasDeletions: false };
      return query(type, () => readChanges(healthKit, type, token), noChanges);
    },
    saveWorkout: (workout) => saveWorkout(healthKit, workout),
    deleteWorkout: (workoutId) => deleteWorkout(healthKit, workoutId),
  };
}
