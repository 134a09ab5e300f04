import { defineConfig } from '@playwright/test';
import baseConfig, { devWebServer } from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.ts',
  fullyParallel: true,
  webServer: devWebServer,
  projects: [
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    {
      name: 'german',
      use: { deviceScaleFactor: 2, locale: 'de-DE', viewport: { width: 320, height: 640 } },
    },
    {
      name: 'large-text',
      use: {
        deviceScaleFactor: 2,
        launchOptions: {
          ...baseConfig.use?.launchOptions,
          args: ['--blink-settings=defaultFontSize=32'],
        },
      },
    },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
    { name: 'desktop', use: { viewport: { width: 1280, height: 800 } } },
    { name: 'large-desktop', use: { viewport: { width: 1920, height: 1080 } } },
  ],
});
