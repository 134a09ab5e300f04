import { openApp } from './support/openApp';
import { expect, test } from './support/test';

for (const width of [320, 348, 744]) {
  test(`keeps a calendar day at least 44 pt wide in a window of ${width} pt`, async ({ page }) => {
    await page.setViewportSize({ width, height: 640 });
    await openApp(page);
    await page.getByRole('tab', { name: 'Week' }).click();
    await page.getByRole('button', { name: 'Absences', exact: true }).click();

    const monday = await page.getByRole('button', { name: /^Monday,? 18 January/ }).boundingBox();
    const tuesday = await page.getByRole('button', { name: /^Tuesday,? 19 January/ }).boundingBox();

    expect(Number(tuesday?.x) - Number(monday?.x)).toBeGreaterThanOrEqual(44);
  });
}
