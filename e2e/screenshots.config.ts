import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.ts',
  projects: [
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    {
      name: 'german',
      use: { deviceScaleFactor: 2, locale: 'de-DE', viewport: { width: 320, height: 640 } },
    },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
    { name: 'desktop', use: { viewport: { width: 1280, height: 800 } } },
  ],
});
