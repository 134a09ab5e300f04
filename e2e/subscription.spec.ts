import type { Page } from '@playwright/test';
import { openApp } from './support/openApp';
import { openSyncScreen, setUpSync } from './support/syncSteps';
import { expect, test } from './support/test';

async function selectFakeState(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Developer menu' }).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Close developer menu' }).click();
}

test('a locked feature leads to a purchase that unlocks it', async ({ page, t }) => {
  await openApp(page, { data: 'sample', showsDevMenu: true });
  await selectFakeState(page, 'expired');
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  const lockButton = page.getByRole('button', { name: t('common.locked.action') });

  await lockButton.click();
  await page.getByRole('button', { name: t('subscription.subscribe'), exact: true }).click();
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await expect(
    page.getByRole('heading', { name: t('common.tabs.reports'), exact: true }),
  ).toBeVisible();
  await expect(lockButton).toBeHidden();
});

test('the management page opens in a new tab', async ({ page, context, t }) => {
  await context.route('https://example.com/**', (route) => route.fulfill({ body: '' }));
  await openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  const pageEvent = context.waitForEvent('page');

  await page.getByRole('button', { name: t('subscription.manage') }).click();

  await expect(await pageEvent).toHaveURL('https://example.com/subscriptions');
});

test('sync resumes when the connection returns', async ({ page, t }) => {
  await openApp(page, { data: 'sample', showsDevMenu: true });
  await selectFakeState(page, 'offline');
  await openSyncScreen(page, t);
  await setUpSync(page, t);
  await expect(page.getByRole('heading', { name: t('sync.states.offline.title') })).toBeVisible();

  await selectFakeState(page, 'online');

  await expect(page.getByRole('heading', { name: t('sync.states.synced.title') })).toBeVisible();
});
