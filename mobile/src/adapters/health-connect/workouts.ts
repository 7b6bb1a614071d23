import type { HealthWorkout } from '../../ports/health-store';
import type { HealthConnect } from './library';
import { ALL_TIME, readAllRecords, readVisiblePart } from './read-records';
import { WORKOUT } from './record-types';

/** Health Connect keeps one record for each client id: the one with the highest version. */
export async function saveWorkout(
  healthConnect: HealthConnect,
  { id, startMs, endMs, version }: HealthWorkout,
): Promise<string> {
  const [recordId] = await healthConnect.insertRecords([
    {
      recordType: WORKOUT,
      exerciseType: healthConnect.ExerciseType.STRENGTH_TRAINING,
      startTime: new Date(startMs).toISOString(),
      endTime: new Date(endMs).toISOString(),
      metadata: {
        clientRecordId: id,
        clientRecordVersion: version,
        recordingMethod: healthConnect.RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        device: { type: healthConnect.DeviceType.TYPE_PHONE },
      },
    },
  ]);
  if (!recordId) throw new Error('Health Connect did not save the workout.');
  return recordId;
}

export async function deleteWorkout(
  healthConnect: HealthConnect,
  workoutId: string,
  nowMs: number,
): Promise<void> {
  try {
    await healthConnect.deleteRecordsByUuids(WORKOUT, [], [workoutId]);
  } catch (error) {
    // Deleting what is already gone can fail too. The right to write lets an app read its own.
    const workouts = await readVisiblePart(ALL_TIME, nowMs, (part) =>
      readAllRecords(healthConnect, WORKOUT, part),
    );
    if (workouts.some(({ metadata }) => metadata?.clientRecordId === workoutId)) throw error;
  }
}
