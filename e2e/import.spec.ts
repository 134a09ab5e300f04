import { chooseCsvFile, createTogglCsv, openImportSheet } from './support/importSteps';
import { expect, test } from './support/test';

test('imports a file, finds its entries after a reload, and undoes it', async ({ page, t }) => {
  await openImportSheet(page, t);
  await chooseCsvFile(page, t, createTogglCsv());
  await page.getByRole('button', { name: 'Class, No class' }).click();
  await page.getByRole('radio', { name: 'Tags' }).click();
  await page.getByRole('button', { name: 'Import 60 entries' }).click();
  await expect(page.getByText('60 entries imported')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Find entries' }).click();
  await page.getByLabel('Search notes, classes and categories').fill('7A hist');
  await expect(page.getByRole('group', { name: '10 entries, 52 hours 30 minutes' })).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Import hours' }).click();
  await page.getByRole('button', { name: 'Undo the import of autumn.csv' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect(page.getByText('Earlier imports')).toBeHidden();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('Nothing found')).toBeVisible();
});
