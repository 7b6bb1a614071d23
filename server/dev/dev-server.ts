import { buildApp } from '../src/app';
import { createKeyedHash } from '../src/auth/codes';
import { connect } from '../src/database/connect';
import { migrate } from '../src/database/migrate';
import type { Mailer } from '../src/mailer';
import { allowCrossOriginCalls } from './cross-origin';
import { type DemoCoach, seedDemoCoach } from './demo-coach';

/** Fixed, so that a sign-in outlives a restart. */
export const DEV_SECRET = 'for development only; anyone can read this';

interface DevServerOptions {
  databaseUrl: string;
  mailer: Mailer;
  host?: string;
  /** Any free port unless given. */
  port?: number;
  onJoin?(coach: DemoCoach): Promise<void>;
}

export interface DevServer {
  url: string;
  coach: DemoCoach;
  close(): Promise<void>;
}

/** The real API, open to the browser preview, with a coach who sends a plan to whoever joins. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, mailer, host = '127.0.0.1', port = 0 } = options;
  await migrate(databaseUrl);
  const database = connect(databaseUrl);
  const coach = await seedDemoCoach(database, createKeyedHash(DEV_SECRET));

  const app = await buildApp({ databaseUrl, mailer, secret: DEV_SECRET });
  // A line for each request would bury the codes that a developer has to read.
  app.log.level = 'warn';
  allowCrossOriginCalls(app);
  app.addHook('onClose', () => database.destroy());
  // Before the reply leaves, so that the plan is there when the app next asks.
  app.addHook('onSend', async (request, reply) => {
    if (request.routeOptions.url !== '/join' || reply.statusCode !== 200) return;
    await coach.sendPlanToNewAthletes();
    await options.onJoin?.(coach);
  });

  return { url: await app.listen({ host, port }), coach, close: () => app.close() };
}
