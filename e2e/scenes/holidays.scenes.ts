import { createCalendar, SCHOOL_CALENDAR } from '../../test/calendars';
import { createAbsence } from '../../test/records';
import { importCalendar, openPublicHolidays } from '../support/holidays';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'setup-card',
    async runSteps({ page, t }) {
      await openApp(page);
      await openPublicHolidays(page, t);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^(Add \d|\d+ eintragen)/ })
        .click();
      await page.getByText(t('holidays.setup.done')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'public',
    async runSteps({ page, t }) {
      await openApp(page, {
        records: { absences: [createAbsence('publicHoliday', '2026-12-25')] },
      });
      await openPublicHolidays(page, t);
    },
  },
  {
    name: 'countries',
    async runSteps({ page, t }) {
      await openApp(page);
      await openPublicHolidays(page, t);
      await page.getByRole('button', { name: `${t('holidays.public.country')},` }).click();
      await page.getByLabel(t('holidays.public.search')).fill('united');
    },
  },
  {
    name: 'import-error',
    async runSteps({ page, t }) {
      await openApp(page);
      await importCalendar(page, t, SCHOOL_CALENDAR.slice(0, 200));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'import-empty',
    async runSteps({ page, t }) {
      await openApp(page);
      await page.getByRole('button', { name: t('holidays.setup.holiday.title') }).click();
      await page.getByText(t('holidays.import.introTitle')).waitFor();
    },
  },
  {
    name: 'import-preview',
    async runSteps({ page, t }) {
      await openApp(page);
      await importCalendar(page, t, SCHOOL_CALENDAR);
      const name = t('holidays.import.edit', { name: 'Winter break' });
      await page.getByRole('button', { name }).click();
      await page.getByLabel(t('absences.lastDay')).waitFor();
    },
  },
  {
    name: 'import-long',
    async runSteps({ page, t }) {
      await openApp(page);
      const event = ['SUMMARY:Unterrichtsfreier Fortbildungstag', 'DTSTART:20261005'];
      await importCalendar(page, t, createCalendar([...event, 'RRULE:FREQ=WEEKLY;COUNT=21']));
      await page.getByText(t('holidays.import.mixedCalendar')).waitFor();
    },
  },
];
