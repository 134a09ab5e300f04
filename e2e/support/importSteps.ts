import type { Page } from '@playwright/test';
import { addDays } from '../../src/domain/time/calendarDate';
import type { Translate } from '../../src/locales/locale';
import { createEntry, createSchedule } from '../../test/records';
import { openApp } from './openApp';
import { openSettingsRow } from './openSettingsRow';

/** Returns 60 new rows of 158:20 in all, one row that is stored already, and two faulty rows. */
export function createTogglCsv(): string {
  const rows = Array.from({ length: 20 }, (_, index) => {
    const date = addDays('2026-11-23', Math.floor(index / 5) * 7 + (index % 5));
    return [
      `Lessons,Unit ${index + 1},${date},08:00:00,${date},13:15:00,,${index % 2 ? '7a History' : '9b German'}`,
      `Marking,Essays,${date},15:00:00,${date},16:45:00,,9b German`,
      `Class trip,,${date},17:00:00,${date},17:55:00,,`,
    ];
  });
  return [
    'Project,Description,Start date,Start time,End date,End time,Duration,Tags',
    ...rows.flat(),
    'Lessons,,2027-01-12,08:00:00,2027-01-12,13:00:00,,',
    'Lessons,,2027-01-13,08:00:00,,,,',
    'Lessons,,2027-13-01,08:00:00,,,01:00:00,',
  ].join('\n');
}

export async function openImportSheet(page: Page, t: Translate): Promise<void> {
  await openApp(page, {
    records: {
      workSchedules: [createSchedule({ validFromDate: '2027-01-11' })],
      entries: [createEntry('2027-01-12 08:00', '13:00')],
    },
  });
  await openSettingsRow(page, t, 'settings.backupAndImport');
  await page.getByRole('button', { name: t('imports.title') }).click();
  await page.getByText(t('imports.intro.title')).waitFor();
}

export async function chooseCsvFile(
  page: Page,
  t: Translate,
  content: string | Buffer,
): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('imports.chooseFile') }).click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: 'autumn.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
