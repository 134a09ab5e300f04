import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { getWeekday, listDates } from '../src/domain/time/calendarDate';
import type { Translate } from '../src/locales/locale';
import { createCalendar, createEvent } from '../test/calendars';
import { importCalendar } from './support/holidays';
import { chooseCsvFile } from './support/importSteps';
import { openApp } from './support/openApp';
import { openExport } from './support/openExport';
import { pickBackupFile } from './support/settingsSteps';
import { expect, test } from './support/test';
import { downloadText, expectFigure, fillField, moveClock, press } from './support/userSteps';

// A teacher with 20 of 25 lessons, and 15 from February. The contract has 41:00 a week, 30 leave
// days and 8 public holidays, which is 1820:24 a year. The calendar has 193 school days, so a school
// week plans 37:44, and from February 28:18. Every expected figure follows from these by hand.

const CALENDAR = createCalendar(
  createEvent('Summer holidays', '20260720', '20260902'),
  createEvent('Autumn holidays', '20261017', '20261101'),
  createEvent('Christmas holidays', '20261223', '20270107'),
  createEvent('Easter holidays', '20270322', '20270404'),
  createEvent('Whitsun holidays', '20270517', '20270521'),
  createEvent('Summer holidays', '20270719', '20270901'),
);

/** 33 days of 7:00. */
const AUTUMN_CSV = [
  'Date,Start,End,Category,Class',
  ...listDates({ fromDate: '2026-09-02', toDate: '2026-10-16' })
    .filter((date) => getWeekday(date) <= 5)
    .map((date) => `${date},08:00,15:00,School,9b German`),
].join('\n');

async function openSchoolYearReport(page: Page): Promise<void> {
  await press(page, 'Reports', 'tab');
  await press(page, 'School year', 'radio');
}

async function enterSlot(page: Page, weekdays: string[], end: string, className: string) {
  for (const weekday of weekdays) await press(page, weekday, 'checkbox');
  await fillField(page, 'End', end);
  await fillField(page, 'Class', className);
  await press(page, 'Save');
  await press(page, 'Done entering');
}

async function startInNovember(page: Page, t: Translate): Promise<void> {
  await openApp(page, { data: 'fresh', now: '2026-11-04T16:00+01:00' });
  await press(page, /^Teaching load/, 'radio');
  await fillField(page, 'Your lessons per week', '20');
  await fillField(page, 'Full-time hours', '41');
  await press(page, 'Start tracking');

  await press(page, 'Settings', 'tab');
  await press(page, /^Backup and import/);
  await press(page, /^Import hours/);
  await chooseCsvFile(page, t, AUTUMN_CSV);
  await expect(page.getByText('Balance −13:08 becomes −64:12')).toBeVisible();
  await press(page, /^Count from/, 'switch');
  await press(page, 'Import 33 entries');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await press(page, 'Back');
}

async function planWithAnnualHours(page: Page, t: Translate): Promise<void> {
  await press(page, 'Today', 'tab');
  await importCalendar(page, t, CALENDAR);
  await press(page, 'Add 6');
  await press(page, 'Check my plan');
  await press(page, /^No, my hours count per year/, 'radio');
  // 231:00 against 264:08: three days, six weeks and two days.
  await expect(page.getByText(/changes from \+1:24 to −33:08/)).toBeVisible();
  await press(page, 'Save');
}

async function recordFirstWeek(page: Page): Promise<void> {
  await press(page, /^Enter your timetable/);
  await press(page, 'Add your first slot');
  await enterSlot(page, ['Tuesday', 'Wednesday', 'Thursday', 'Friday'], '15:30', '9b German');
  await press(page, 'Today', 'tab');
  await press(page, /^2 days without hours/);
  await press(page, /^Confirm 2 days/);
  await press(page, 'Confirm all');

  await moveClock(page, '2026-11-04T18:00+01:00');
  await press(page, 'Start Marking');
  await press(page, '9b German', 'checkbox');
  await moveClock(page, '2026-11-04T19:30+01:00');
  await press(page, 'Stop');

  await expect(page.getByRole('button', { name: /^Week so far/ })).toContainText('+1:21');
  await press(page, 'Week', 'tab');
  await expectFigure(page, 'Week so far', '+1:21');
}

async function catchUpInJanuary(page: Page): Promise<void> {
  await moveClock(page, '2027-01-30T10:00+01:00');
  await press(page, 'Today', 'tab');
  await press(page, /^51 days without hours/);
  await press(page, 'I was away, Monday 9 November');
  await fillField(page, 'Last day', '2026-11-11');
  await press(page, 'Save');
  await press(page, 'I did not work, Friday 6 November');
  await press(page, /^Confirm 47 days/);

  await openSchoolYearReport(page);
  await expect(page.getByText('630:09 worked of 656:33 planned')).toBeVisible();
  await expectFigure(page, 'Balance so far', '−26:24');
}

