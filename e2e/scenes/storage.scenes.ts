import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';
import { delayStorage, restoreEntries, waitForAutomaticBackup } from '../support/storageFaults';

async function openEmptiedApp(page: Page, t: Translate) {
  await openApp(page);
  await waitForAutomaticBackup(page);
  await openApp(page, { data: 'fresh' });
  const offer = page.getByRole('button', { name: t('storage.automatic.offerAction') });
  await offer.waitFor();
  return offer;
}

export const scenes: Scene[] = [
  {
    name: 'progress',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'fresh' });
      await delayStorage(page, 1000);
      await restoreEntries(page, t, 5000);
      await page.locator('[role=progressbar][aria-valuenow="3"]').first().waitFor();
    },
  },
  {
    name: 'not-saved-yet',
    async runSteps({ page, t }) {
      await openApp(page);
      await delayStorage(page, Infinity);
      await page.getByRole('button', { name: t('onboarding.categories.marking') }).click();
      await page
        .getByRole('alert')
        .filter({ hasText: t('storage.slow') })
        .waitFor();
    },
  },
  {
    name: 'automatic-backup-offer',
    async runSteps({ page, t }) {
      await openEmptiedApp(page, t);
    },
  },
  {
    name: 'automatic-backup-deletion',
    async runSteps({ page, t }) {
      await openApp(page);
      await waitForAutomaticBackup(page);
      await openApp(page);
      await openSettingsRow(page, t, 'settings.backupAndImport');
      await page.getByRole('button', { name: t('backup.restore') }).click();
      const name = t('storage.automatic.deletion.action', { count: 1 });
      await page.getByRole('button', { name }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'automatic-backups',
    async runSteps({ page, t }) {
      await (await openEmptiedApp(page, t)).click();
      await page.getByText(t('storage.automatic.beforeLoss')).waitFor();
    },
  },
];
