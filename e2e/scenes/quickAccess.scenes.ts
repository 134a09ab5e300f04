import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

async function openQuickAccess(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings.quickAccess') }).click();
}

export const scenes: Scene[] = [
  {
    name: 'iphone',
    async runSteps({ page, t }) {
      await openApp(page);
      await openQuickAccess(page, t);
      await page.getByRole('heading', { name: t('surfaces.intro.title') }).waitFor();
    },
  },
  {
    name: 'android-locked',
    async runSteps({ page, t }) {
      await openApp(page, { path: '/?billing=expired' });
      await openQuickAccess(page, t);
      await page.getByRole('radio', { name: t('surfaces.android.name') }).click();
      await page.getByRole('heading', { name: t('surfaces.locked.title') }).waitFor();
    },
  },
];
