import type { Page } from '@playwright/test';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

/** At phone width the dev entry point leaves the desktop controls out. */
async function openInWideWindow(page: Page): Promise<void> {
  if (page.viewportSize()!.width < 800) await page.setViewportSize({ width: 800, height: 800 });
  await openApp(page);
}

export const scenes: Scene[] = [
  {
    name: 'shortcuts',
    async runSteps({ page, t }) {
      await openInWideWindow(page);
      await page.keyboard.press('?');
      await page.getByRole('heading', { name: t('desktopApp.shortcuts.timerTitle') }).waitFor();
    },
  },
  {
    name: 'invalid-date',
    async runSteps({ page, t }) {
      await openApp(page);
      await page.keyboard.press('a');
      await page.getByLabel(t('common.date'), { exact: true }).fill('31.11.2026');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'already-open',
    async runSteps({ page, t }) {
      const otherPage = await page.context().newPage();
      await openApp(otherPage);
      await otherPage.keyboard.press('a');
      await otherPage.getByLabel(t('common.note'), { exact: true }).fill('Unsaved');
      await page.goto('/');
      await page.getByRole('button', { name: t('desktopApp.alreadyOpen.action') }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'no-floating-window',
    async runSteps({ page, t }) {
      await page.addInitScript(() => Reflect.deleteProperty(window, 'documentPictureInPicture'));
      await openInWideWindow(page);
      await page.getByRole('button', { name: t('desktopApp.floatingWindow.open') }).click();
      await page.getByText(t('desktopApp.floatingWindow.unavailable')).waitFor();
    },
  },
];
