import { test } from '@playwright/test';
import { execSync } from 'node:child_process';
import { SYNC_PORT } from '../../playwright.config';

test('builds the desktop app', () => {
  const env = { ...process.env, EXPO_PUBLIC_SYNC_URL: `http://127.0.0.1:${SYNC_PORT}` };
  execSync('npm run build:desktop', { stdio: 'inherit', env });
});
