import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'shortcuts',
    async steps({ page, t }) {
      await openApp(page);
      await page.keyboard.press('?');
      await page.getByRole('heading', { name: t('desktopApp.shortcuts.timerTitle') }).waitFor();
    },
  },
  {
    name: 'already-open',
    async steps({ page, t }) {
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
    async steps({ page, t }) {
      await page.addInitScript(() => Reflect.deleteProperty(window, 'documentPictureInPicture'));
      await openApp(page);
      await page.getByRole('button', { name: t('desktopApp.floatingWindow.open') }).click();
      await page.getByText(t('desktopApp.floatingWindow.unavailable')).waitFor();
    },
  },
];
