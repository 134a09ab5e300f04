import { createCalendar, createEvent, SCHOOL_CALENDAR } from '../../test/calendars';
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
      await page.getByText(t('holidays.setup.publicHoliday.title')).scrollIntoViewIfNeeded();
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
      await page.getByLabel(t('absences.lastDay'), { exact: true }).waitFor();
    },
  },
  {
    name: 'import-mixed',
    async runSteps({ page, t }) {
      await openApp(page);
      const icsText = createCalendar(
        createEvent('Autumn term', '20260902', '20261024'),
        ['SUMMARY:Parents’ evening', 'DTSTART:20261007T170000', 'DTEND:20261007T193000'],
        createEvent('Half term', '20261026', '20261031'),
        createEvent('Sports day', '20270630', '20270601'),
      );
      await importCalendar(page, t, icsText);
      await page.getByText(t('holidays.import.mixedCalendar')).waitFor();
    },
  },
  {
    name: 'import-update',
    async runSteps({ page, t }) {
      const absences = [
        createAbsence('holiday', '2026-10-19', { endDate: '2026-10-23', note: 'Autumn break' }),
        createAbsence('leave', '2026-12-21', { endDate: '2026-12-31', note: 'Winter break' }),
      ];
      await openApp(page, { records: { absences } });
      await importCalendar(page, t, SCHOOL_CALENDAR);
      const name = t('holidays.import.edit', { name: 'Autumn break' });
      await page.getByRole('button', { name }).click();
      await page.getByText(t('holidays.update.keepStored')).waitFor();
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
