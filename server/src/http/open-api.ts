import { errorReplySchema } from '@baseline/contract/errors';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const REFUSALS = { '4xx': errorReplySchema, '5xx': errorReplySchema };
export const NO_CONTENT = { 204: z.null().describe('Done.'), ...REFUSALS };

const SECURITY_SCHEMES = {
  athleteToken: { type: 'http', scheme: 'bearer', description: 'From `POST /auth/verify`.' },
  coachKey: { type: 'http', scheme: 'bearer', description: "From the server's operator." },
} as const;

/** Notes in the OpenAPI document that the routes of this scope need the given credential. */
export function documentSecurity(
  scope: FastifyInstance,
  scheme: keyof typeof SECURITY_SCHEMES,
): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
  });
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Baseline coaching API', version: '1' },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
