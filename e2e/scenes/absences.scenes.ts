import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { createAbsence } from '../../test/records';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';
import { fillField } from '../support/userSteps';

const LEAVE = createAbsence('leave', '2027-01-21', {
  endDate: '2027-01-22',
  halfDay: true,
  note: 'Moving house',
});

async function openAbsences(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.week') }).click();
  await page.getByRole('button', { name: t('week.absences'), exact: true }).click();
  await page.getByText(t('absences.daysHint')).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    async runSteps({ page, t }) {
      await openApp(page);
      await openAbsences(page, t);
    },
  },
  {
    name: 'year',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample', records: { absences: [LEAVE] } });
      await openAbsences(page, t);
    },
  },
  {
    name: 'new',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openAbsences(page, t);
      await page.getByRole('button', { name: t('absences.add') }).click();
      await page.getByRole('button', { name: t('absences.useHalfDay') }).waitFor();
    },
  },
  {
    name: 'edit-day',
    async runSteps({ page, t }) {
      const week = createAbsence('leave', '2027-01-18', { endDate: '2027-01-22' });
      await openApp(page, { records: { absences: [week] } });
      await openAbsences(page, t);
      await page.getByRole('button', { name: /20\.? Januar/ }).click();
      await page.getByRole('radio', { name: t('common.absenceTypes.sick') }).click();
    },
  },
  {
    name: 'edit-error',
    async runSteps({ page, t }) {
      await openApp(page, { records: { absences: [LEAVE] } });
      await openAbsences(page, t);
      await page.getByRole('button', { name: LEAVE.note }).click();
      await fillField(page, t('absences.lastDay'), '2027-01-20');
      await page.getByRole('alert').waitFor();
    },
  },
];
