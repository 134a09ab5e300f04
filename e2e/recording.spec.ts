import { openApp } from './support/openApp';
import { expect, test } from './support/test';

const SCHOOL_DAYS = ['11', '12', '13', '14', '15'];

test('records a week with timers, with a restart each day', async ({ page }) => {
  await openApp(page, { data: 'fresh', now: '2027-01-11T07:30:00+01:00' });
  await page.getByRole('button', { name: 'Start tracking' }).click();

  async function pressAt(day: string, time: string, name: string): Promise<void> {
    await page.clock.setFixedTime(`2027-01-${day}T${time}+01:00`);
    await page.getByRole('button', { name, exact: true }).click();
  }

  for (const day of SCHOOL_DAYS) {
    await pressAt(day, '07:45', 'Start School');
    await pressAt(day, '13:30', 'Start Marking');
    await pressAt(day, '16:15', 'Stop');
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    await page.reload();
  }
  await page.getByRole('tab', { name: 'Week' }).click();

  await expect(page.getByRole('group', { name: 'Recorded, 42 hours 30 minutes' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Week so far, plus 2 hours 30/ })).toBeVisible();
});

test('does not move the tiles when a timer starts', async ({ page }) => {
  await openApp(page);
  const tile = page.getByRole('button', { name: /^(Start|Stop) Tests$/ });
  const boxBefore = await tile.boundingBox();

  await tile.click();

  await expect(tile).toHaveAccessibleName('Stop Tests');
  expect(await tile.boundingBox()).toEqual(boxBefore);
});

test('moves to the next week on a swipe without opening a day', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Week' }).click();
  await page.getByRole('button', { name: /^Tuesday/ }).hover({ position: { x: 300, y: 20 } });

  await page.mouse.down();
  const box = await page.getByRole('button', { name: /^Tuesday/ }).boundingBox();
  await page.mouse.move(100, box.y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Week 3 · 18 Jan – 24 Jan 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeHidden();
});

test("leaves the timer's pulse to the browser", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page);

  await page.getByRole('button', { name: 'Start School' }).click();

  await expect
    .poll(() => page.evaluate(() => document.getAnimations().map(({ playState }) => playState)))
    .toEqual(['running']);
});
