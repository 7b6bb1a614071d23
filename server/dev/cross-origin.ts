import type { FastifyInstance } from 'fastify';

/** The browser preview is served from another port. A phone needs none of this. */
export function allowCrossOriginCalls(app: FastifyInstance): void {
  app.addHook('onSend', async (_request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': 'GET, POST, PATCH, DELETE',
      'access-control-allow-headers': 'authorization, content-type',
      'access-control-expose-headers': 'retry-after',
    });
  });
  app.options('*', { schema: { hide: true } }, (_request, reply) => reply.status(204).send());
}
