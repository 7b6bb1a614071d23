import { codeRequestSchema, signInSchema, verifyRequestSchema } from '@baseline/contract/auth';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ApiError } from '../http/errors';
import { spendTry } from '../http/limits';
import { NO_CONTENT, REFUSALS } from '../http/open-api';
import type { Services } from '../services';
import { issueLoginCode, redeemLoginCode } from '../storage/login-codes';
import { findOrCreateUser } from '../storage/users';

/** Accounts are not read until a code is right, so no reply can reveal who has one. */
export const signInRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { database, keyedHash, mailer, tokens } = services;

  app.post('/auth/request', {
    schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: NO_CONTENT },
    async handler({ body: { email }, ip }, reply) {
      await spendTry(services, 'codeRequests', { person: email, ip });
      const code = await issueLoginCode(database, keyedHash, email);
      await mailer.sendSignInCode(email, code).catch((cause: unknown) => {
        throw new ApiError('unavailable', { cause });
      });
      return reply.status(204).send(null);
    },
  });

  app.post('/auth/verify', {
    schema: {
      summary: 'Exchange a sign-in code for a token',
      body: verifyRequestSchema,
      response: { 200: signInSchema, ...REFUSALS },
    },
    async handler({ body, ip }) {
      await spendTry(services, 'codeGuesses', { person: body.email, ip });
      if (!(await redeemLoginCode(database, keyedHash, body))) throw new ApiError('wrong_code');
      const userId = await findOrCreateUser(database, body.email);
      return { token: await tokens.issue(userId), userId, email: body.email };
    },
  });
};
