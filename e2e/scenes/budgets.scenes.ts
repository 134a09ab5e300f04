import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { createBudget } from '../../test/budgets';
import { CATEGORY_IDS } from '../../test/records';
import { openApp, type OpenAppOptions } from '../support/openApp';
import type { Scene } from '../support/scenes';

const { school, parentMeetings, outsideLessons, marking } = CATEGORY_IDS;

const BUDGETS = [
  createBudget({ minutes: 800 * 60, categoryIds: [school, parentMeetings, outsideLessons] }),
  createBudget({
    name: 'Unterrichtsvorbereitung und Korrekturen',
    minutes: 3000,
    categoryIds: [marking],
  }),
  createBudget({ name: 'Training', kind: 'target', percentage: 5, categoryIds: ['deleted'] }),
];

const FULL_YEAR: OpenAppOptions = { data: 'sample', records: { budgets: BUDGETS } };

async function openSchoolYear(page: Page, t: Translate, options: OpenAppOptions): Promise<void> {
  await openApp(page, { ...options, path: '/?billing=expired' });
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByRole('radio', { name: t('reports.range.modes.schoolYear') }).click();
  await page.getByRole('heading', { name: t('budgets.title') }).waitFor();
}

async function openBudget(page: Page, t: Translate, name: RegExp): Promise<void> {
  await openSchoolYear(page, t, FULL_YEAR);
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: t('budgets.edit') }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'card', runSteps: ({ page, t }) => openSchoolYear(page, t, FULL_YEAR) },
  {
    name: 'copy',
    runSteps: ({ page, t }) =>
      openSchoolYear(page, t, { records: { budgets: [createBudget({ startYear: 2025 })] } }),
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
