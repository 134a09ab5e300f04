import type { Page } from '@playwright/test';
import type { Translate, TranslationKey } from '../../src/locales/locale';

/** Opens the screen behind a row of Settings. Its heading must equal the row's title. */
export async function openSettingsRow(page: Page, t: Translate, key: TranslationKey) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t(key), exact: true }).click();
  await page.getByRole('heading', { name: t(key), exact: true }).waitFor();
}
