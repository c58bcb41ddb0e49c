import { defineConfig } from '@playwright/test';

import { APP_PORT, createServerEnvironment, SERVER_PORT } from './e2e/support/servers';
import { SERVER_COMMAND } from './scripts/cargo-commands';
import { findChromium } from './scripts/find-chromium';

const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
const BUILD_TIMEOUT_MS = 20 * 60_000;
const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: { viewport, deviceScaleFactor: name === 'tablet' ? 1 : 2 },
      timeout: 900_000,
    })),
    { name: 'benchmarks', testDir: 'benchmarks/app', workers: 1, timeout: 900_000 },
  ],
  webServer: [
    {
      command: SERVER_COMMAND,
      env: createServerEnvironment(SERVER_PORT),
      url: `${SERVER_URL}/health`,
      timeout: BUILD_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo export --platform web --output-dir dist dev && sirv dev/dist --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      url: `http://127.0.0.1:${APP_PORT}`,
      timeout: BUILD_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
