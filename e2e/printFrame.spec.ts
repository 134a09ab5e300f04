// The shared fixture fails on a console error, and the frame's sandbox logs one when it blocks the
// scripts that Playwright injects.
import { expect, test } from '@playwright/test';
import { createEntry } from '../test/records';
import { openApp } from './support/openApp';
import { openExport } from './support/openExport';
import { createTestLocale } from './support/test';

const { t } = createTestLocale('en-GB');

test('prints the PDF from a frame, under the name of the file', async ({ page }) => {
  await openApp(page, { records: { entries: [createEntry('2027-01-11 08:00', '09:30')] } });
  await openExport(page, t, { format: 'pdf', mode: 'week' });
  await page.getByRole('button', { name: t('exports.author.title') }).click();
  await page.getByLabel('Your name').fill('Class <b>9b</b>');
  const appTitle = await page.title();
  // The print dialog proposes the title that the page has when printing starts.
  await page.evaluate(() => {
    function observePrint({ target }: Event): void {
      if (!(target instanceof HTMLIFrameElement)) return;
      target.contentWindow?.addEventListener('beforeprint', () => {
        target.dataset.printedTitle = document.title;
      });
    }
    document.addEventListener('load', observePrint, { capture: true });
  });

  await page.getByRole('button', { name: 'Export PDF' }).click();

  const frame = page.locator('iframe');
  await expect(frame).toHaveAttribute('data-printed-title', 'working-hours_2027-01-11_2027-01-17');
  await expect(frame.contentFrame().locator('body')).toContainText(
    /Class <b>9b<\/b>.*Recorded\s+1:30/s,
  );
  await expect(page).toHaveTitle(appTitle);
});
