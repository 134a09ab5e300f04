import type { Page } from '@playwright/test';
import type { Translate, TranslationKey } from '../../src/locales/locale';

/** Opens Settings, then the page behind each row in turn. A page's heading equals its row's title. */
export async function openSettingsRow(page: Page, t: Translate, ...titleKeys: TranslationKey[]) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  for (const key of titleKeys) {
    await page.getByRole('button', { name: new RegExp(`^${t(key)}(,|$)`) }).click();
    await page.getByRole('heading', { name: t(key), exact: true }).waitFor();
  }
}
