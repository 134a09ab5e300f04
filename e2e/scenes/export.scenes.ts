import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { createBudget } from '../../test/budgets';
import { createEntry } from '../../test/records';
import { openApp } from '../support/openApp';
import { openExport } from '../support/openExport';
import type { Scene } from '../support/scenes';

async function openBudgetExport(page: Page, t: Translate, path: string): Promise<void> {
  await openApp(page, { records: { budgets: [createBudget()] }, path });
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByRole('radio', { name: t('reports.range.modes.schoolYear') }).click();
  await page.getByRole('button', { name: /^Directed time/ }).click();
  await page.getByRole('button', { name: t('exports.budget.title') }).click();
  await page.getByText(t('exports.budget.contentsTitle')).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'csv',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openExport(page, t, { format: 'csv', mode: 'month' });
    },
  },
  {
    name: 'pdf',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample', records: { budgets: [createBudget()] } });
      await openExport(page, t, { format: 'pdf', mode: 'schoolYear' });
    },
  },
  { name: 'budget', runSteps: ({ page, t }) => openBudgetExport(page, t, '/') },
  {
    name: 'budget-locked',
    runSteps: ({ page, t }) => openBudgetExport(page, t, '/?billing=expired'),
  },
  {
    name: 'personal-statement',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openExport(page, t, { format: 'pdf', mode: 'schoolYear' });
      await page.getByRole('button', { name: t('exports.author.title') }).click();
      await page.getByLabel(t('exports.author.teacherName')).fill('Class teacher, 9b');
      await page
        .getByRole('textbox', { name: t('exports.author.personalStatement') })
        .fill('The marking for two examination classes does not fit into my week.');
    },
  },
  {
    name: 'long-list',
    async runSteps({ page, t }) {
      const note = 'Line\n'.repeat(40);
      const entries = Array.from({ length: 120 }, () =>
        createEntry('2027-01-11 08:00', '09:00', { note }),
      );
      await openApp(page, { records: { entries } });
      await openExport(page, t, { format: 'pdf', mode: 'week' });
      await page.getByRole('switch', { name: t('exports.options.notes') }).click();
      await page.getByRole('button', { name: t('exports.action', { format: 'PDF' }) }).click();
      await page.getByText(t('exports.longList.title', { count: 120 })).waitFor();
    },
  },
  {
    name: 'not-begun',
    async runSteps({ page, t }) {
      await openApp(page);
      await openExport(page, t, { format: 'pdf', mode: 'month' });
      await page
        .getByRole('button', { name: t('reports.range.next.month') })
        .last()
        .click();
      await page.getByText(t('exports.contents.notBegun')).waitFor();
    },
  },
  {
    name: 'locked',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample', path: '/?billing=expired' });
      await openExport(page, t, { format: 'pdf', mode: 'month' });
      await page.getByText(t('exports.locked.title')).waitFor();
    },
  },
  {
    name: 'empty',
    async runSteps({ page, t }) {
      await openApp(page);
      await openExport(page, t, { format: 'csv', mode: 'month' });
      await page.getByText(t('exports.contents.empty')).waitFor();
    },
  },
  {
    name: 'warnings-and-failure',
    async runSteps({ page, t }) {
      const entries = [
        createEntry('2027-01-11 08:00', '13:00'),
        createEntry('2027-01-11 12:00', '14:00'),
        createEntry('2027-01-12 08:00', '2027-01-13 09:00'),
      ];
      await openApp(page, { records: { entries } });
      await openExport(page, t, { format: 'csv', mode: 'week' });
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('Simulated failure');
        };
      });
      await page.getByRole('button', { name: t('exports.action', { format: 'CSV' }) }).click();
      await page.getByText(t('exports.failed')).waitFor();
    },
  },
];
