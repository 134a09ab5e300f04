import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { createCalendarEntries } from '../support/calendarEntries';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

async function openWeek(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.week') }).click();
  await page.getByRole('button', { name: t('week.previous') }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    async runSteps({ page, t }) {
      await openApp(page);
      await openWeek(page, t);
    },
  },
  {
    name: 'current',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openWeek(page, t);
    },
  },
  {
    name: 'calendar',
    async runSteps({ page, t }) {
      if (page.viewportSize()!.width < 800) await page.setViewportSize({ width: 800, height: 800 });
      await openApp(page, { records: { entries: createCalendarEntries() } });
      await openWeek(page, t);
    },
  },
  {
    name: 'holidays',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openWeek(page, t);
      await page.getByRole('button', { name: t('week.previous') }).click();
      await page.getByRole('button', { name: t('week.thisWeek') }).waitFor();
    },
  },
  {
    name: 'day-detail',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openWeek(page, t);
      await page.getByRole('button', { name: /^(Tuesday|Dienstag)/ }).click();
      await page.getByRole('heading', { name: t('week.entries') }).waitFor();
    },
  },
  {
    name: 'empty-day',
    async runSteps({ page, t }) {
      await openApp(page);
      await openWeek(page, t);
      await page.getByRole('button', { name: /^(Tuesday|Dienstag)/ }).click();
      await page.getByText(t('week.emptyDay.title')).waitFor();
    },
  },
];
