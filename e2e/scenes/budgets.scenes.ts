import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import type { RecordChanges } from '../../src/store/appStore';
import { createBudget } from '../../test/budgets';
import { CATEGORY_IDS } from '../../test/records';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

const { school, parentMeetings, outsideLessons, marking } = CATEGORY_IDS;

const BUDGETS = [
  createBudget({ minutes: 1000 * 60, categoryIds: [school, parentMeetings, outsideLessons] }),
  createBudget({
    name: 'Unterrichtsvorbereitung und Korrekturen',
    minutes: 3000,
    categoryIds: [marking],
  }),
  createBudget({ name: 'Parents', kind: 'target', minutes: 4656, categoryIds: [parentMeetings] }),
  createBudget({ name: 'Training', kind: 'target', percentage: 5, categoryIds: ['deleted'] }),
];

async function openSchoolYear(page: Page, t: Translate, records: RecordChanges): Promise<void> {
  await openApp(page, { data: 'sample', records, path: '/?billing=expired' });
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByRole('radio', { name: t('reports.range.modes.schoolYear') }).click();
  await page.getByRole('heading', { name: t('budgets.title') }).waitFor();
}

async function openBudget(page: Page, t: Translate, name: RegExp): Promise<void> {
  await openSchoolYear(page, t, { budgets: BUDGETS });
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: t('budgets.edit') }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'card', runSteps: ({ page, t }) => openSchoolYear(page, t, { budgets: BUDGETS }) },
  {
    name: 'copy',
    runSteps: ({ page, t }) =>
      openSchoolYear(page, t, { budgets: [createBudget({ startYear: 2025 })] }),
  },
  { name: 'page', runSteps: ({ page, t }) => openBudget(page, t, /^Directed time/) },
  { name: 'page-incomplete', runSteps: ({ page, t }) => openBudget(page, t, /^Training/) },
  {
    name: 'editor-preset',
    async runSteps({ page, t }) {
      await openSchoolYear(page, t, {});
      await page.getByRole('button', { name: t('budgets.add') }).click();
      await page.getByRole('button', { name: t('budgets.editor.preset') }).click();
    },
  },
  {
    name: 'editor-invalid',
    async runSteps({ page, t }) {
      await openSchoolYear(page, t, {});
      await page.getByRole('button', { name: t('budgets.add') }).click();
      await page.getByRole('radio', { name: t('budgets.editor.units.percentage') }).click();
      await page.getByRole('button', { name: t('common.save') }).click();
    },
  },
];
