import { createEntry } from '../test/records';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('reports: a click on a bar shows its exact values', async ({ page, t }) => {
  await openApp(page, { records: { entries: [createEntry('2027-01-26 08:00', '13:30')] } });
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  const chart = page.getByRole('img', { name: /^(Bar chart|Balkendiagramm)/ });
  const width = await chart.evaluate((element) => element.clientWidth);

  await chart.click({ position: { x: width - 10, y: 50 } });

  const expectedText = t('reports.chart.values', { actual: '5:30', planned: '40:00' });
  await expect(page.getByText(expectedText)).toBeVisible();
});

test('reports: the weekly table keeps its headings in view', async ({ page, t }) => {
  await openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByRole('radio', { name: t('reports.range.modes.schoolYear') }).click();
  const getRow = (number: number) =>
    page.getByText(t('common.weekNumber', { number }), { exact: true });

  for (const weekNumber of [32, 40, 48]) {
    await getRow(weekNumber).evaluate((element) => element.scrollIntoView());
  }

  await expect(getRow(32)).not.toBeInViewport();
  await expect(page.getByTestId('week-table-header')).toBeInViewport({ ratio: 1 });
});