async function changeLoadAndTimetableLate(page: Page): Promise<void> {
  await moveClock(page, '2027-02-17T07:00+01:00');
  await press(page, 'Settings', 'tab');
  await press(page, /^Working time/);
  await press(page, 'Change working time');
  await fillField(page, 'Applies from', '2027-02-01');
  await fillField(page, 'Your lessons per week', '15');
  await press(page, 'Friday', 'checkbox');
  await press(page, 'Save');
  await press(page, 'Back');

  await press(page, 'Timetable');
  await press(page, 'New timetable from…');
  await fillField(page, 'Applies from', '2027-02-01');
  await press(page, 'An empty week', 'radio');
  await press(page, 'Save');
  await press(page, 'Add your first slot');
  await enterSlot(page, ['Tuesday', 'Wednesday', 'Thursday'], '15:00', '7a History');
  await press(page, 'Back');
  await press(page, 'Today', 'tab');
  await press(page, /^10 days without hours/);
  await press(page, 'Confirm 10 days · 70 hours');

  await press(page, 'Reports', 'tab');
  await press(page, 'Month', 'radio');
  await expectFigure(page, 'Brought forward', '−26:24');
  await expectFigure(page, 'This month', '−0:46');
}

async function addBudgetAndAdjustment(page: Page): Promise<void> {
  await openSchoolYearReport(page);
  await press(page, 'Add budget');
  await press(page, /^England: directed time/);
  await press(page, 'Save');
  await press(page, 'Adjust balance');
  await press(page, 'Paid out', 'radio');
  await fillField(page, 'Hours', '10');
  await press(page, 'Save');

  await expectFigure(page, 'Overall', '−37:10');
  // 74 more days of 7:00.
  await expect(page.getByRole('button', { name: /^Directed time/ })).toContainText(
    'Forecast 1194:00',
  );
}

async function exportInJuly(page: Page, t: Translate): Promise<void> {
  await moveClock(page, '2027-07-20T10:00+02:00');
  await press(page, 'Today', 'tab');
  await press(page, /^74 days without hours/);
  await press(page, /^Confirm 74 days/);
  await openSchoolYearReport(page);
  await expectFigure(page, 'Overall', '−42:42');
  await expect(page.getByRole('button', { name: /^Directed time/ })).toContainText('71:00 left');

  await openExport(page, t, { format: 'csv', mode: 'schoolYear' });
  const rows = parse(await downloadText(page, 'Export CSV'), { bom: true, columns: true });
  expect(rows.reduce((sum, row) => sum + Number(row.minutes), 0)).toBe(1195.5 * 60);
  await press(page, 'Close');
}

async function restoreInSeptember(page: Page, t: Translate): Promise<void> {
  await press(page, 'Settings', 'tab');
  await press(page, /^Backup and import/);
  const backupText = await downloadText(page, /^Back up now/);
  await openApp(page, { data: 'fresh', now: '2027-09-01T07:00+02:00' });
  await press(page, 'Restore from a backup');
  await pickBackupFile(page, t, backupText);
  await press(page, 'Restore');
}

async function startNextYear(page: Page): Promise<void> {
  await press(page, 'Check the days');
  await expect(page.getByText('Your plan: 28:52 a school week')).toBeVisible();
  await press(page, 'Save');

  await openSchoolYearReport(page);
  await expectFigure(page, 'Brought forward', '−42:42');
  await press(page, 'Previous school year');
  await expectFigure(page, 'This school year', '−32:42');
}

async function exportPreviousYear(page: Page): Promise<void> {
  // The print frame's sandbox blocks Playwright's init scripts, and logs that as an error.
  page.removeAllListeners('console');
  await press(page, 'Export');
  await press(page, 'PDF', 'radio');
  await press(page, 'Export PDF');

  const report = page.locator('iframe').contentFrame().locator('body');
  await expect(report).toContainText(/Recorded\s*1195:30/);
  await expect(report).toContainText(/Overall\s*−42:42/);
}

test('keeps the figures right through a school year', async ({ page, t }) => {
  test.setTimeout(180_000);
  for (const runSteps of [
    startInNovember,
    planWithAnnualHours,
    recordFirstWeek,
    catchUpInJanuary,
    changeLoadAndTimetableLate,
    addBudgetAndAdjustment,
    exportInJuly,
    restoreInSeptember,
    startNextYear,
    exportPreviousYear,
  ]) {
    await test.step(runSteps.name, () => runSteps(page, t));
  }
});
