import {
  type FastifyError,
  type FastifyInstance,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * Keeps an error's kind, code and call stack. Its message and other fields can quote a row, an
 * email address or a password.
 */
function describeError(error: FastifyError): { type: string; message: string; stack: string } {
  const calls = error.stack?.replace(error.message, '') ?? '';
  return { type: error.constructor.name, message: error.code ?? 'no code', stack: calls };
}

export function loggingOptions(
  stream?: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { stream, serializers: { err: describeError } },
    // Fastify's own request lines hold the caller's address and whatever was put in the URL.
    logController: new LogController({ disableRequestLogging: true }),
  };
}

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async (request, reply) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });
}
