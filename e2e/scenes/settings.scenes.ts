import type { Page } from '@playwright/test';
import type { Translate, TranslationKey } from '../../src/locales/locale';
import { createSchedule } from '../../test/records';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';
import { fillField } from '../support/userSteps';

const workSchedules = [
  createSchedule({ validFromDate: '2025-08-01' }),
  createSchedule({ validFromDate: '2026-02-02', model: 'weeklyHours', targetWeeklyMinutes: 1920 }),
  createSchedule({ validFromDate: '2027-02-01', model: 'teachingLoad', lessonsPerWeek: 18.5 }),
];

async function openPage(page: Page, t: Translate, ...titleKeys: TranslationKey[]): Promise<void> {
  await openApp(page, { data: 'sample', records: { workSchedules } });
  await openSettingsRow(page, t, ...titleKeys);
}

export const scenes: Scene[] = [
  {
    name: 'overview',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openSettingsRow(page, t);
    },
  },
  {
    name: 'daily-reminder',
    async runSteps({ page, t }) {
      await openApp(page);
      await openSettingsRow(page, t, 'settings.reminders');
      await page.getByRole('switch', { name: t('reminders.daily.title') }).click();
      await page.getByText(t('reminders.daily.time')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'tracking-start-prompt',
    async runSteps({ page, t }) {
      await openPage(page, t, 'settings.workingTime');
      await fillField(page, t('settings.trackingStart.title'), '2026-11-02');
      await page
        .getByRole('button', { name: t('settings.trackingStart.confirm') })
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'working-time', runSteps: ({ page, t }) => openPage(page, t, 'settings.workingTime') },
  {
    name: 'change-working-time',
    async runSteps({ page, t }) {
      await openPage(page, t, 'settings.workingTime');
      await page.getByRole('button', { name: t('settings.schedules.change') }).click();
      await page.getByLabel(t('settings.scheduleEditor.validFrom'), { exact: true }).waitFor();
    },
  },
  {
    name: 'edit-working-time-error',
    async runSteps({ page, t }) {
      await openPage(page, t, 'settings.workingTime');
      await page
        .getByRole('button', { name: t('workTerms.models.weeklyHours') })
        .first()
        .click();
      await fillField(page, t('settings.scheduleEditor.validFrom'), '2025-08-01');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'backup', runSteps: ({ page, t }) => openPage(page, t, 'settings.backupAndImport') },
  { name: 'general', runSteps: ({ page, t }) => openPage(page, t, 'settings.general') },
  {
    name: 'privacy',
    runSteps: ({ page, t }) => openPage(page, t, 'settings.general', 'settings.privacy.title'),
  },
  {
    name: 'licences',
    runSteps: ({ page, t }) => openPage(page, t, 'settings.general', 'settings.licences.title'),
  },
  {
    name: 'licence-text',
    async runSteps({ page, t }) {
      await openPage(page, t, 'settings.general', 'settings.licences.title');
      await page.getByRole('button', { name: /^@expo\/ui/ }).click();
      await page.getByText(/^Permission is hereby granted/).scrollIntoViewIfNeeded();
    },
  },
];
