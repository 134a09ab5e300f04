import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { CATEGORIES, createAbsence, createEntry, createSchedule } from '../../test/records';
import { createSchoolDay } from '../../test/timetable';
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
    name: 'slots-and-missed-days',
    async runSteps({ page }) {
      const marking = { categoryId: CATEGORIES[2].id, place: 'home' } as const;
      const records = {
        workSchedules: [createSchedule({ validFromDate: '2027-01-08' })],
        timetableSlots: createSchoolDay(4),
        entries: [
          createEntry('2027-01-08 08:00', '16:00'),
          createEntry('2027-01-14 14:30', '15:53'),
          createEntry('2027-01-14 15:30', '16:20', marking),
          createEntry('2027-01-14 18:00', '18:45', { ...marking, source: 'manual' }),
        ],
      };
      await openApp(page, { records });
    },
  },
  {
    name: 'timer-in-future',
    async runSteps({ page }) {
      await openApp(page, { records: { entries: [createEntry('2028-01-14 08:00', null)] } });
    },
  },
  {
    name: 'stopped-after-a-night',
    async runSteps({ page }) {
      const entries = [createEntry('2027-01-13 20:30', '2027-01-14 07:30')];
      await openApp(page, { records: { entries } });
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
      await page
        .getByRole('alert')
        .filter({ hasText: t('common.writeFailed') })
        .waitFor();
    },
  },
];
