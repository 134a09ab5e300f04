import type { Page } from '@playwright/test';
import { openApp } from '../support/openApp';
import { expect, getButton, getField, openMonday, test } from './support';

async function expectPage(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test.beforeEach(({ page }) => openApp(page));

test('moves through the visited pages with Back and Forward', async ({ page }) => {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await openMonday(page);

  await page.goBack();
  await expectPage(page, 'Week');
  await page.goBack();
  await expectPage(page, 'Reports');
  await page.goForward();
  await expectPage(page, 'Week');
});

test('leaves an inner page with Escape', async ({ page }) => {
  await openMonday(page);

  await page.keyboard.press('Escape');

  await expectPage(page, 'Week');
});

test('closes only the dialog above an inner page with Escape', async ({ page }) => {
  await openMonday(page);
  await page.keyboard.press('a');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expectPage(page, 'Monday');
});

test('keeps an inner page and the one under it across a reload', async ({ page }) => {
  await openMonday(page);

  await page.reload();
  await expectPage(page, 'Monday');

  await page.goBack();
  await expectPage(page, 'Week');
});

test('keeps the selected week across a reload', async ({ page }) => {
  await page.getByRole('tab', { name: 'Week' }).click();
  await getButton(page, 'Previous week').click();
  await expect(page).toHaveURL('/?page=Week.2027-01-04');

  await page.reload();

  await expect(page.getByText(/^Week 1 ·/)).toBeVisible();
});

test("keeps Reports' preset and period across a reload", async ({ page }) => {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: 'School year' }).click();
  await page
    .getByRole('button', { name: /^Previous/ })
    .first()
    .click();
  await expect(page).toHaveURL('/?page=Reports.schoolYear.2026-07-31');

  await page.reload();

  await expect(page.getByRole('radio', { name: 'School year' })).toBeChecked();
  await expect(page.getByText('1 Aug 2025 – 31 Jul 2026').first()).toBeVisible();
});

test("keeps Reports' custom range across a reload", async ({ page }) => {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await getField(page, 'From').fill('17.12.26');
  await expect(page).toHaveURL('/?page=Reports.2026-12-17.2027-01-31');

  await page.reload();

  await expect(getField(page, 'From')).toHaveValue('17/12/2026');
});

test("keeps Absences' school year across a reload", async ({ page }) => {
  await page.goto('/?page=Settings-to-Absences');
  await getButton(page, 'Next school year').click();
  await expect(page).toHaveURL('/?page=Settings-to-Absences.2027-08-01');

  await page.reload();

  await expect(page.getByText('2027/28').first()).toBeVisible();
});

test('prompts before Back discards an edited dialog', async ({ page }) => {
  await page.keyboard.press('a');
  await getField(page, 'Note').fill('Essays');

  await page.evaluate(() => history.back());
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Note')).toHaveValue('Essays');
});

test('opens the tab for a link with an invalid date', async ({ page }) => {
  await page.goto('/?page=Week-to-DayDetail.2027-02-30');

  await expectPage(page, 'Week');
});
