import { after, beforeEach } from 'node:test';
import { createApiClient } from '../../dev/api-client';
import { DEV_SECRET } from '../../dev/dev-server';
import { createInbox } from '../../dev/mailers';
import { createThrowawayDatabase } from '../../dev/throwaway-database';
import { buildApp } from '../../src/app';
import { connect } from '../../src/database/connect';
import { migrate } from '../../src/database/migrate';

// Each test file runs in a process of its own, and so gets its own database and server from here.

export const inbox = createInbox();
export const logLines = [];

const throwaway = await createThrowawayDatabase();
await migrate(throwaway.url);
export const databaseUrl = throwaway.url;
export const database = connect(databaseUrl);

const apps = [];

/** Starts another copy of the server on the same database, and gives its address. */
export async function startCopy(options = {}) {
  const logStream = { write: (line) => logLines.push(line) };
  const app = await buildApp({
    databaseUrl,
    secret: DEV_SECRET,
    mailer: inbox,
    logStream,
    ...options,
  });
  apps.push(app);
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  // On Node 20 the `after` hook below runs only once nothing keeps the process alive.
  app.server.unref();
  return address;
}

export const url = await startCopy();
export const visitor = createApiClient(url);

export const rowsOf = (table) => database.selectFrom(table).selectAll().execute();

/** Does to a table's rows what the passing of time would. */
export const expire = (table) =>
  database.updateTable(table).set({ expires_at: '2000-01-01' }).execute();

beforeEach(async () => {
  logLines.length = 0;
  for (const table of ['users', 'coaches', 'login_codes', 'try_counters']) {
    await database.deleteFrom(table).execute();
  }
});

after(async () => {
  await Promise.all(apps.map((app) => app.close()));
  await database.destroy();
  await throwaway.drop();
});
