import type { Page } from '@playwright/test';
import { toSettingRecords } from '../../src/domain/records/settings';
import type { Translate } from '../../src/locales/locale';
import { CATEGORY_IDS, createAbsence, createEntry } from '../../test/records';
import { createSchoolDay, createSlot } from '../../test/timetable';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';

const RECORDS = {
  settings: toSettingRecords({ weekAStartDate: '2027-01-11' }, 2),
  timetableSlots: [
    ...createSchoolDay(1).slice(0, 4),
    ...createSchoolDay(2).slice(1),
    createSlot(3, '08:00-11:20'),
    createSlot(3, '11:40-13:10', { rotation: 'a' }),
    createSlot(3, '12:00-14:30', { rotation: 'b', categoryId: CATEGORY_IDS.parentMeetings }),
    ...createSchoolDay(4),
    createSlot(5, '08:45-12:25'),
  ],
};

async function openTimetable(page: Page, t: Translate, options?: OpenAppOptions): Promise<void> {
  await openApp(page, options);
  await openSettingsRow(page, t, 'settings.timetable');
}

async function openWeekWithHalfDay(page: Page, t: Translate): Promise<void> {
  const absences = [createAbsence('sick', '2027-01-12', { halfDay: true })];
  const entries = [createEntry('2027-01-12 10:15', '10:45', { categoryId: CATEGORY_IDS.tests })];
  await openApp(page, { records: { ...RECORDS, absences, entries } });
  await page.getByRole('tab', { name: t('common.tabs.week') }).click();
  await page.getByText(t('timetable.suggestions.halfDaysInWeek')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty', runSteps: ({ page, t }) => openTimetable(page, t) },
  { name: 'filled', runSteps: ({ page, t }) => openTimetable(page, t, { records: RECORDS }) },
  { name: 'sample', runSteps: ({ page, t }) => openTimetable(page, t, { data: 'sample' }) },
  {
    name: 'slot-conflict',
    async runSteps({ page, t }) {
      await openTimetable(page, t, { records: RECORDS });
      await page.getByRole('button', { name: t('timetable.add'), exact: true }).click();
      await page
        .getByRole('dialog')
        .getByRole('radio', { name: t('timetable.rotations.b') })
        .click();
      await page.getByLabel(t('common.start'), { exact: true }).fill('09:00');
      await page.keyboard.press('Tab');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'from-week',
    async runSteps({ page, t }) {
      const entries = ['2027-01-11', '2027-01-12', '2027-01-13'].flatMap((date) => [
        createEntry(`${date} 07:43`, '13:12'),
        createEntry(`${date} 16:00`, '17:30', { categoryId: CATEGORY_IDS.marking, place: 'home' }),
      ]);
      const records = { entries, timetableSlots: [createSlot(1, '08:00-08:45')] };
      await openTimetable(page, t, { records });
      await page.getByRole('button', { name: t('timetable.copyWeek') }).click();
      await page.getByText(t('timetable.fromWeek.hint')).waitFor();
    },
  },
  {
    name: 'from-empty-week',
    async runSteps({ page, t }) {
      await openTimetable(page, t);
      await page.getByRole('button', { name: t('timetable.copyWeek') }).click();
      await page.getByText(t('timetable.fromWeek.empty.title')).waitFor();
    },
  },
  {
    name: 'day',
    async runSteps({ page, t }) {
      await openApp(page, { records: RECORDS });
      await page.getByRole('button', { name: t('today.openDay') }).click();
      await page.getByText(t('timetable.suggestions.dismissDay')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'week', runSteps: ({ page, t }) => openWeekWithHalfDay(page, t) },
  {
    name: 'half-day',
    async runSteps({ page, t }) {
      await openWeekWithHalfDay(page, t);
      await page.getByRole('button', { name: /^(Open Tuesday|Dienstag öffnen)$/ }).click();
      await page.getByText(t('timetable.suggestions.halfDay')).waitFor();
    },
  },
];
