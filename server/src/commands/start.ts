import closeWithGrace from 'close-with-grace';
import { buildApp } from '../app';
import { migrate } from '../database/migrate';
import { createSmtpMailer } from '../mailer';
import { readSettings, serverSettingsSchema } from '../settings';
import { runCommand } from './run-command';

const SHUTDOWN_LIMIT_MS = 10_000;

await runCommand(async () => {
  const settings = readSettings(serverSettingsSchema);
  await migrate(settings.DATABASE_URL);
  const app = await buildApp({
    databaseUrl: settings.DATABASE_URL,
    secret: settings.AUTH_SECRET,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    trustProxy: settings.TRUST_PROXY,
  });
  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS }, async ({ err: error }) => {
    if (error) app.log.fatal({ err: error }, 'stopping after an uncaught error');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
});
