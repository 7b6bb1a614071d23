import type { Device } from '../../src/ports/device';
import { createStandInDialogs } from './dialogs';
import { createStandInExerciseMedia } from './exercise-media';
import { createStandInFiles } from './files';
import { createStandInHaptics } from './haptics';
import { createStandInHealthStore } from './health-store';
import { createStandInNetwork } from './network';
import { createStandInRestActivity } from './rest-activity';
import { createStandInRestAlerts } from './rest-alerts';
import { createStandInSecrets } from './secrets';
import { createStandInWidgets } from './widgets';

type GivenParts = Pick<Device, 'clock' | 'databases' | 'newId'> & Partial<Device>;

/** Fills in a stand-in for every part that is not given. */
export function createStandInDevice(given: GivenParts): Device {
  return {
    coachServerUrl: null,
    dialogs: createStandInDialogs(),
    exerciseMedia: createStandInExerciseMedia(),
    files: createStandInFiles(),
    googleSignIn: null,
    haptics: createStandInHaptics(),
    healthStore: createStandInHealthStore(),
    network: createStandInNetwork(),
    restActivity: createStandInRestActivity(),
    restAlerts: createStandInRestAlerts(),
    secrets: createStandInSecrets(),
    temperatureUnit: () => 'celsius',
    widgets: createStandInWidgets(),
    ...given,
  };
}
