import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../domain/settings';
import type { Device } from '../ports/device';
import type { Cache } from '../storage/cache/cache';
import { openCache } from '../storage/cache/open-cache';
import type { Log } from '../storage/log/log';
import { openLog } from '../storage/log/open-log';
import { readSettings } from '../storage/log/settings/settings';
import { readActiveWorkout } from '../storage/log/workouts/active-workout';
import { createChanges, type Changes } from './changes';
import { createTurns, type InTurn } from './turns';
import { savedState, type ActiveWorkoutState } from './workouts/active-workout-state';

/** The running app. Screens and background work share one. */
export interface Services extends Device {
  log: Log;
  cache: Cache;
  settings: StoreApi<Settings>;
  activeWorkout: StoreApi<ActiveWorkoutState>;
  changes: Changes;
  inTurn: InTurn;
}

export async function openServices(device: Device): Promise<Services> {
  const log = await openLog(device.databases);
  const cache = await openCache(device.databases);
  const settings = await readSettings(log);
  const activeWorkout = await readActiveWorkout(log);
  return {
    ...device,
    log,
    cache,
    settings: createStore(() => settings),
    activeWorkout: createStore(() => savedState(activeWorkout)),
    changes: createChanges(),
    inTurn: createTurns(),
  };
}

/** Gives every caller the same services. After a failure, the next caller tries again. */
export function openOnce(open: () => Promise<Services>): () => Promise<Services> {
  let opening: Promise<Services> | null = null;
  return () => {
    opening ??= open().catch((error: Error) => {
      opening = null;
      throw error;
    });
    return opening;
  };
}
