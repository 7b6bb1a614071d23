import { defineConfig } from '@playwright/test';
import which from 'which';

import { PREVIEW_ENVIRONMENT } from './dev/preview/environment';
import { API_PORT, PREVIEW_PORT } from './e2e/support/ports';

const FIRST_BUNDLE_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  reporter: 'list',
  timeout: FIRST_BUNDLE_TIMEOUT_MS,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 60_000,
    launchOptions: { executablePath: process.env.CHROMIUM ?? which.sync('chromium') },
  },
  webServer: {
    command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
    url: `http://localhost:${PREVIEW_PORT}`,
    timeout: FIRST_BUNDLE_TIMEOUT_MS,
    env: { ...PREVIEW_ENVIRONMENT, EXPO_PUBLIC_COACH_SERVER_URL: `http://127.0.0.1:${API_PORT}` },
  },
});
