// Answers as @kingstinct/react-native-healthkit 16.2.0 does, going by its Swift and TypeScript source.
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { createHealthKitStore } from '../../src/adapters/healthkit/healthkit-store';
import { inUnit, matchesDate, minuteStatistics, toHealthKitSample } from './healthkit-replies';

const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
const LOCKED = 'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"';

/** The real adapter over a fake of the library, with the same controls as the stand-in store. */
export function createFakeHealthKitStore(libraryOverrides = {}) {
  const phone = { isLocked: false, isRefused: false, areWritesFailing: false };
  const asked = new Set();
  const backgroundTypes = new Set();
  const callbacks = new Map();
  const workouts = new Map();
  const requests = [];
  // Additions and deletions in order. An anchor is a place in this list.
  const journal = [];

  function entriesOf(identifier) {
    requests.push(identifier);
    if (!asked.has(identifier)) throw new Error(`Crashed: ${identifier} was never requested.`);
    if (phone.isLocked) throw new Error(LOCKED);
    if (phone.isRefused) return [];
    return journal.filter((entry) => entry.identifier === identifier && !entry.isGone);
  }

  async function querySamples(identifier, { limit, ascending, filter, unit }) {
    const samples = entriesOf(identifier)
      .filter(({ sample }) => sample && matchesDate(sample, filter?.date))
      .map(({ sample }) => inUnit(sample, unit));
    const sorted = sortBy(samples, [({ startDate }) => (ascending ? +startDate : -startDate)]);
    return limit > 0 ? sorted.slice(0, limit) : sorted;
  }

  async function queryWithAnchor(identifier, { limit, anchor = '0', filter, unit }) {
    if (Number.isNaN(Number(anchor))) throw new Error(`Invalid base64 string: ${anchor}`);
    const waiting = entriesOf(identifier)
      .filter(({ place }) => place >= Number(anchor))
      .filter(({ sample }) => !sample || matchesDate(sample, filter?.date));
    const page = waiting.slice(0, limit);
    return {
      samples: page.filter(({ sample }) => sample).map(({ sample }) => inUnit(sample, unit)),
      deletedSamples: page.filter(({ deleted }) => deleted).map(({ deleted }) => deleted),
      newAnchor: String(waiting[limit]?.place ?? journal.length),
    };
  }

  const library = {
    AuthorizationRequestStatus,
    UpdateFrequency: { hourly: 2 },
    WorkoutActivityType: { traditionalStrengthTraining: 50 },
    isHealthDataAvailable: () => true,
    isObjectTypeAvailable: () => true,
    isProtectedDataAvailableAsync: async () => !phone.isLocked,
    getDateOfBirthAsync: async () => undefined,
    async requestAuthorization({ toRead }) {
      toRead.forEach((identifier) => asked.add(identifier));
      return true;
    },
    getRequestStatusForAuthorization: async ({ toRead }) =>
      toRead.every((identifier) => asked.has(identifier))
        ? AuthorizationRequestStatus.unnecessary
        : AuthorizationRequestStatus.shouldRequest,
    queryCategorySamples: querySamples,
    queryQuantitySamples: querySamples,
    queryCategorySamplesWithAnchor: queryWithAnchor,
    queryQuantitySamplesWithAnchor: queryWithAnchor,
    queryStatisticsCollectionForQuantity: async (identifier, _kinds, _anchor, _interval, options) =>
      minuteStatistics(await querySamples(identifier, options)),
    async configureBackgroundTypes(identifiers) {
      callbacks.clear();
      identifiers.forEach((identifier) => backgroundTypes.add(identifier));
      return true;
    },
    subscribeToChanges(identifier, callback) {
      // Without background delivery, the library watches only for samples that start in the future.
      if (backgroundTypes.has(identifier)) callbacks.set(identifier, callback);
      return { remove: () => callbacks.delete(identifier) };
    },
    async saveWorkoutSample(workoutActivityType, _samples, startDate, endDate, _totals, metadata) {
      if (phone.areWritesFailing) throw new Error('Error Domain=com.apple.healthkit Code=4');
      const workout = { uuid: randomUUID(), workoutActivityType, startDate, endDate, metadata };
      workouts.set(workout.uuid, workout);
      return workout;
    },
    queryWorkoutSamples: async ({ filter: { metadata: wanted } }) =>
      [...workouts.values()].filter(
        ({ metadata }) => metadata[wanted.withMetadataKey] === wanted.value,
      ),
    deleteObjects: async (_identifier, { uuid }) => Number(workouts.delete(uuid)),
    ...libraryOverrides,
  };

  function record(identifier, change) {
    journal.push({ identifier, place: journal.length, ...change });
    callbacks.get(identifier)?.({ typeIdentifier: identifier });
  }

  return {
    ...createHealthKitStore(library, async () => {}),
    workouts,
    requests,
    add(samples) {
      for (const original of samples) {
        const sample = toHealthKitSample(original);
        record(sample.sampleType.identifier, { original, sample });
      }
    },
    remove(isGone) {
      for (const entry of journal.filter(({ original }) => original && isGone(original))) {
        entry.isGone = true;
        record(entry.identifier, { deleted: { uuid: entry.sample.uuid } });
      }
    },
    refuseAccess: () => (phone.isRefused = true),
    grantAccess: () => (phone.isRefused = false),
    setLocked: (isLocked) => (phone.isLocked = isLocked),
    setWritesFailing: (areFailing) => (phone.areWritesFailing = areFailing),
  };
}
