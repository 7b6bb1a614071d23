import closeWithGrace from 'close-with-grace';
import { runCommand } from '../src/commands/run-command';
import { listenSettingsSchema, readSettings } from '../src/settings';
import type { DemoCoach } from './demo-coach';
import { startDevServer } from './dev-server';
import { loggingMailer } from './mailers';

const START_ADVICE =
  'Coaching is off. Check that PostgreSQL answers at DATABASE_URL and PORT is free, then start again';

async function printNewInviteCode(coach: DemoCoach): Promise<void> {
  console.log(`Demo Coach's invite code (works once): ${await coach.newInviteCode()}`);
}

async function start(): Promise<void> {
  const settings = readSettings(listenSettingsSchema);
  const server = await startDevServer({
    databaseUrl: settings.DATABASE_URL,
    mailer: loggingMailer,
    host: settings.HOST,
    port: settings.PORT,
    onJoin: printNewInviteCode,
  });
  closeWithGrace(async ({ err: error }) => {
    if (error) console.error(error);
    await server.close();
  });
  console.log(`Coaching API: ${server.url}`);
  console.log(`Demo Coach's key: ${server.coach.key}`);
  await printNewInviteCode(server.coach);
}

await runCommand(() =>
  start().catch((cause: unknown) => {
    throw new Error(START_ADVICE, { cause });
  }),
);
