import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';

/** The Restore sheet must be open. */
export async function pickBackupFile(page: Page, t: Translate, text: string): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('backup.chooseFile') }).click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
