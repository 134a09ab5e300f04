import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';

const CORRUPT_MONTH = { data: 'sample', rawValues: { 'afterbell/entries/2026-11': '{' } } as const;

async function openQuarantineDialog(page: Page, t: Translate) {
  await openApp(page, CORRUPT_MONTH);
  await page.getByRole('button', { name: t('recovery.quarantine.action') }).click();
  const dialog = page.getByRole('dialog', { name: t('recovery.quarantine.title') });
  await dialog.waitFor();
  return dialog;
}

async function openDeletionRow(page: Page, t: Translate) {
  const dialog = await openQuarantineDialog(page, t);
  await dialog.getByRole('button', { name: t('recovery.quarantine.confirm') }).click();
  await openSettingsRow(page, t, 'settings.backupAndImport');
  const row = page.getByRole('button', { name: t('recovery.deletion.action') });
  await row.scrollIntoViewIfNeeded();
  return row;
}

export const scenes: Scene[] = [
  {
    name: 'corrupt',
    async runSteps({ page, t }) {
      await openApp(page, CORRUPT_MONTH);
      await page.getByText(t('recovery.title')).waitFor();
    },
  },
  {
    name: 'newer-version-after-retry',
    async runSteps({ page, t }) {
      await openApp(page, { rawValues: { 'afterbell/absences': '{"version":3}' } });
      await page.getByRole('button', { name: t('common.retry') }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'confirmation',
    async runSteps({ page, t }) {
      await openQuarantineDialog(page, t);
    },
  },
  {
    name: 'damaged-data-in-settings',
    async runSteps({ page, t }) {
      await openDeletionRow(page, t);
    },
  },
  {
    name: 'deletion-confirmation',
    async runSteps({ page, t }) {
      await (await openDeletionRow(page, t)).click();
      await page.getByRole('dialog', { name: t('recovery.deletion.title') }).waitFor();
    },
  },
];
