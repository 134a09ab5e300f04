import type { Page } from '@playwright/test';
import { createExtraCategories } from '../test/categories';
import { openApp } from './support/openApp';
import { openSettingsRow } from './support/openSettingsRow';
import { expect, test } from './support/test';

function getHandle(page: Page, name: string) {
  return page.getByRole('img', { name: `Reorder ${name}`, exact: true });
}

/** Presses the handle of `name` and moves the pointer to `targetY` without releasing it. */
async function dragHandle(page: Page, name: string, targetY: number): Promise<void> {
  const handle = getHandle(page, name);
  // The list ignores a press until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    const start = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(start.x + start.width / 2, targetY, { steps: 30 });
    expect((await handle.boundingBox()).y).not.toBe(start.y);
  }).toPass();
}

async function expectFirstTile(page: Page, name: string): Promise<void> {
  const tiles = page.getByRole('group', { name: 'Quick start' }).getByRole('button');
  await expect(tiles.first()).toHaveAccessibleName(`Start ${name}`);
}

test('acceptance 12: dragging Tests to the top shows it first on Today', async ({ page, t }) => {
  await openApp(page);
  await openSettingsRow(page, t, 'settings.categories');
  const firstHandle = await getHandle(page, 'School').boundingBox();

  await dragHandle(page, 'Tests', firstHandle.y);
  await page.mouse.up();
  await page.getByRole('tab', { name: 'Today' }).click();

  await expectFirstTile(page, 'Tests');
  await page.reload();
  await expectFirstTile(page, 'Tests');
});

test('scrolls a list of 100 categories during a drag', async ({ page, t }) => {
  await openApp(page, { records: { categories: createExtraCategories(94) } });
  await openSettingsRow(page, t, 'settings.categories');

  await dragHandle(page, 'School', 770);
  await expect(getHandle(page, 'Marking')).not.toBeInViewport();
  await page.mouse.up();
  await page.getByRole('tab', { name: 'Today' }).click();

  await expectFirstTile(page, 'Lesson preparation');
});

test('reorders with the keyboard', async ({ page, t }) => {
  await openApp(page);
  await openSettingsRow(page, t, 'settings.categories');

  await page.getByRole('button', { name: 'Reorder with buttons' }).press('Enter');
  await page.getByRole('button', { name: 'Move up: Marking' }).press('Enter');
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: 'Today' }).click();

  await expectFirstTile(page, 'Marking');
});

test('lays out a category that is added after the tab was hidden', async ({ page, t }) => {
  await openApp(page);
  await openSettingsRow(page, t, 'settings.categories');
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Add category' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Break duty');
  await page.getByRole('button', { name: 'Save' }).click();

  await getHandle(page, 'Break duty').hover();
  const previousHandle = await getHandle(page, 'Outside lessons').boundingBox();
  const addedHandle = await getHandle(page, 'Break duty').boundingBox();
  expect(addedHandle.x).toBe(previousHandle.x);
  expect(addedHandle.y).toBeGreaterThan(previousHandle.y + previousHandle.height);
});
