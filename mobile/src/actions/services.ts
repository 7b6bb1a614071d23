import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../domain/settings';
import type { Device } from '../ports/device';
import type { Cache } from '../storage/cache/cache';
import { openCache } from '../storage/cache/open-cache';
import type { Log } from '../storage/log/log';
import { openLog } from '../storage/log/open-log';
import { readSettings } from '../storage/log/settings/settings';
import { createChanges, type Changes } from './changes';
import { createTurns, type InTurn } from './turns';

/** The running app. Screens and background work share one. */
export interface Services extends Device {
  log: Log;
  cache: Cache;
  settings: StoreApi<Settings>;
  changes: Changes;
  inTurn: InTurn;
}

export async function openServices(device: Device): Promise<Services> {
  const log = await openLog(device.databases);
  const cache = await openCache(device.databases);
  const settings = await readSettings(log);
  return {
    ...device,
    log,
    cache,
    settings: createStore(() => settings),
    changes: createChanges(),
    inTurn: createTurns(),
  };
}
