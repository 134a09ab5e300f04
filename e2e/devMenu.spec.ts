import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('loads the sample school year', async ({ page }) => {
  await openApp(page, { showsDevMenu: true });

  await page.getByRole('button', { name: 'Developer menu' }).click();
  await page.getByRole('button', { name: 'Load sample school year' }).click();

  await expect(page.getByRole('button', { name: /^School, 07:/ })).toBeVisible();
});

test('resets the data', async ({ page, t }) => {
  await openApp(page, { data: 'sample', showsDevMenu: true });

  await page.getByRole('button', { name: 'Developer menu' }).click();
  await page.getByRole('button', { name: 'Reset data' }).click();

  await expect(page.getByRole('heading', { name: t('onboarding.title') })).toBeVisible();
});
