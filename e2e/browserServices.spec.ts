import { readFile } from 'node:fs/promises';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('keeps a running timer across a reload', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Start Marking' }).click();
  await page.getByRole('button', { name: 'Stop Marking' }).first().waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Stop Marking' }).first()).toBeVisible();
});

test('cancels a confirmation with Escape', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Add time' }).click();
  await page.getByLabel('Start', { exact: true }).fill('06:00');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('dialog', { name: 'Discard changes?' }).waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveAccessibleName('Add time');
});

test('downloads a shared text file', async ({ page }) => {
  await openApp(page, { data: 'fresh', rawValues: { 'afterbell/categories': '{' } });
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export raw data' }).click();

  const filePath = await (await downloadEvent).path();
  expect(await readFile(filePath, 'utf8')).toBe('{"categories":"{"}');
});
