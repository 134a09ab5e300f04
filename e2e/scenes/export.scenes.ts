import { createEntry } from '../../test/records';
import { openApp } from '../support/openApp';
import { openExport } from '../support/openExport';
import type { Scene } from '../support/scenes';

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
      await openApp(page, { data: 'sample' });
      await openExport(page, t, { format: 'pdf', mode: 'schoolYear' });
      await page.getByLabel(t('exports.author.teacherName')).fill('Class teacher, 9b');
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
