import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { openApp } from './support/openApp';
import { openSettingsRow } from './support/openSettingsRow';
import { pickBackupFile } from './support/settingsSteps';
import { expect, test } from './support/test';

async function readWeekBalance(page: Page): Promise<string> {
  return page.getByRole('button', { name: /^Week so far/ }).innerText();
}

test('restores a downloaded backup on a fresh install', async ({ page, t }) => {
  await openApp(page, { data: 'sample' });
  const expectedBalance = await readWeekBalance(page);
  await openSettingsRow(page, t, 'settings.backupAndImport');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up now' }).click();
  const backupText = await readFile(await (await downloadEvent).path(), 'utf8');

  await openApp(page, { data: 'fresh' });
  await page.getByRole('button', { name: 'Restore from a backup' }).click();
  await pickBackupFile(page, t, backupText);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByText('Backup restored').waitFor();
  await page.reload();

  expect(await readWeekBalance(page)).toBe(expectedBalance);
});
