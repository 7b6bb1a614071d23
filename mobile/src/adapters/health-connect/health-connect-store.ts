import type { SampleType } from '../../domain/health/samples';
import type { Clock } from '../../ports/clock';
import type { HealthStore, HealthStoreWording } from '../../ports/health-store';
import { askForAccess, connect, readUnlessRefused } from './access';
import type { HealthConnect } from './library';
import { EXPIRED_TOKEN, readChanges, takeChangeToken } from './read-changes';
import { readEarliestMs, readSamples } from './read-samples';
import { HEALTH_CONNECT_TYPES } from './record-types';
import { deleteWorkout, saveWorkout } from './workouts';

export const HEALTH_CONNECT_WORDING: HealthStoreWording = {
  name: 'Health Connect',
  accessSteps:
    'In Health Connect, open App permissions. Let Baseline read, and your wearable’s app write.',
};

/**
 * The library never lists the history permission as granted, so `seesHistory` asks Android itself.
 * Before Android 14 the answer is always no.
 */
export function createHealthConnectStore(
  healthConnect: HealthConnect,
  clock: Clock,
  seesHistory: () => Promise<boolean>,
): HealthStore {
  let isConnected = false;

  async function whenConnected<Result>(work: () => Promise<Result>): Promise<Result> {
    if (!isConnected) await connect(healthConnect);
    isConnected = true;
    return work();
  }

  function read<Result>(
    type: SampleType,
    run: () => Promise<Result>,
    resultIfRefused: Result,
  ): Promise<Result> {
    return whenConnected(() => readUnlessRefused(healthConnect, type, run, resultIfRefused));
  }

  return {
    ...HEALTH_CONNECT_WORDING,
    requestAccess: () => whenConnected(() => askForAccess(healthConnect)),
    openSettings: () => whenConnected(async () => healthConnect.openHealthConnectSettings()),
    // Health Connect holds no date of birth, and never tells an app that samples have arrived.
    readBirthYear: async () => null,
    watch: async () => {},
    sampleTypes: () => HEALTH_CONNECT_TYPES,
    readEarliestMs: (type) =>
      read(type, () => readEarliestMs(healthConnect, type, clock.nowMs()), null),
    readSamples: (type, span) =>
      read(type, () => readSamples(healthConnect, type, span, clock.nowMs()), []),
    takeChangeToken: (type) =>
      read(
        type,
        async () => takeChangeToken(healthConnect, type, await seesHistory()),
        EXPIRED_TOKEN,
      ),
    readChanges(type, token) {
      const noChanges = { nextToken: token, changedAtMs: [], hasDeletions: false };
      return read(
        type,
        async () => readChanges(healthConnect, type, token, await seesHistory()),
        noChanges,
      );
    },
    saveWorkout: (workout) => whenConnected(() => saveWorkout(healthConnect, workout)),
    deleteWorkout: (workoutId) =>
      whenConnected(() => deleteWorkout(healthConnect, workoutId, clock.nowMs())),
  };
}
