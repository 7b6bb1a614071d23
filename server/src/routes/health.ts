import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import { REFUSALS } from '../http/open-api';
import type { Services } from '../services';

export const healthRoute: FastifyPluginAsyncZod<Services> = async (app, { database }) => {
  app.get('/health', {
    schema: {
      summary: 'Check that the server and its database answer',
      response: { 200: z.object({ status: z.literal('ok') }), ...REFUSALS },
    },
    async handler() {
      await sql`select 1`.execute(database).catch((cause: unknown) => {
        throw new ApiError('unavailable', { cause });
      });
      return { status: 'ok' as const };
    },
  });
};
