import type { Page } from '@playwright/test';
import { createCalendarEntries } from '../support/calendarEntries';
import { openApp } from '../support/openApp';
import { expect, getButton, getField, test } from './support';

const HOUR_HEIGHT = 56;
const FREE_TUESDAY = 'Add time on Tuesday, 07:00–21:30';

async function listDraftValues(page: Page): Promise<string[]> {
  return Promise.all(['Date', 'Start', 'End'].map((label) => getField(page, label).inputValue()));
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page, { records: { entries: createCalendarEntries() }, path: '/?page=Week' });
});

test('opens a clicked entry in the editor', async ({ page }) => {
  await getButton(page, 'Marking, Monday, 12:00–14:00, Essays').click();

  await expect(getField(page, 'Note')).toHaveValue('Essays');
});

test('adds an hour at the clicked time', async ({ page }) => {
  await getButton(page, FREE_TUESDAY).click({ position: { x: 20, y: 2.6 * HOUR_HEIGHT } });

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'School, Tuesday, 09:30–10:30')).toBeVisible();
});

test('adds an hour at the tapped time', async ({ page }) => {
  await getButton(page, FREE_TUESDAY).tap({ position: { x: 20, y: 2.6 * HOUR_HEIGHT } });

  expect(await listDraftValues(page)).toEqual(['12/01/2027', '09:30', '10:30']);
});

test('adds the dragged time', async ({ page }) => {
  const { x, y } = (await getButton(page, FREE_TUESDAY).boundingBox())!;
  await page.mouse.move(x + 20, y + 1.1 * HOUR_HEIGHT);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + 3.4 * HOUR_HEIGHT, { steps: 8 });
  await expect(page.getByText('08:00–10:30')).toBeVisible();
  await page.mouse.up();

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'School, Tuesday, 08:00–10:30')).toBeVisible();
});

test('adds time at the start of a free interval with the keyboard', async ({ page }) => {
  await getButton(page, 'Add time on Monday, 14:00–00:00').press('Enter');

  expect(await listDraftValues(page)).toEqual(['11/01/2027', '14:00', '15:00']);
});

test('opens a timetable slot for confirmation', async ({ page }) => {
  await openApp(page, { data: 'sample', path: '/?page=Week' });
  await page.clock.fastForward(4 * 24 * 60 * 60 * 1000);

  await page.getByRole('button', { name: /Monday, 07:45–09:15/ }).click();

  expect(await listDraftValues(page)).toEqual(['18/01/2027', '07:45', '09:15']);
});

test('displays a night and an entry without clock times above the next day', async ({ page }) => {
  await expect(getButton(page, 'Marking, Tuesday, 21:30–00:30')).toBeVisible();
  await expect(getButton(page, 'Marking, Wednesday, Until 00:30')).toBeVisible();
  await expect(getButton(page, 'School, Wednesday, 3 hours')).toBeVisible();
});

test('keeps the day headings in view above the evening', async ({ page }) => {
  await getButton(page, 'Marking, Tuesday, 21:30–00:30').scrollIntoViewIfNeeded();

  await expect(page.getByText('08:00', { exact: true })).not.toBeInViewport();
  await expect(page.getByRole('button', { name: /^Monday/ }).first()).toBeInViewport({ ratio: 1 });
});
