import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { createSampleRecords } from '../dev/sampleData';
import { buildPdfHtml } from '../src/pdf/buildPdfHtml';
import { ALL_PDF_OPTIONS, createPdfInput, SCHOOL_YEAR } from '../test/pdf';
import { createEntry, createSchedule } from '../test/records';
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
const WEBKIT_SCALE = 0.8 / 0.75;
const PAGE_SETUPS = [
  { name: 'A4', localeTag: 'de-DE', format: 'A4', scale: 1 },
  { name: "A4 at WebKit's scale", localeTag: 'de-DE', format: 'A4', scale: WEBKIT_SCALE },
  { name: "Letter at WebKit's scale", localeTag: 'de-US', format: 'Letter', scale: WEBKIT_SCALE },
];

for (const { name, localeTag, format, scale } of PAGE_SETUPS) {
  test(`prints a running German school year on four pages of ${name}`, async ({ page }) => {
    const locale = createTestLocale(localeTag);
    const { entries, absences, categories } = createSampleRecords({
      nowMs: Date.parse('2027-07-14T18:00:00+02:00'),
      locale,
    });
    // A later start, a second schedule and sick days each add to the text of page one.
    const workSchedules = [
      createSchedule({ validFromDate: '2026-09-14' }),
      createSchedule({ validFromDate: '2027-02-01', model: 'teachingLoad' }),
    ];
    const records = { entries, absences, categories, workSchedules };
    const options = { ...ALL_PDF_OPTIONS, includesClasses: false, includesEntries: false };
    const now = '2027-07-14 18:00';
    await page.setContent(
      buildPdfHtml(createPdfInput({ ...records, range: SCHOOL_YEAR, now, options, locale })),
    );

    const pdf = await page.pdf({ format, scale });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(4);
  });
}

test("prints without the browser's own header and footer", async ({ page }) => {
  await page.setContent(buildPdfHtml(createPdfInput()));

  const plainPdf = await page.pdf();
  const pdfWithHeader = await page.pdf({ displayHeaderFooter: true });

  expect(pdfWithHeader).toHaveLength(plainPdf.length);
});
