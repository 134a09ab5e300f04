import { createCalendar, createEvent, SCHOOL_CALENDAR } from '../test/calendars';
import { importCalendar, openPublicHolidays } from './support/holidays';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('keeps imported holidays across a reload', async ({ page, t }) => {
  await openApp(page);
  await importCalendar(page, t, `\uFEFF${SCHOOL_CALENDAR}`);
  await page.getByRole('button', { name: 'Add 3' }).click();
  await page.getByText('3 absences added').waitFor();

  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Import school holidays, 25 workdays entered' }),
  ).toBeVisible();
});

test('shows progress while it reads a large calendar', async ({ page, t }) => {
  await openApp(page);
  const oldEvents = Array.from({ length: 45_000 }, () =>
    createEvent('Old', '20190101', '20190102'),
  );
  const icsText = createCalendar(...oldEvents) + SCHOOL_CALENDAR;

  await importCalendar(page, t, icsText);

  await expect(page.getByRole('progressbar', { name: 'Reading the calendar…' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add 3' })).toBeEnabled({ timeout: 30_000 });
});

// The CommonJS build of date-holidays, which Jest loads, throws on the Chinese calendar.
test('calculates lunar holidays with the bundled date-holidays', async ({ page, t }) => {
  await openApp(page);
  await openPublicHolidays(page, t);
  await page.getByRole('button', { name: /^Country/ }).click();

  await page.getByLabel('Search').fill('singapore');
  await page.getByRole('radio', { name: 'Singapore' }).click();

  await expect(
    page.getByRole('checkbox', { name: /^Chinese New Year.* 6 Feb 2027/ }),
  ).toBeChecked();
});
