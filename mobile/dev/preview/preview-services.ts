import { randomUUID } from 'expo-crypto';

import { openServices, type Services } from '../../src/actions/services';
import { finishOnboarding } from '../../src/actions/settings/finish-onboarding';
import { phoneClock } from '../../src/adapters/clock';
import { bundledExerciseMedia } from '../../src/adapters/exercise-media';
import { HEALTHKIT_TYPES } from '../../src/adapters/healthkit/identifiers';
import { phoneNetwork } from '../../src/adapters/network';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { UserError } from '../../src/domain/user-error';
import type { Device } from '../../src/ports/device';
import type { Dialogs } from '../../src/ports/dialogs';
import { createAthlete } from '../athlete/athlete';
import { trackerDays } from '../athlete/tracker-days';
import { createStandInDevice } from '../stand-ins/device';
import { createStandInGoogle, withStandInGoogle } from '../stand-ins/google/google';
import { createStandInHealthStore } from '../stand-ins/health-store';
import { seedTraining } from '../training/seed-training';
import { browserDatabases, browserFiles, browserSecrets, eraseBrowserData } from './browser-parts';
import { STARTS, type Start } from './starts';

const SEED = 1;
const BIRTH_YEAR = 1992;

/** The address loses its query as the user moves about, so the browser remembers it for a reload. */
async function enterStart(): Promise<Start> {
  const lastName = localStorage.getItem('start');
  const name = new URLSearchParams(location.search).get('start') ?? lastName ?? 'year';
  const start = STARTS[name];
  if (!start) throw new UserError(`The start must be one of: ${Object.keys(STARTS).join(', ')}.`);

  // In a browser expo-sqlite has room for six files, too few for each start to keep its own.
  if (name !== lastName) await eraseBrowserData();
  localStorage.setItem('start', name);
  return start;
}

function createPreviewDevice(start: Start, dialogs: Dialogs): Device {
  const person = { seed: SEED, days: start.healthDays, clock: phoneClock };
  const google = createStandInGoogle({ clock: phoneClock, days: trackerDays(person) });
  return createStandInDevice({
    clock: phoneClock,
    coachServerUrl: process.env.EXPO_PUBLIC_COACH_SERVER_URL ?? null,
    databases: browserDatabases,
    dialogs,
    exerciseMedia: bundledExerciseMedia,
    files: browserFiles,
    googleSignIn: google.oauth.signIn,
    healthStore: createStandInHealthStore({
      athlete: createAthlete(person),
      birthYear: start.isAccessRefused ? undefined : BIRTH_YEAR,
      isAccessRefused: start.isAccessRefused,
      types: HEALTHKIT_TYPES,
    }),
    network: withStandInGoogle(phoneNetwork, google),
    newId: randomUUID,
    secrets: browserSecrets,
  });
}

export async function openPreviewServices(dialogs: Dialogs): Promise<Services> {
  const start = await enterStart();
  const services = await openServices(createPreviewDevice(start, dialogs));
  if (start.trainingDays && services.settings.getState().disclaimerAcceptedAtMs === null) {
    await finishOnboarding(services, { ...DEFAULT_SETTINGS, birthYear: BIRTH_YEAR });
    await seedTraining(services, { days: start.trainingDays }, SEED);
  }
  return services;
}
