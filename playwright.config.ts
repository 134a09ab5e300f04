import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from './scripts/findChromium';

const TIME_ZONE = 'Europe/Berlin';
// The test process builds the seed data, so it needs the browser's time zone.
process.env.TZ = TIME_ZONE;

const DEV_PORT = Number(process.env.E2E_PORT ?? 4173);
export const DESKTOP_PORT = DEV_PORT + 100;
/** The desktop build's sync server, which only `sync.spec.ts` starts. */
export const SYNC_PORT = DEV_PORT + 200;
export const DEV_URL = `http://127.0.0.1:${DEV_PORT}`;

export function createWebServer(directory: string, port: number, buildCommand?: string) {
  const serveCommand = `serve ${directory} --single --no-clipboard --no-compression --no-port-switching --listen tcp://127.0.0.1:${port}`;
  const needsBuild = buildCommand && !process.env.E2E_SKIP_BUILD;
  return {
    command: needsBuild ? `${buildCommand} && ${serveCommand}` : serveCommand,
    cwd: __dirname,
    env: { NO_UPDATE_CHECK: '1' },
    port,
    timeout: 600_000,
  };
}

export const devWebServer = createWebServer('dev/dist', DEV_PORT, 'npm run build:e2e');

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: Math.min(Math.max(availableParallelism(), 2), 4),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: DEV_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'dev', testIgnore: '**/e2e/desktop/**' },
    // A project, so that a run that selects no desktop test does not wait for the build.
    { name: 'desktop-build', testMatch: 'build.setup.ts', timeout: 600_000 },
    {
      name: 'desktop',
      testDir: 'e2e/desktop',
      // These tests share the sync server's port, and one of them rewrites the service worker.
      fullyParallel: false,
      workers: 1,
      dependencies: process.env.E2E_SKIP_BUILD ? [] : ['desktop-build'],
      use: { baseURL: `http://127.0.0.1:${DESKTOP_PORT}`, viewport: { width: 1280, height: 800 } },
    },
  ],
  webServer: [devWebServer, createWebServer('desktop/dist', DESKTOP_PORT)],
});
