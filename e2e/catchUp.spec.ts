import { createEntry, createSchedule } from '../test/records';
import { createSchoolDay } from '../test/timetable';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('catches up on nine weeks in two taps', async ({ page }) => {
  const timetableSlots = [1, 2, 3, 4, 5].flatMap(createSchoolDay);
  const records = {
    timetableSlots,
    workSchedules: [createSchedule({ validFromDate: '2026-11-09' })],
  };
  await openApp(page, { records, now: '2027-01-11T07:00:00+01:00' });

  await page.getByRole('button', { name: /^45 days without hours/ }).click();
  await page.getByRole('button', { name: /^Confirm 45 days/ }).click();

  await expect(page.getByText('225 slots recorded (262:30)')).toBeVisible();
  await expect(page.getByText(/days without hours/)).toBeHidden();
});

test('records a five-day class trip in eight taps', async ({ page }) => {
  await openApp(page, { now: '2027-01-15T21:00:00+01:00' });

  await page.getByRole('button', { name: 'Add time' }).click();
  await page.getByRole('radio', { name: 'Outside lessons' }).click();
  await page.getByLabel('Start', { exact: true }).fill('08:00');
  await page.getByLabel('End', { exact: true }).fill('20:00');
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('button', { name: 'Copy to days…' }).click();
  await page.getByRole('button', { name: 'Monday to Friday' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByRole('group', { name: 'Recorded, 60 hours' })).toBeVisible();
});

test('leaves the tiles and + uncovered by the toast at 375 × 667', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, { records: { entries: [createEntry('2027-01-14 16:00', null)] } });

  await page.getByRole('button', { name: 'Start Marking' }).click();

  const toast = await page.getByRole('status').boundingBox();
  const tiles = await page.getByRole('group', { name: 'Quick start' }).boundingBox();
  const addButton = await page.getByRole('button', { name: 'Add time' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan(tiles.y);
  expect(toast.x + toast.width).toBeLessThan(addButton.x);
});
