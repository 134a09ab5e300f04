import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const TIME_ZONE = 'Europe/Berlin';
// The test process builds the seed data, so it needs the browser's time zone.
process.env.TZ = TIME_ZONE;

const baseURL = `http://127.0.0.1:${process.env.E2E_PORT ?? 4173}`;
const serveCommand = `serve dev/dist --single --no-clipboard --no-compression --no-port-switching --listen ${baseURL.replace('http', 'tcp')}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: process.env.E2E_SKIP_BUILD ? serveCommand : `npm run build:e2e && ${serveCommand}`,
    cwd: __dirname,
    env: { NO_UPDATE_CHECK: '1' },
    url: baseURL,
    timeout: 600_000,
  },
});
