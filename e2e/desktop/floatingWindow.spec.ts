import type { Page } from '@playwright/test';
import { openApp } from '../support/openApp';
import { expect, getButton, listLoadedFonts, test, waitForServiceWorker } from './support';

async function openFloatingWindow(page: Page): Promise<Page> {
  const pageEvent = page.context().waitForEvent('page');
  await getButton(page, 'Open the floating window').click();
  const floatingPage = await pageEvent;
  await getButton(floatingPage, 'Start Marking').waitFor();
  return floatingPage;
}

test('starts and stops a timer on the same store', async ({ page }) => {
  await openApp(page);
  const floatingPage = await openFloatingWindow(page);

  await getButton(floatingPage, 'Start Marking').click();
  await expect(getButton(page, 'Stop Marking')).toBeVisible();
  await page.clock.fastForward('47:00');
  await getButton(floatingPage, 'Stop').click();

  await expect(floatingPage.getByText('No timer running')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Today, 4[78] minutes/ })).toBeVisible();
});

test('prompts about a 14-hour timer, and undoes its stop', async ({ page }) => {
  await openApp(page);
  const floatingPage = await openFloatingWindow(page);
  await getButton(floatingPage, 'Start Marking').click();
  await page.clock.fastForward('14:00:00');

  await getButton(floatingPage, 'Stop').click();
  await expect(floatingPage.getByText(/ran for 14:00\. Did you forget/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(floatingPage, 'Undo').click();
  await expect(getButton(floatingPage, 'Stop Marking')).toBeVisible();
});

test('undoes a stop with Ctrl+Z', async ({ page }) => {
  await openApp(page);
  const floatingPage = await openFloatingWindow(page);
  await floatingPage.keyboard.press('1');
  await floatingPage.keyboard.press('s');
  await floatingPage.getByText('School stopped').waitFor();

  await floatingPage.keyboard.press('Control+z');

  await expect(getButton(floatingPage, 'Stop School')).toBeVisible();
});

test('starts a timer once on a double click', async ({ page }) => {
  await openApp(page);
  const floatingPage = await openFloatingWindow(page);

  await getButton(floatingPage, 'Start Marking').dblclick();

  await expect(getButton(page, 'Stop Marking')).toBeVisible();
  await expect(page.getByText('Marking stopped')).toBeHidden();
});

test("keeps ticking while the main window's timers are suspended", async ({ page }) => {
  await openApp(page);
  const floatingPage = await openFloatingWindow(page);
  await page.evaluate(() => {
    Object.assign(window, { setTimeout: () => 0, requestAnimationFrame: () => 0 });
  });

  await getButton(floatingPage, 'Start Marking').click();

  await expect(floatingPage.getByText(/^0:00:0[3-9]$/)).toBeVisible();
});

test('has its fonts and icons offline', async ({ page, context }) => {
  await openApp(page);
  await waitForServiceWorker(page);
  await context.setOffline(true);

  const floatingPage = await openFloatingWindow(page);

  expect(await listLoadedFonts(floatingPage)).toEqual(
    expect.arrayContaining(['ionicons', 'Inter_200ExtraLight']),
  );
});

test('handles shortcuts and the Enter key', async ({ page }) => {
  await openApp(page);
  const floatingPage = await openFloatingWindow(page);

  await floatingPage.keyboard.press('1');
  await getButton(floatingPage, 'Stop School').press('Enter');

  await expect(getButton(floatingPage, 'Start School')).toHaveCSS('opacity', '1');
});

test('closes from the main window', async ({ page }) => {
  await openApp(page);
  const floatingPage = await openFloatingWindow(page);

  await getButton(page, 'Close the floating window').click();

  await expect.poll(() => floatingPage.isClosed()).toBe(true);
  await expect(getButton(page, 'Open the floating window')).toBeVisible();
});
