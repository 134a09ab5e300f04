import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';

/** Opens the import from Today's card or from Absences, and picks a file with `icsText`. */
export async function importCalendar(page: Page, t: Translate, icsText: string): Promise<void> {
  await page.getByRole('button', { name: t('holidays.setup.holiday.title') }).click();
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('holidays.import.chooseFile') }).click();
  const file = { name: 'holidays.ics', mimeType: 'text/calendar', buffer: Buffer.from(icsText) };
  await (await fileChooserEvent).setFiles(file);
}

export async function openPublicHolidays(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('holidays.setup.publicHoliday.title') }).click();
  await page.getByRole('button', { name: `${t('holidays.public.country')},` }).waitFor();
}
