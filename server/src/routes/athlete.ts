import {
  coachLinkSchema,
  joinRequestSchema,
  linkListSchema,
  linkParamsSchema,
  switchChangeSchema,
} from '@baseline/contract/links';
import { pageQuerySchema } from '@baseline/contract/paging';
import { planPageSchema } from '@baseline/contract/plans';
import { coachCopiesSchema } from '@baseline/contract/shared-items';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { refuseDeletedAccount, requireAthleteToken } from '../http/callers';
import { ApiError } from '../http/errors';
import { spendTry } from '../http/limits';
import { NO_CONTENT, REFUSALS } from '../http/open-api';
import type { Services } from '../services';
import { redeemInvite } from '../storage/invites';
import { changeSwitches, endLink, listLinks } from '../storage/links';
import { readPlanPage } from '../storage/plans';
import { readCopies } from '../storage/shared-items';
import { deleteUser } from '../storage/users';

export const athleteRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { database, keyedHash, tokens } = services;
  requireAthleteToken(app, tokens);
  app.addHook('onRequest', ({ userId }) => refuseDeletedAccount(database, userId));

  app.post('/join', {
    schema: {
      summary: 'Join a coach with an invite code',
      body: joinRequestSchema,
      response: { 200: coachLinkSchema, ...REFUSALS },
    },
    async handler({ userId, body, ip }) {
      await spendTry(services, 'inviteTries', { person: userId, ip });
      const link = await redeemInvite(database, keyedHash, userId, body.code);
      if (!link) throw new ApiError('invite_invalid');
      return link;
    },
  });

  app.get('/links', {
    schema: { summary: 'List my coaches', response: { 200: linkListSchema, ...REFUSALS } },
    handler: async ({ userId }) => ({ links: await listLinks(database, userId) }),
  });

  app.patch('/links/:coachId', {
    schema: {
      summary: 'Turn sharing with a coach on or off',
      params: linkParamsSchema,
      body: switchChangeSchema,
      response: { 200: coachLinkSchema, ...REFUSALS },
    },
    async handler({ userId, params, body }) {
      const link = await changeSwitches(database, userId, params.coachId, body);
      if (!link) throw new ApiError('link_ended');
      return link;
    },
  });

  app.delete('/links/:coachId', {
    schema: {
      summary: 'Leave a coach and erase what they were sent',
      params: linkParamsSchema,
      response: NO_CONTENT,
    },
    async handler({ userId, params }, reply) {
      await endLink(database, userId, params.coachId);
      return reply.status(204).send(null);
    },
  });

  app.get('/links/:coachId/copies', {
    schema: {
      summary: 'See what a coach has of mine',
      params: linkParamsSchema,
      response: { 200: coachCopiesSchema, ...REFUSALS },
    },
    handler: ({ userId, params }) => readCopies(database, userId, params.coachId),
  });

  app.get('/plans', {
    schema: {
      summary: 'Page through the plans sent to me',
      querystring: pageQuerySchema,
      response: { 200: planPageSchema, ...REFUSALS },
    },
    handler: ({ userId, query }) => readPlanPage(database, userId, query),
  });

  app.delete('/account', {
    schema: { summary: 'Delete my account and all that it holds', response: NO_CONTENT },
    async handler({ userId }, reply) {
      await deleteUser(database, userId);
      return reply.status(204).send(null);
    },
  });
};
