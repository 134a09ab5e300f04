import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { createEntry } from '../../test/records';
import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

async function openAddTime(page: Page, t: Translate, start: string, end: string): Promise<void> {
  await openApp(page, { data: 'sample' });
  await page.getByRole('button', { name: t('common.addTime') }).click();
  await page.getByLabel(t('common.start'), { exact: true }).fill(start);
  await page.getByLabel(t('common.end'), { exact: true }).fill(end);
}

export const scenes: Scene[] = [
  {
    name: 'add',
    async runSteps({ page, t }) {
      await openAddTime(page, t, '06:00', '07:00');
    },
  },
  {
    name: 'future',
    async runSteps({ page, t }) {
      await openAddTime(page, t, '18:00', '19:00');
      await page.getByText(t('entryEditor.future.ended')).waitFor();
    },
  },
  {
    name: 'long-duration',
    async runSteps({ page, t }) {
      await openApp(page);
      await page.getByRole('button', { name: t('common.addTime') }).click();
      await page.getByLabel(t('entryEditor.units.hours.label'), { exact: true }).fill('15');
    },
  },
  {
    name: 'copy',
    async runSteps({ page, t }) {
      await openApp(page, { records: { entries: [createEntry('2027-01-14 08:00', '16:00')] } });
      await page.getByRole('button', { name: /08:00–16:00/ }).click();
      await page.getByRole('button', { name: t('entryEditor.copy.action') }).click();
      await page.getByRole('button', { name: t('entryEditor.copy.weekdays') }).click();
    },
  },
  {
    name: 'no-clock-times',
    async runSteps({ page, t }) {
      const entry = createEntry('2027-01-14 00:00', '02:30', {
        source: 'import',
        hasNoClockTimes: true,
      });
      await openApp(page, { records: { entries: [entry] } });
      await page.getByRole('button', { name: t('timer.noClockTimes') }).click();
      await page.getByText(t('entryEditor.duration'), { exact: true }).waitFor();
    },
  },
  {
    name: 'overlap',
    async runSteps({ page, t }) {
      await openAddTime(page, t, '11:00', '14:30');
      await page
        .getByRole('button', { name: t('entryEditor.saveAnyway') })
        .first()
        .waitFor();
    },
  },
  {
    name: 'end-before-start',
    async runSteps({ page, t }) {
      await openAddTime(page, t, '15:30', '14:00');
      await page.getByText(t('entryEditor.errors.endNotAfterStart')).waitFor();
    },
  },
  {
    name: 'discard',
    async runSteps({ page, t }) {
      await openAddTime(page, t, '06:00', '07:00');
      await page.getByRole('button', { name: t('common.cancel') }).click();
      await page.getByRole('dialog', { name: t('common.discard.title') }).waitFor();
    },
  },
  {
    name: 'forgotten-timer',
    async runSteps({ page, t }) {
      await openApp(page, { records: { entries: [createEntry('2027-01-14 04:00', null)] } });
      await page.getByRole('button', { name: t('timer.correct') }).click();
      await page.getByText(t('entryEditor.startedEarlier')).waitFor();
    },
  },
  {
    name: 'forgotten-timer-end',
    async runSteps({ page, t }) {
      await openApp(page, { records: { entries: [createEntry('2027-01-13 20:00', null)] } });
      await page.getByRole('button', { name: t('timer.correct') }).click();
      await page.getByRole('button', { name: t('entryEditor.setEnd') }).click();
      await page.getByLabel(t('common.end'), { exact: true }).waitFor();
    },
  },
];
