import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { createKeyedHash } from './auth/codes';
import { createTokens } from './auth/tokens';
import { connect } from './database/connect';
import { ApiError, replyWithError } from './http/errors';
import { type LogStream, logRequests, loggingOptions } from './http/logging';
import { serveOpenApi } from './http/open-api';
import type { Mailer } from './mailer';
import { athleteRoutes } from './routes/athlete';
import { coachRoutes } from './routes/coach';
import { healthRoute } from './routes/health';
import { sharedRoute } from './routes/shared';
import { signInRoutes } from './routes/sign-in';
import type { Services } from './services';
import { deleteExpiredRows } from './storage/expired-rows';

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const SWEEP_INTERVAL_MS = 10 * 60_000;

export interface AppOptions {
  databaseUrl: string;
  secret: string;
  mailer: Mailer;
  /** Comma-separated addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** Standard output unless given. */
  logStream?: LogStream;
}

/** Builds the API on a migrated database. Closing the app closes its connections. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    ...loggingOptions(options.logStream),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustProxy,
    frameworkErrors: replyWithError,
    // The database closes last, so a request that arrives during shutdown can still be served.
    return503OnClosing: false,
  });
  const warn = (error: Error): void => app.log.warn({ err: error }, 'database trouble');
  const services: Services = {
    database: connect(options.databaseUrl, warn),
    mailer: options.mailer,
    tokens: await createTokens(options.secret),
    keyedHash: createKeyedHash(options.secret),
  };

  const sweep = (): Promise<void> => deleteExpiredRows(services.database).catch(warn);
  const sweepTimer = setInterval(sweep, SWEEP_INTERVAL_MS).unref();
  app.addHook('preClose', async () => {
    // Or a connection that is busy now would be kept alive afterwards, and hold up the shutdown.
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', async () => {
    clearInterval(sweepTimer);
    await services.database.destroy();
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  logRequests(app);
  await serveOpenApi(app);
  for (const routes of [healthRoute, signInRoutes, athleteRoutes, sharedRoute, coachRoutes]) {
    app.register(routes, services);
  }
  return app;
}
