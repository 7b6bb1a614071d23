// What `npm run dev` runs: the browser preview and, if there is a database, the coaching API.
import concurrently from 'concurrently';

import { PREVIEW_ENVIRONMENT } from './preview/environment';
import { STARTS } from './preview/starts';

const APP_PORT = process.env.APP_PORT ?? '8081';
const API_PORT = process.env.PORT ?? '3000';
const hasDatabase = Boolean(process.env.DATABASE_URL);

const app = {
  name: 'app',
  command: `expo start mobile/dev --web --localhost --port ${APP_PORT}`,
  env: {
    ...PREVIEW_ENVIRONMENT,
    EXPO_PUBLIC_COACH_SERVER_URL: hasDatabase ? `http://127.0.0.1:${API_PORT}` : undefined,
  },
};
const api = {
  name: 'api',
  command: 'npm run --silent dev --workspace server',
  env: { PORT: API_PORT },
};

console.log('Open Baseline with stand-ins, in a window the size of a phone:');
for (const [name, { description }] of Object.entries(STARTS)) {
  console.log(`  ${`http://localhost:${APP_PORT}/?start=${name}`.padEnd(44)}${description}`);
}
if (!hasDatabase) {
  console.log('Coaching is off. Set DATABASE_URL to a PostgreSQL address to turn it on.');
}

const { commands, result } = concurrently(hasDatabase ? [app, api] : [app]);
const [appCommand, apiCommand] = commands;
// The app goes on without the API, but the API is of no use without the app.
appCommand?.close.subscribe(() => apiCommand?.kill());
result.catch(() => {
  process.exitCode = 1;
});
