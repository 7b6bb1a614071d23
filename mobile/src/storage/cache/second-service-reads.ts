import type { ReadState } from '../../domain/google-health/read-state';
import type { Cache } from './cache';

/** Empty until a connected service has been asked for something. */
export function readSecondServiceStates(cache: Cache): Promise<ReadState[]> {
  return cache.selectFrom('secondServiceReads').selectAll().execute();
}

export async function saveSecondServiceState(cache: Cache, state: ReadState): Promise<void> {
  await cache.replaceInto('secondServiceReads').values(state).execute();
}

export async function removeSecondServiceStates(cache: Cache): Promise<void> {
  await cache.deleteFrom('secondServiceReads').execute();
}
