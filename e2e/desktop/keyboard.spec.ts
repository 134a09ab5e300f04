import { openApp } from '../support/openApp';
import { expect, getButton, getField, openMonday, test } from './support';

test.beforeEach(({ page }) => openApp(page));

test('starts, switches and stops timers with keys', async ({ page }) => {
  await page.keyboard.press('1');
  await expect(getButton(page, 'Stop School')).toBeVisible();

  await page.keyboard.press('3');
  await expect(getButton(page, 'Stop Marking')).toBeVisible();

  await page.keyboard.press('s');
  await expect(page.getByText('No timer running')).toBeVisible();
});

test('adds time with a typed start and duration, without the mouse', async ({ page }) => {
  await page.keyboard.press('a');
  await getField(page, 'Start').focus();
  await page.keyboard.type('915');
  await page.keyboard.press('Tab');
  await getField(page, 'Hours').fill('1');
  await getField(page, 'Minutes').fill('30');

  await page.keyboard.press('Control+Enter');

  await expect(page.getByText('09:15–10:45')).toBeVisible();
});

test('starts no timer while a dialog is open', async ({ page }) => {
  await page.keyboard.press('a');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('1');
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Start School')).toBeVisible();
});

test('ignores single keys once they are turned off', async ({ page }) => {
  await getButton(page, 'Shortcuts').click();
  await page.getByRole('switch', { name: 'Single-key shortcuts' }).uncheck();

  await page.keyboard.press('1');

  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(getButton(page, 'Start School')).toBeVisible();
});

test('toggles a switch with Space', async ({ page }) => {
  await getButton(page, 'Shortcuts').click();
  const control = page.getByRole('switch', { name: 'Single-key shortcuts' });

  await control.press('Space');

  await expect(control).not.toBeChecked();
});

test('moves the focus into a dialog, and back on Escape', async ({ page }) => {
  await getButton(page, 'Add time').press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Add time')).toBeFocused();
});

test('returns the focus from a dialog that replaced its content', async ({ page }) => {
  const opener = page.getByRole('button', { name: /^Add public holidays/ });
  await opener.press('Enter');
  await page.getByRole('button', { name: /^Country/ }).waitFor();

  await page.keyboard.press('Escape');

  await expect(opener).toBeFocused();
});

test('keeps the Tab key inside a dialog', async ({ page }) => {
  await getButton(page, 'Add time').click();

  await getButton(page, 'Copy to days…').press('Tab');
  await expect(getButton(page, 'Cancel')).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(getButton(page, 'Copy to days…')).toBeFocused();
});

test('keeps the Tab key inside a dialog after a confirmation', async ({ page }) => {
  await getButton(page, 'Add time').click();
  await getField(page, 'Note').fill('Essays');
  await getButton(page, 'Copy to days…').focus();
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Cancel')).toBeFocused();
});

test('moves between the buttons of a confirmation above a dialog', async ({ page }) => {
  await getButton(page, 'Add time').click();
  await getField(page, 'Note').fill('Essays');
  await page.keyboard.press('Escape');

  await getButton(page, 'Keep editing').press('Tab');

  await expect(getButton(page, 'Discard')).toBeFocused();
});

test('makes the screen behind a dialog inert', async ({ page }) => {
  await getButton(page, 'Add time').click();

  await getField(page, 'Start School').focus();

  await expect(page.getByRole('dialog')).toBeFocused();
});

test('prompts before Escape discards typed text, and returns to the field', async ({ page }) => {
  await getButton(page, 'Add time').click();
  await getField(page, 'Note').fill('Essays');

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Keep editing')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(getField(page, 'Note')).toBeFocused();
});

test('selects a radio button with Space and with the arrow keys', async ({ page }) => {
  await getButton(page, 'Add time').click();

  await page.getByRole('radio', { name: 'Tests' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Tests' })).toBeChecked();

  await page.keyboard.press('ArrowLeft');
  await expect(page.getByRole('radio', { name: 'Marking' })).toBeChecked();
});

test('keeps the focus out of the tabs that are not selected', async ({ page }) => {
  await page.getByRole('tab', { name: 'Week' }).click();

  await getField(page, 'Start School').focus();

  await expect(page.getByRole('tab', { name: 'Week' })).toBeFocused();
});

test('starts no timer with Shift+1', async ({ page }) => {
  await page.keyboard.press('Shift+Digit1');

  await expect(getButton(page, 'Start School')).toBeVisible();
});

test('undoes a stop with Ctrl+Z', async ({ page }) => {
  await page.keyboard.press('1');
  await page.keyboard.press('s');
  await page.getByText('School stopped').waitFor();

  await page.keyboard.press('Control+z');

  await expect(getButton(page, 'Stop School')).toBeVisible();
});

test("adds time for the day page's date with A", async ({ page }) => {
  await openMonday(page);

  await page.keyboard.press('a');

  await expect(getField(page, 'Date')).toHaveValue('11/01/2027');
});

test('exports with Ctrl+Enter', async ({ page }) => {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await getButton(page, 'Export').click();
  await getButton(page, 'Export CSV').waitFor();

  const downloadEvent = page.waitForEvent('download');
  await page.keyboard.press('Control+Enter');

  expect((await downloadEvent).suggestedFilename()).toMatch(/\.csv$/);
});

test('keeps the Tab key inside a dialog that ends with a date field', async ({ page }) => {
  await openMonday(page);
  await getButton(page, 'Add absence').click();
  await getField(page, 'Last day').focus();

  for (let pressCount = 0; pressCount < 8; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});

test('returns the focus to the opener of a page after Back', async ({ page }) => {
  await openMonday(page);

  await getButton(page, 'Back').press('Enter');

  await expect(page.getByRole('button', { name: /^Monday/ }).first()).toBeFocused();
});

test('keeps the focus beside the timer after Stop', async ({ page }) => {
  await page.keyboard.press('1');

  await getButton(page, 'Stop').press('Enter');

  await expect(page.getByRole('main').locator(':focus')).toContainText('No timer running');
});

test('keeps the focus on the page after Delete', async ({ page }) => {
  await page.keyboard.press('a');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /^School, / }).press('Enter');

  await page.getByRole('button', { name: /^Delete/ }).press('Enter');
  await getButton(page.locator('dialog'), 'Delete').press('Enter');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('main').locator(':focus')).toHaveCount(1);
});
