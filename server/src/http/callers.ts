import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Tokens } from '../auth/tokens';
import type { Database } from '../database/connect';
import { findCoachIdByKey } from '../storage/coaches';
import { userExists } from '../storage/users';
import { ApiError } from './errors';
import { documentSecurity } from './open-api';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the scope of `requireAthleteToken`. */
    userId: string;
    /** Set in the scope of `requireCoachKey`. */
    coachId: string;
  }
}

async function identify(
  request: FastifyRequest,
  findId: (credential: string) => Promise<string | undefined>,
): Promise<string> {
  const credential = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const id = credential && (await findId(credential));
  if (!id) throw new ApiError('unauthorized');
  return id;
}

export function requireAthleteToken(scope: FastifyInstance, tokens: Tokens): void {
  documentSecurity(scope, 'athleteToken');
  scope.decorateRequest('userId', '');
  scope.addHook('onRequest', async (request) => {
    request.userId = await identify(request, tokens.readUserId);
  });
}

export function requireCoachKey(scope: FastifyInstance, database: Database): void {
  documentSecurity(scope, 'coachKey');
  scope.decorateRequest('coachId', '');
  scope.addHook('onRequest', async (request) => {
    request.coachId = await identify(request, (key) => findCoachIdByKey(database, key));
  });
}

/** A token stays well signed after its account is deleted. */
export async function refuseDeletedAccount(database: Database, userId: string): Promise<void> {
  if (!(await userExists(database, userId))) throw new ApiError('unauthorized');
}
