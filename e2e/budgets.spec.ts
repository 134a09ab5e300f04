import { createEntry } from '../test/records';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('budgets: a preset is saved, edited, copied and deleted', async ({ page, t }) => {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const row = page.getByRole('button', { name: `${t('budgets.editor.presetName')},` });
  await openApp(page, { records: { entries: [createEntry('2027-01-11 08:00', '13:00')] } });
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByRole('radio', { name: t('reports.range.modes.schoolYear') }).click();

  await clickButton(t('budgets.add'));
  await clickButton(t('budgets.editor.preset'));
  await page.getByLabel(t('budgets.editor.hours')).fill('4');
  await clickButton(t('common.save'));
  await expect(row).toContainText(t('budgets.overDuration', { duration: '1:00' }));

  await clickButton(t('reports.range.next.schoolYear'));
  await clickButton(t('budgets.copy.action', { year: '2026/27' }));
  await expect(row).toContainText(t('budgets.leftDuration', { duration: '4:00' }));

  await row.click();
  await clickButton(t('budgets.edit'));
  await clickButton(t('budgets.editor.delete'));
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('budgets.add') })).toBeVisible();
  await expect(row).toBeHidden();
});
