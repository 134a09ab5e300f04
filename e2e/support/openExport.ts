import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';

/** Opens the Export sheet from Reports and selects a format and a range. */
export async function openExport(
  page: Page,
  t: Translate,
  { format, mode }: { format: 'csv' | 'pdf'; mode: 'week' | 'month' | 'schoolYear' | 'custom' },
): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByRole('radio', { name: t(`reports.range.modes.${mode}`) }).click();
  await page.getByRole('button', { name: t('reports.export') }).click();
  await page.getByRole('radio', { name: t(`exports.formats.${format}`) }).click();
}
