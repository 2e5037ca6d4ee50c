const os = require('node:os');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./e2e/support/chromium');
const { PHONE_VIEWPORT } = require('./e2e/support/screenVariants');

const PREVIEW_DIRECTORY = 'build/preview';
const usesRunningServers = Boolean(process.env.E2E_APP_URL);

// Workers load this file again, and inherit the value. Simultaneous runs get different ones.
process.env.E2E_RUN_ID ??= String(process.pid);

const temporaryServers = {
  command: [
    `npx expo export --no-minify --platform web --output-dir ../../${PREVIEW_DIRECTORY} dev/app`,
    `exec poetry -P server run python -m dev.server.temporary_servers ${PREVIEW_DIRECTORY}`,
  ].join(' && '),
  cwd: __dirname,
  env: {
    // Leaves EXPO_PUBLIC_API_URL to be read at run time, when the API's port is known.
    EXPO_NO_CLIENT_ENV_VARS: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  },
  // Playwright stores each named group in the environment.
  wait: {
    stdout: /E2E_APP_URL=(?<E2E_APP_URL>\S+) E2E_API_URL=(?<E2E_API_URL>\S+)/,
  },
  gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  timeout: 600_000,
};

module.exports = defineConfig({
  testDir: 'e2e',
  // Outside the checkout, which Metro watches.
  outputDir: path.join(os.tmpdir(), 'alongside-e2e', process.env.E2E_RUN_ID),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: usesRunningServers ? 1 : '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: usesRunningServers ? undefined : temporaryServers,
});
