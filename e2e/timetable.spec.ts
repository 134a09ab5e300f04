import type { Locator } from '@playwright/test';
import { openApp } from './support/openApp';
import { openSettingsRow } from './support/openSettingsRow';
import { expect, test } from './support/test';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const CLASS_NAMES = ['9b German', '7a History', 'Q2 German', '10c Ethics', '5a German'];
/** `estimate` is the cell that the grid offers before any slot has the period's times. */
const PERIODS = [
  { times: '07:50–08:35' },
  { times: '08:40–09:25', estimate: '08:35–09:20' },
  { times: '09:45–10:30', estimate: '09:25–10:10' },
  { times: '10:30–11:15', estimate: '10:30–11:15' },
  { times: '11:35–12:20', estimate: '11:15–12:00' },
];
/** A phone's time picker takes a tap to open, and one each for the hour, the minute and OK. */
const TIME_PICKER_TAP_COUNT = 4;

test('a week of 25 lessons in 5 classes takes under 60 taps', async ({ page, t }) => {
  let tapCount = 0;
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  async function tap(locator: Locator): Promise<void> {
    tapCount += 1;
    await locator.click();
  }
  await openApp(page);
  await openSettingsRow(page, t, 'settings.timetable');

  for (const [index, { times, estimate }] of PERIODS.entries()) {
    await tap(getButton(estimate ? `Add Monday ${estimate}` : 'Add your first slot'));
    if (estimate !== times) {
      await page.getByLabel('Start', { exact: true }).fill(times.slice(0, 5));
      tapCount += TIME_PICKER_TAP_COUNT;
    }
    await page.getByLabel('Class', { exact: true }).fill(CLASS_NAMES[index]);
    tapCount += 1;
    await tap(getButton('Save'));
  }
  for (const [classIndex, className] of CLASS_NAMES.entries()) {
    await tap(page.getByRole('checkbox', { name: className }));
    for (const [dayIndex, weekday] of WEEKDAYS.slice(1).entries()) {
      const { times } = PERIODS[(classIndex + dayIndex) % PERIODS.length];
      await tap(getButton(`Add ${weekday} ${times}`));
    }
  }

  await expect(page.getByText('25 slots')).toBeVisible();
  await expect(getButton('Edit Tuesday 07:50–08:35, School · 9b German')).toBeVisible();
  await expect(getButton('Done entering')).toBeVisible();
  expect(tapCount).toBeLessThan(60);
});
