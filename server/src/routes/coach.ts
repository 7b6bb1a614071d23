import {
  athleteListSchema,
  athleteParamsSchema,
  inviteRequestSchema,
  inviteSchema,
  receivedPageSchema,
} from '@baseline/contract/coach';
import { pageQuerySchema } from '@baseline/contract/paging';
import { planDraftSchema, planSchema } from '@baseline/contract/plans';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireCoachKey } from '../http/callers';
import { ApiError } from '../http/errors';
import { REFUSALS } from '../http/open-api';
import type { Services } from '../services';
import { listAthletes } from '../storage/coaches';
import { issueInvite } from '../storage/invites';
import { sendPlan } from '../storage/plans';
import { readReceivedPage } from '../storage/shared-items';

export const coachRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { database, keyedHash } = services;
  requireCoachKey(app, database);

  app.post('/coach/invites', {
    schema: {
      summary: 'Issue an invite code that works once',
      body: inviteRequestSchema,
      response: { 201: inviteSchema, ...REFUSALS },
    },
    async handler({ coachId, body }, reply) {
      return reply.status(201).send(await issueInvite(database, keyedHash, coachId, body));
    },
  });

  app.get('/coach/athletes', {
    schema: { summary: 'List my athletes', response: { 200: athleteListSchema, ...REFUSALS } },
    handler: async ({ coachId }) => ({ athletes: await listAthletes(database, coachId) }),
  });

  app.post('/coach/athletes/:athleteId/plans', {
    schema: {
      summary: 'Send a plan to an athlete',
      params: athleteParamsSchema,
      body: planDraftSchema,
      response: { 201: planSchema, ...REFUSALS },
    },
    async handler({ coachId, params, body }, reply) {
      const plan = await sendPlan(database, coachId, params.athleteId, body);
      if (!plan) throw new ApiError('not_found', { message: 'You have no athlete with that id.' });
      return reply.status(201).send(plan);
    },
  });

  app.get('/coach/shared', {
    schema: {
      summary: 'Page through what my athletes shared, changed and removed',
      querystring: pageQuerySchema,
      response: { 200: receivedPageSchema, ...REFUSALS },
    },
    handler: ({ coachId, query }) => readReceivedPage(database, coachId, query),
  });
};
