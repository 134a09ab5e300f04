import type { Page } from '@playwright/test';
import { openApp } from '../support/openApp';
import { expect, failWrites, getButton, getField, test } from './support';

async function openSecondTab(page: Page): Promise<Page> {
  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await secondPage.getByRole('heading', { name: 'Afterbell is already open' }).waitFor();
  return secondPage;
}

test('keeps every entry when two tabs take over alternately', async ({ page }) => {
  await openApp(page);
  const secondPage = await openSecondTab(page);

  await getButton(page, 'Start School').click();
  await getButton(secondPage, 'Use it here').click();
  await getButton(secondPage, 'Start Marking').click();
  await getButton(page, 'Use it here').click();
  await getButton(page, 'Stop').click();

  await expect(page.getByRole('button', { name: /^School, / })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Marking, / })).toBeVisible();
  await expect(getButton(secondPage, 'Use it here')).toBeVisible();
});

test('rejects a takeover while an editor has unsaved text', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add time').click();
  await getField(page, 'Note').fill('Half a thought');
  const secondPage = await openSecondTab(page);

  await getButton(secondPage, 'Use it here').click();

  await expect(secondPage.getByRole('alert')).toContainText('not saved yet');
  await expect(getField(page, 'Note')).toHaveValue('Half a thought');
});

test('rejects a takeover while a write fails', async ({ page }) => {
  await openApp(page);
  await failWrites(page);
  await getButton(page, 'Start School').click();
  const secondPage = await openSecondTab(page);

  await getButton(secondPage, 'Use it here').click();

  await expect(secondPage.getByRole('alert')).toContainText('not saved yet');
  await expect(getButton(page, 'Stop School')).toBeVisible();
});

test('takes over after the first tab is closed', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Start School').click();
  const secondPage = await openSecondTab(page);
  await page.close();

  await getButton(secondPage, 'Use it here').click();

  await expect(getButton(secondPage, 'Stop School')).toBeVisible();
});

test('keeps the lock across a reload of the writing tab', async ({ page }) => {
  await openApp(page);
  await openSecondTab(page);

  await page.reload();

  await expect(getButton(page, 'Start School')).toBeVisible();
});
