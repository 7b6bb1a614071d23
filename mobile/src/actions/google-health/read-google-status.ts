import {
  mostSeriousProblem,
  type GoogleProblem,
  type ReadState,
} from '../../domain/google-health/read-state';
import { readSecondServiceStates } from '../../storage/cache/second-service-reads';
import type { Services } from '../services';
import { readConnection } from './connection';

export interface GoogleStatus {
  isConnected: boolean;
  problem: GoogleProblem | null;
  states: ReadState[];
}

export async function readGoogleStatus(services: Services): Promise<GoogleStatus> {
  const isConnected = (await readConnection(services)) !== null;
  const states = await readSecondServiceStates(services.cache);
  return { isConnected, problem: mostSeriousProblem(states), states };
}
