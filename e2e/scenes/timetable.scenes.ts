import type { Page } from '@playwright/test';
import { createWeekChange } from '../../src/domain/timetable/rotation';
import type { Translate } from '../../src/locales/locale';
import { CATEGORY_IDS, createAbsence, createEntry } from '../../test/records';
import { createSchoolDay, createSlot } from '../../test/timetable';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';

const CLASS_NAMES = ['9b German', '7a History', 'Q2 German', '10c Ethics'];
const SLOTS = [
  ...createSchoolDay(1).slice(0, 4),
  ...createSchoolDay(2).slice(1),
  createSlot(3, '08:00-11:20'),
  createSlot(3, '11:40-13:10', { rotation: 'a' }),
  createSlot(3, '12:00-14:30', { rotation: 'b', categoryId: CATEGORY_IDS.parentMeetings }),
  ...createSchoolDay(4),
  createSlot(5, '08:45-12:25'),
];
const RECORDS = {
  rotationChanges: [{ ...createWeekChange('2027-01-11', 'a'), updatedAt: 2 }],
  timetableSlots: SLOTS.map((slot, index) =>
    slot.categoryId === CATEGORY_IDS.school
      ? { ...slot, className: CLASS_NAMES[index % CLASS_NAMES.length] }
      : slot,
  ),
};

async function openNewTimetable(page: Page, t: Translate): Promise<void> {
  await openTimetable(page, t, { records: RECORDS });
  await page.getByRole('button', { name: t('timetable.new.action') }).click();
  await page.getByText(t('timetable.new.hint')).waitFor();
}

async function openPastTimetable(page: Page, t: Translate): Promise<void> {
  await openNewTimetable(page, t);
  await page.getByLabel(t('timetable.validFrom'), { exact: true }).fill('2027-01-04');
  await page.keyboard.press('Tab');
}

async function openClasses(page: Page, t: Translate, options?: OpenAppOptions): Promise<void> {
  await openApp(page, options);
  await openSettingsRow(page, t, 'classes.title');
}

async function openFirstSlot(page: Page, t: Translate): Promise<void> {
  await openTimetable(page, t);
  await page.getByRole('button', { name: t('timetable.empty.action') }).click();
  await page.getByText(t('timetable.validFromHint')).waitFor();
}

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
    name: 'rotation',
    async runSteps({ page, t }) {
      await openTimetable(page, t, { records: RECORDS });
      await page.getByRole('radio', { name: t('timetable.holidayRules.restart.title') }).click();
      await page.getByRole('button', { name: t('timetable.clear') }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'first-slot', runSteps: ({ page, t }) => openFirstSlot(page, t) },
  {
    name: 'first-entry',
    async runSteps({ page, t }) {
      await openFirstSlot(page, t);
      await page.getByRole('button', { name: t('common.save') }).click();
      await page.getByText(t('timetable.finishEntry')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'new', runSteps: ({ page, t }) => openNewTimetable(page, t) },
  { name: 'new-past', runSteps: ({ page, t }) => openPastTimetable(page, t) },
  {
    name: 'past-entry',
    async runSteps({ page, t }) {
      await openPastTimetable(page, t);
      await page.getByRole('button', { name: t('common.save') }).click();
      await page.getByText(t('timetable.finishEntry')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'later-moved-to-past',
    async runSteps({ page, t }) {
      await openNewTimetable(page, t);
      await page.getByRole('button', { name: t('common.save') }).click();
      await page.getByRole('button', { name: t('timetable.new.moveTitle') }).click();
      await page.getByLabel(t('timetable.validFrom'), { exact: true }).fill('2027-01-04');
      await page.keyboard.press('Tab');
      await page.getByText(t('timetable.new.notLater')).waitFor();
    },
  },
  {
    name: 'later-empty',
    async runSteps({ page, t }) {
      await openNewTimetable(page, t);
      await page.getByRole('radio', { name: t('timetable.new.empty') }).click();
      await page.getByRole('button', { name: t('common.save') }).click();
      await page.getByRole('radio', { name: t('timetable.current') }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'classes-empty', runSteps: ({ page, t }) => openClasses(page, t) },
  { name: 'classes', runSteps: ({ page, t }) => openClasses(page, t, { records: RECORDS }) },
  {
    name: 'class-merge',
    async runSteps({ page, t }) {
      await openClasses(page, t, { records: RECORDS });
      await page.getByRole('button', { name: /^7a History/ }).click();
      await page.getByRole('checkbox', { name: '9b German' }).click();
    },
  },
  {
    name: 'class-timer',
    async runSteps({ page }) {
      const entries = [createEntry('2027-01-14 15:30', null, { categoryId: CATEGORY_IDS.marking })];
      await openApp(page, { records: { ...RECORDS, entries } });
      await page.getByRole('checkbox', { name: '9b German' }).click();
    },
  },
  {
    name: 'class-entry',
    async runSteps({ page, t }) {
      await openApp(page, { records: RECORDS });
      await page
        .getByRole('button', { name: t('common.addTime') })
        .first()
        .click();
      await page.getByRole('checkbox', { name: '9b German' }).click();
    },
  },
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
