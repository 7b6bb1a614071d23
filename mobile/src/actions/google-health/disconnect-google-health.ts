import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import { endConnection } from './connection';
import { revokeTokens } from './oauth';

/** The phone forgets at once, offline too. `isRevoked` is false if Google could not be told. */
export async function disconnectGoogleHealth(services: Services): Promise<{ isRevoked: boolean }> {
  const connection = await endConnection(services);
  if (!connection) return { isRevoked: true };

  const [isRevoked] = await Promise.all([
    revokeTokens(services, connection.tokens),
    rescore(services),
  ]);
  return { isRevoked };
}

/** For when everything is being deleted: it neither scores again nor waits for Google. */
export async function abandonGoogleHealth(services: Services): Promise<void> {
  const connection = await endConnection(services);
  if (connection) void revokeTokens(services, connection.tokens);
}
