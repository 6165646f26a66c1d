const {defineConfig} = require('@playwright/test');
const which = require('which');

// Not the dev ports, so that the tests can run beside `npm run dev`.
process.env.API_PORT ??= '8010';
process.env.PREVIEW_PORT ??= '5183';
const {API_PORT, PREVIEW_PORT, CHROMIUM_PATH, REUSE_SERVERS} = process.env;

const executablePath =
  CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
if (!executablePath) {
  console.error('Chromium is missing: install it, or set CHROMIUM_PATH.');
  process.exit(1);
}

const serverOptions = {
  reuseExistingServer: Boolean(REUSE_SERVERS),
  gracefulShutdown: {signal: 'SIGTERM', timeout: 10000},
  timeout: 300000,
};

module.exports = defineConfig({
  timeout: 120000,
  expect: {timeout: 15000},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 20000,
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: {executablePath},
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/London',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'acceptance', testDir: 'test/acceptance'},
    {name: 'screenshots', testDir: 'test/screenshots', timeout: 600000},
    {name: 'benchmarks', testDir: 'test/benchmarks', workers: 1},
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'poetry -C server run python -m dev.serve --temporary-database',
      url: `http://127.0.0.1:${API_PORT}/health`,
      stderr: 'ignore',
    },
    {
      ...serverOptions,
      command:
        'npx vite build dev/preview --logLevel error && npx vite preview dev/preview',
      url: `http://localhost:${PREVIEW_PORT}/app.html`,
    },
  ],
});
