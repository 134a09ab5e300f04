import { test } from '@playwright/test';
import { execSync } from 'node:child_process';

test('builds the desktop app', () => {
  execSync('npm run build:desktop', { stdio: 'inherit' });
});
