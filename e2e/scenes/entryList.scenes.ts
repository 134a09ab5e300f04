import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { CATEGORY_IDS, createEntry } from '../../test/records';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

const atHome = { categoryId: CATEGORY_IDS.marking, place: 'home' } as const;
const ENTRIES = [
  createEntry('2027-01-11 08:00', '09:30', { className: 'Q2 German' }),
  createEntry('2027-01-11 10:00', '10:45', { className: '7a History' }),
  createEntry('2027-01-12 00:00', '02:15', {
    ...atHome,
    source: 'import',
    hasNoClockTimes: true,
    note: 'Essays',
  }),
  createEntry('2027-01-13 08:00', '09:30', { className: 'Q2 German' }),
  createEntry('2027-01-13 15:00', '17:10', {
    ...atHome,
    className: '9b German',
    note: 'Essays on Faust',
  }),
];

async function openReports(page: Page, t: Translate, entries = ENTRIES): Promise<void> {
  await openApp(page, { records: { entries } });
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
}

async function openList(page: Page, t: Translate, entries = ENTRIES): Promise<void> {
  await openReports(page, t, entries);
  await page.getByRole('button', { name: t('entryList.open') }).click();
  await page.getByLabel(t('entryList.search')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'all', runSteps: ({ page, t }) => openList(page, t) },
  { name: 'empty', runSteps: ({ page, t }) => openList(page, t, []) },
  {
    name: 'search-and-filter',
    async runSteps({ page, t }) {
      await openList(page, t);
      await page.getByLabel(t('entryList.search')).fill('essays');
      await page.getByRole('button', { name: `${t('entryList.filters.className')}, ` }).click();
    },
  },
  {
    name: 'by-class',
    async runSteps({ page, t }) {
      await openReports(page, t);
      await page
        .getByText(t('entryList.byClass'))
        .evaluate((title) => title.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'no-matches',
    async runSteps({ page, t }) {
      await openReports(page, t);
      await page.getByRole('button', { name: /^7a History/ }).click();
      await page.getByLabel(t('entryList.search')).fill('essays');
      await page.getByText(t('entryList.noMatches.title')).waitFor();
    },
  },
];
