import type { Page } from '@playwright/test';
import { getWeekday, listDates } from '../../src/domain/time/calendarDate';
import type { Translate } from '../../src/locales/locale';
import { createEntry, createSchedule } from '../../test/records';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

/** Three school years before the sample data, with workdays of 7 to 10 hours. */
function createEarlierYears() {
  const entries = listDates({ fromDate: '2023-08-01', toDate: '2026-07-31' })
    .filter((date) => getWeekday(date) <= 5)
    .map((date, index) => createEntry(`${date} 07:00`, `${14 + (Math.floor(index / 17) % 4)}:00`));
  return { entries, workSchedules: [createSchedule({ validFromDate: '2023-08-01' })] };
}

type Mode = 'week' | 'month' | 'schoolYear' | 'custom';

async function openReports(page: Page, t: Translate, mode: Mode): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByRole('radio', { name: t(`reports.range.modes.${mode}`) }).click();
  await page.getByRole('heading', { name: t('reports.categories.title') }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    async runSteps({ page, t }) {
      await openApp(page);
      await openReports(page, t, 'schoolYear');
    },
  },
  {
    name: 'month-locked',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample', path: '/?billing=expired' });
      await openReports(page, t, 'month');
      await page.getByRole('button', { name: t('reports.range.previous.month') }).click();
      await page.getByRole('button', { name: t('reports.range.previous.month') }).click();
    },
  },
  {
    name: 'week',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openReports(page, t, 'week');
    },
  },
  {
    name: 'school-year',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openReports(page, t, 'schoolYear');
      await page.getByRole('button', { name: t('reports.longHours.days', { hours: 10 }) }).click();
    },
  },
  {
    name: 'table-scrolled',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openReports(page, t, 'schoolYear');
      const row = page.getByText(t('common.weekNumber', { number: 35 }), { exact: true });
      await row.evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'several-years',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample', records: createEarlierYears() });
      await openReports(page, t, 'custom');
      await page.getByLabel(t('reports.range.from'), { exact: true }).fill('2023-08-01');
    },
  },
  {
    name: 'invalid-range',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openReports(page, t, 'custom');
      await page.getByLabel(t('reports.range.to'), { exact: true }).fill('2026-12-01');
      await page.getByText(t('reports.range.endBeforeStart')).waitFor();
    },
  },
];
