import { openApp } from '../support/openApp';
import { expect, getButton, getField, test } from './support';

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
  // A browser with a 24-hour clock ignores the A.
  await getField(page, 'Start').pressSequentially('0915A');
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

test('keeps a toast above a dialog operable', async ({ page }) => {
  const pageEvent = page.context().waitForEvent('page');
  await getButton(page, 'Open the floating window').click();
  const floatingPage = await pageEvent;
  await getButton(floatingPage, 'Start Marking').click();
  await getButton(page, 'Add time').click();
  await page.getByRole('dialog').waitFor();
  await getButton(floatingPage, 'Stop').click();

  await getButton(page, 'Undo').click();

  await expect(getButton(floatingPage, 'Stop Marking')).toBeVisible();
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
