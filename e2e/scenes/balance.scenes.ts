import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { createEntry, createSchedule } from '../../test/records';
import { createAdjustment, createAnnualSchedule, HOLIDAYS_2026 } from '../../test/schoolYear';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';

/** Replaces the schedule of the onboarded data. */
const firstSchedule = { id: 'sample-schedule', updatedAt: 2, validFromDate: '2027-01-11' };
const entries = ['11', '12', '13'].map((day) => createEntry(`2027-01-${day} 07:30`, '17:10'));

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

async function openHolidayPrompt(page: Page, t: Translate): Promise<void> {
  const workSchedules = [createSchedule({ ...firstSchedule, targetWeeklyMinutes: 41 * 60 })];
  await openApp(page, { records: { workSchedules, entries, absences: HOLIDAYS_2026 } });
  await pressButton(page, t('balance.holidays.action'));
  await page.getByText(t('balance.holidays.explanation')).waitFor();
}

async function openAdjustments(page: Page, t: Translate): Promise<void> {
  await openSettingsRow(page, t, 'settings.workingTime', 'balance.adjustments.title');
  await page.getByText(t('balance.adjustments.overall'), { exact: true }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'holiday-notice',
    async runSteps({ page, t }) {
      await openApp(page, { records: { entries, absences: HOLIDAYS_2026 } });
      await page.getByText(t('balance.holidays.action')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'holiday-prompt', runSteps: ({ page, t }) => openHolidayPrompt(page, t) },
  {
    name: 'holiday-prompt-annual',
    async runSteps({ page, t }) {
      await openHolidayPrompt(page, t);
      await page.getByRole('radio', { name: t('balance.holidays.leaveOnly') }).click();
    },
  },
  {
    name: 'day-counts',
    async runSteps({ page, t }) {
      const workSchedules = [
        createAnnualSchedule({ ...firstSchedule, validFromDate: '2026-01-12' }),
      ];
      await openApp(page, { records: { workSchedules, absences: HOLIDAYS_2026 } });
      await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
      await page.getByRole('radio', { name: t('reports.range.modes.schoolYear') }).click();
      await pressButton(page, t('balance.dayCounts.action'));
      await page.getByLabel(t('workTerms.schoolDays'), { exact: true }).fill('188');
    },
  },
  {
    name: 'statement',
    async runSteps({ page, t }) {
      const balanceAdjustments = [
        createAdjustment('2026-07-31', 62 * 60, t('balance.editor.presets.broughtAlong')),
        createAdjustment('2026-12-15', -10 * 60, t('balance.editor.presets.paidOut')),
      ];
      const workSchedules = [createAnnualSchedule({ ...firstSchedule, schoolDayCount: 190 })];
      await openApp(page, {
        records: { workSchedules, entries, balanceAdjustments, absences: HOLIDAYS_2026 },
      });
      await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
      await page.getByRole('radio', { name: t('reports.range.modes.schoolYear') }).click();
      await page.getByText(t('balance.schoolDays.addHolidays')).waitFor();
    },
  },
  {
    name: 'adjustments',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openAdjustments(page, t);
    },
  },
  {
    name: 'adjustments-empty',
    async runSteps({ page, t }) {
      await openApp(page, { records: { entries } });
      await openAdjustments(page, t);
    },
  },
  {
    name: 'adjustment-editor',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openAdjustments(page, t);
      await pressButton(page, t('balance.adjustments.add'));
      await page.getByRole('radio', { name: t('balance.editor.presets.paidOut') }).click();
      await page.getByLabel(t('balance.editor.hours'), { exact: true }).fill('12:30');
    },
  },
  {
    name: 'correction',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'sample' });
      await openSettingsRow(page, t, 'settings.workingTime');
      await pressButton(page, t('settings.schedules.change'));
      await page.getByRole('radio', { name: t('settings.scheduleEditor.correction') }).click();
      await page.getByLabel(t('workTerms.schoolDays'), { exact: true }).fill('188');
    },
  },
];
