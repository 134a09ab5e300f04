import type { Page } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { listBundleSources } from '../../scripts/bundleSources';
import { openApp } from '../support/openApp';
import { expect, getButton, listLoadedFonts, test, waitForServiceWorker } from './support';

const EXPORT_DIRECTORY = path.join(__dirname, '..', '..', 'desktop', 'dist');

test('contains no development or test code', () => {
  const sources = listBundleSources('web', EXPORT_DIRECTORY);

  expect(sources).toContain('../src/App.tsx');
  expect(sources.filter((source) => /^\.\.\/(dev|test|e2e)\//.test(source))).toEqual([]);
});

test('has a manifest that Chromium accepts, with every icon', async ({ page, context }) => {
  await openApp(page);
  const session = await context.newCDPSession(page);

  const { errors, manifest } = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(manifest.icons).toHaveLength(3);
  for (const { url } of manifest.icons ?? []) {
    expect((await page.request.get(url)).headers()['content-type']).toBe('image/png');
  }
});

test('reloads offline with its data, fonts and icons', async ({ page, context }) => {
  await openApp(page, { data: 'sample' });
  await getButton(page, 'Start Marking').click();
  await waitForServiceWorker(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await context.setOffline(true);
  await page.reload();

  await expect(getButton(page, 'Stop Marking')).toBeVisible();
  expect(await listLoadedFonts(page)).toEqual(
    expect.arrayContaining(['ionicons', 'Inter_400Regular', 'Inter_700Bold']),
  );
  expect(await page.evaluate(async () => (await fetch('/icons/icon-512.png')).ok)).toBe(true);
});

async function publishUpdate(page: Page): Promise<void> {
  await waitForServiceWorker(page);
  const workerPath = path.join(EXPORT_DIRECTORY, 'service-worker.js');
  const workerText = await readFile(workerPath, 'utf8');

  await writeFile(workerPath, `${workerText}\n// Next version`);
  await page
    .evaluate(async () => void (await (await navigator.serviceWorker.ready).update()))
    .finally(() => writeFile(workerPath, workerText));
}

test('announces a waiting update, and restarts with it', async ({ page }) => {
  await openApp(page);
  await publishUpdate(page);
  await expect(page.getByText('A new version of Afterbell is ready.')).toBeVisible();

  const loadEvent = page.waitForEvent('load');
  await getButton(page, 'Restart').click();
  await loadEvent;

  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
});

test('installs an update without reloading the page', async ({ page }) => {
  await openApp(page);
  await page.keyboard.press('a');

  await publishUpdate(page);

  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(page.getByRole('dialog', { name: 'Add time' })).toBeVisible();
});
