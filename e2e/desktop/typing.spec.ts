import type { Page } from '@playwright/test';
import { openApp } from '../support/openApp';
import { expect, getButton, getField, openMonday, test } from './support';

/** Presses one key for each character. `fill` would paste the text. */
async function typeInto(page: Page, label: string, text: string): Promise<void> {
  await getField(page, label).click();
  await page.keyboard.type(text);
}

test.beforeEach(({ page }) => openApp(page));

test('saves a date with a two-digit year on Ctrl+Enter', async ({ page }) => {
  await page.keyboard.press('a');
  await typeInto(page, 'Date', '17.12.26');

  await page.keyboard.press('Control+Enter');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await page.goto('/?page=Week-to-DayDetail.2026-12-17');
  await expect(page.getByRole('button', { name: /^School, / })).toBeVisible();
});

test('blocks Ctrl+Enter and Save while a date does not exist', async ({ page }) => {
  await page.keyboard.press('a');
  await typeInto(page, 'Date', '11/31/2026');

  await page.keyboard.press('Control+Enter');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a real date, like 31/12/2026.');
  await expect(getField(page, 'Date')).toBeFocused();
});

test('saves a typed time on a click on Save', async ({ page }) => {
  await page.keyboard.press('a');
  await typeInto(page, 'End', '16.20');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /^School, 15:40–16:20/ })).toBeVisible();
});

test('reverts typed text with Escape, and keeps the dialog', async ({ page }) => {
  await page.keyboard.press('a');
  await typeInto(page, 'Start', '9x');

  await page.keyboard.press('Escape');

  await expect(getField(page, 'Start')).toHaveValue('15:40');
});

test('steps a date with the arrow keys', async ({ page }) => {
  await page.keyboard.press('a');

  await getField(page, 'Date').press('ArrowDown');

  await expect(getField(page, 'Date')).toHaveValue('13/01/2027');
});

test('stores the typed start of the school year', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Working time/ }).click();

  await typeInto(page, 'School year starts', '01.10.2026');
  await page.keyboard.press('Enter');

  await expect(getField(page, 'School year starts')).toHaveValue('01/10/2026');
});

test("keeps an absence's last day when its first day is retyped", async ({ page }) => {
  await openMonday(page);
  await getButton(page, 'Add absence').click();
  await typeInto(page, 'Last day', '15.1.27');

  await typeInto(page, 'First day', '28.12.2026');
  await page.keyboard.press('Tab');

  await expect(getField(page, 'First day')).toHaveValue('28/12/2026');
  await expect(getField(page, 'Last day')).toHaveValue('15/01/2027');
});
