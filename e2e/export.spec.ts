import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { createSampleRecords } from '../dev/sampleData';
import { buildPdfHtml } from '../src/pdf/buildPdfHtml';
import { createPdfInput } from '../test/pdf';
import { createEntry } from '../test/records';
import { openApp } from './support/openApp';
import { openExport } from './support/openExport';
import { createTestLocale, expect, test } from './support/test';

test('downloads a CSV whose note reads back unchanged', async ({ page, t }) => {
  const note = 'Prüfung; "Teil 2"\n🚌';
  await openApp(page, {
    records: { entries: [createEntry('2027-01-11 08:00', '09:30', { note })] },
  });
  await openExport(page, t, { format: 'csv', mode: 'week' });
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  const download = await downloadEvent;
  const records = parse(await readFile(await download.path()), { bom: true, columns: true });
  expect(download.suggestedFilename()).toBe('working-hours_2027-01-11_2027-01-17.csv');
  expect(records).toMatchObject([{ minutes: '90', note }]);
});

// WebKit prints a CSS pixel as 0.8 points where Chromium uses 0.75.
const PAGE_SETUPS = [
  { name: 'A4', format: 'A4', scale: 1 },
  { name: "Letter at WebKit's scale", format: 'Letter', scale: 0.8 / 0.75 },
];

for (const { name, format, scale } of PAGE_SETUPS) {
  test(`prints a German school year on three pages of ${name}`, async ({ page }) => {
    const locale = createTestLocale('de-DE');
    const { entries, absences, workSchedules, categories } = createSampleRecords({
      nowMs: Date.parse('2027-07-31T18:00:00+02:00'),
      locale,
    });
    const range = { fromDate: '2026-08-01', toDate: '2027-07-31' };
    const input = createPdfInput({ entries, absences, workSchedules, categories, range, locale });
    await page.setContent(buildPdfHtml(input));

    const pdf = await page.pdf({ format, scale });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  });
}
