import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { createEntry } from '../test/records';
import { openApp } from './support/openApp';
import { openExport } from './support/openExport';
import { expect, test } from './support/test';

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

for (const paperSize of ['A4', 'Letter']) {
  test(`prints a school year on three ${paperSize} pages`, async ({ page, context, t }) => {
    await openApp(page, { data: 'sample' });
    await openExport(page, t, { format: 'pdf', mode: 'schoolYear' });
    await page.getByRole('button', { name: 'Export PDF' }).click();
    const printPage = await context.newPage();
    await printPage.setContent(String(await page.locator('iframe').getAttribute('srcdoc')));
    await printPage.addStyleTag({ content: `@page { size: ${paperSize} }` });

    const pdf = await printPage.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  });
}
