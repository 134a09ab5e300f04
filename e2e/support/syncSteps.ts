import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';

export async function openSyncScreen(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('sync.title')},`) }).click();
  await page.getByRole('heading', { name: t('sync.title'), exact: true }).waitFor();
}

/** Starts and ends on the Sync screen. */
export async function setUpSync(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('sync.setUp.title') }).click();
  await page.getByRole('button', { name: t('sync.code.confirmKept') }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Starts on the sheet that asks for the code. */
export async function submitSyncCode(page: Page, t: Translate, code: string): Promise<void> {
  await page.getByRole('textbox', { name: t('sync.join.field') }).fill(code);
  await page.getByRole('button', { name: t('sync.join.continue') }).click();
}
