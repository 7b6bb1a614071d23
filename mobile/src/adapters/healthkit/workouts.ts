import type { TimeSpan } from '../../domain/health/time-spans';
import type { HealthWorkout } from '../../ports/health-store';
import { queryIfAsked } from './access';
import { WORKOUT } from './identifiers';
import { NO_LIMIT, type HealthKit } from './library';

interface StoredCopy extends TimeSpan {
  uuid: string;
}

async function findCopies(healthKit: HealthKit, workoutId: string): Promise<StoredCopy[]> {
  const filter = { metadata: { withMetadataKey: 'HKExternalUUID', value: workoutId } };
  const workouts = await queryIfAsked(
    healthKit,
    WORKOUT,
    () => healthKit.queryWorkoutSamples({ limit: NO_LIMIT, filter }),
    [],
  );
  return workouts.map(({ uuid, startDate, endDate }) => ({
    uuid,
    startMs: startDate.getTime(),
    endMs: endDate.getTime(),
  }));
}

async function deleteCopies(healthKit: HealthKit, copies: StoredCopy[]): Promise<void> {
  // By uuid alone: the library drops a condition that it cannot parse, and would delete more.
  for (const { uuid } of copies) await healthKit.deleteObjects(WORKOUT, { uuid });
}

export async function deleteWorkout(healthKit: HealthKit, workoutId: string): Promise<void> {
  await deleteCopies(healthKit, await findCopies(healthKit, workoutId));
}

export async function saveWorkout(
  healthKit: HealthKit,
  { id, startMs, endMs, version }: HealthWorkout,
): Promise<string> {
  const copies = await findCopies(healthKit, id);
  const unchanged = copies.find((copy) => copy.startMs === startMs && copy.endMs === endMs);
  if (unchanged) return unchanged.uuid;

  await deleteCopies(healthKit, copies);
  const saved = await healthKit.saveWorkoutSample(
    healthKit.WorkoutActivityType.traditionalStrengthTraining,
    [],
    new Date(startMs),
    new Date(endMs),
    undefined,
    // The library's types shorten the two sync keys, but it passes keys on to HealthKit unchanged.
    { HKExternalUUID: id, HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: version },
  );
  return saved.uuid;
}
