import type { Locator, Page } from '@playwright/test';
import { test as baseTest, expect } from '../support/test';

export { expect };

/** Also fails a test in which any page or the service worker requests another origin. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, provide) => {
    const origins = new Set<string>();
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await provide(context);
    expect(
      [...origins].filter((origin) => origin !== baseURL),
      'foreign origins',
    ).toEqual([]);
  },
});

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

/** Resolves once every file is cached and the service worker serves the page. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

export function listLoadedFonts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
  );
}

/** Makes each IndexedDB write of the current document fail, as a full disk does. */
export async function failWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}

export async function openMonday(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Week' }).click();
  await page
    .getByRole('button', { name: /^Monday/ })
    .first()
    .click();
  await page.getByRole('heading', { name: 'Monday' }).waitFor();
}
