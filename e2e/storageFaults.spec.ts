import { openApp } from './support/openApp';
import {
  countStoredEntries,
  delayStorage,
  restoreEntries,
  waitForAutomaticBackup,
} from './support/storageFaults';
import { expect, test } from './support/test';

test('completes a restore of 20,000 entries that a reload interrupted', async ({ page, t }) => {
  await openApp(page, { data: 'fresh' });
  await delayStorage(page, 100);
  await restoreEntries(page, t, 20_000);
  await page.locator('[role=progressbar]:not([aria-valuenow="0"])').first().waitFor();

  await page.reload();

  await expect.poll(() => countStoredEntries(page)).toBe(20_000);
});

test('warns before the page closes while a write hangs', async ({ page }) => {
  await openApp(page);
  await delayStorage(page, Infinity);
  await page.getByRole('button', { name: 'Marking' }).click();
  await expect(page.getByRole('alert')).toContainText('Not saved yet', { timeout: 10_000 });
  const dialogEvent = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialogEvent).type()).toBe('beforeunload');
});

test('writes everything again after the site’s data is cleared', async ({ page, context }) => {
  await openApp(page, { data: 'sample' });
  await waitForAutomaticBackup(page);
  const session = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await page.getByRole('button', { name: 'Parent meetings' }).first().click();
  const balance = page.getByRole('button', { name: /^Week so far/ });
  const expectedBalance = await balance.innerText();
  // The event is cancelled for as long as a write is pending.
  await page.waitForFunction(() =>
    window.dispatchEvent(new Event('beforeunload', { cancelable: true })),
  );

  await page.reload();

  expect(await balance.innerText()).toBe(expectedBalance);
});

test('restores the automatic backup after the database is emptied', async ({ page }) => {
  await openApp(page, { data: 'sample' });
  const balance = page.getByRole('button', { name: /^Week so far/ });
  const expectedBalance = await balance.innerText();
  await waitForAutomaticBackup(page);
  await openApp(page, { data: 'fresh' });

  await page.getByRole('button', { name: 'Bring it back' }).click();
  await page.getByRole('button', { name: /From before this device lost data/ }).click();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  expect(await balance.innerText()).toBe(expectedBalance);
});
