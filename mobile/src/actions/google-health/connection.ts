import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { removeSecondServiceStates } from '../../storage/cache/second-service-reads';
import { removeSecondServiceValues } from '../../storage/cache/second-service-values';
import type { Services } from '../services';
import { tokensSchema } from './oauth';

/** Held while the secret or the cache is changed, and never while waiting for Google. */
const CONNECTION_TURN = 'googleConnection';

const connectionSchema = z.object({
  /** New at each sign-in, so that work begun under an earlier one can tell. */
  id: z.string(),
  healthUserId: z.string(),
  tokens: tokensSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

/** A secret that makes no sense counts as none, so that it can be replaced or removed. */
export async function readConnection({ secrets }: Services): Promise<Connection | null> {
  const text = await secrets.read('googleTokens');
  if (text === null) return null;
  const [, connection] = attempt(() => connectionSchema.parse(JSON.parse(text)));
  return connection;
}

export function writeConnection({ secrets }: Services, connection: Connection): Promise<void> {
  return secrets.write('googleTokens', JSON.stringify(connection));
}

/** Skips the work if that connection has ended, and keeps it from ending while the work runs. */
export function whileConnected(
  services: Services,
  { id }: Connection,
  work: () => Promise<void>,
): Promise<void> {
  return services.inTurn(CONNECTION_TURN, async () => {
    if ((await readConnection(services))?.id === id) await work();
  });
}

/** The next sync reads the whole history. Another account's values go at once. */
export function startConnection(services: Services, connection: Connection): Promise<void> {
  return services.inTurn(CONNECTION_TURN, async () => {
    const earlier = await readConnection(services);
    const isOtherAccount = earlier !== null && earlier.healthUserId !== connection.healthUserId;
    await services.cache.transaction().execute(async (transaction) => {
      await removeSecondServiceStates(transaction);
      if (isOtherAccount) await removeSecondServiceValues(transaction);
    });
    await writeConnection(services, connection);
    services.changes.announce('googleHealth');
  });
}

/** Removes the tokens and everything read with them, and gives back what was connected. */
export function endConnection(services: Services): Promise<Connection | null> {
  return services.inTurn(CONNECTION_TURN, async () => {
    const connection = await readConnection(services);
    // The secret goes last, so that after a failure the user can still tap Disconnect.
    await services.cache.transaction().execute(async (transaction) => {
      await removeSecondServiceStates(transaction);
      await removeSecondServiceValues(transaction);
    });
    await services.secrets.remove('googleTokens');
    services.changes.announce('googleHealth');
    return connection;
  });
}
