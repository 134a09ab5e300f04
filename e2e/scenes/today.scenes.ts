import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { CATEGORIES, createAbsence } from '../../test/records';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

async function startMarking(page: Page, t: Translate): Promise<void> {
  const name = t('onboarding.categories.marking');
  await page.getByRole('button', { name: t('timer.start', { name }) }).click();
  await page
    .getByRole('button', { name: t('timer.stopNamed', { name }) })
    .first()
    .waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    async runSteps({ page }) {
      await openApp(page);
    },
  },
  {
    name: 'idle',
    async runSteps({ page }) {
      await openApp(page, { data: 'sample' });
    },
  },
  {
    name: 'running',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await startMarking(page, t);
      await page.clock.fastForward('47:12');
    },
  },
  {
    name: 'stopped',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await startMarking(page, t);
      await page.clock.fastForward('47:12');
      await page
        .getByRole('button', { name: t('timer.stop') })
        .first()
        .click();
      await page.getByRole('button', { name: t('common.undo') }).waitFor();
    },
  },
  {
    name: 'forgotten-timer',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await startMarking(page, t);
      await page.clock.fastForward('13:00:00');
      await page.getByRole('button', { name: t('timer.correct') }).waitFor();
    },
  },
  {
    name: 'long-names-on-a-sick-day',
    async runSteps({ page }) {
      const names = ['Unterrichtsvorbereitung', 'Department meetings and whole-staff days'];
      const categories = names.map((name, index) => ({ ...CATEGORIES[index], name, updatedAt: 2 }));
      const absences = [createAbsence('sick', '2027-01-14', { halfDay: true })];
      await openApp(page, { data: 'sample', records: { categories, absences } });
    },
  },
  {
    name: 'no-quick-start',
    async runSteps({ page }) {
      const categories = CATEGORIES.map((item) => ({ ...item, quickStart: false, updatedAt: 2 }));
      await openApp(page, { records: { categories } });
    },
  },
  {
    name: 'write-failed',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        };
      });
      await startMarking(page, t);
      await page.getByText(t('common.writeFailed')).waitFor();
    },
  },
];
