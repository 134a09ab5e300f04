import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

/** Of several visible controls with this name, presses the one in the top sheet. */
export async function press(page: Page, name: string | RegExp, role: ControlRole = 'button') {
  await page.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click();
}

export async function fillField(page: Page, label: string, value: string): Promise<void> {
  const field = page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  await field.fill(value);
  await field.blur();
}

/** Resumes the app at `isoTime`, as after a period in the background. */
export async function moveClock(page: Page, isoTime: string): Promise<void> {
  await page.clock.setSystemTime(isoTime);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export async function downloadText(page: Page, buttonName: string | RegExp): Promise<string> {
  const downloadEvent = page.waitForEvent('download');
  await press(page, buttonName);
  return readFile(await (await downloadEvent).path(), 'utf8');
}

export async function expectFigure(page: Page, label: string, expectedText: string): Promise<void> {
  const figure = page.getByRole('group', { name: new RegExp(`^${label},`) });
  await expect(figure.filter({ visible: true })).toContainText(expectedText);
}
