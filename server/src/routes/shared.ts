import { sharedItemSchema } from '@baseline/contract/shared-items';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { refuseDeletedAccount, requireAthleteToken } from '../http/callers';
import { ApiError } from '../http/errors';
import { NO_CONTENT } from '../http/open-api';
import type { Services } from '../services';
import { storeItem } from '../storage/shared-items';

/** The busiest call. A link proves that its account exists, so only a refusal looks that up. */
export const sharedRoute: FastifyPluginAsyncZod<Services> = async (app, { database, tokens }) => {
  requireAthleteToken(app, tokens);

  app.post('/shared', {
    schema: {
      summary: 'Share, update or remove an item',
      // Compiled, since a workout is a few hundred values to check.
      body: z.compile(sharedItemSchema),
      response: NO_CONTENT,
    },
    async handler({ userId, body }, reply) {
      const outcome = await storeItem(database, userId, body);
      if (outcome === 'stored') return reply.status(204).send(null);
      await refuseDeletedAccount(database, userId);
      throw new ApiError(outcome);
    },
  });
};
