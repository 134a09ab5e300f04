import type { Page } from '@playwright/test';
import { DATABASE_NAME, OBJECT_STORE_NAME } from '../../desktop/services/browserStorage';
import { createOnboardedRecords } from '../../dev/sampleData';
import { serializeBackup } from '../../src/domain/backups/backup';
import { createRecordSet } from '../../src/domain/records/recordSet';
import type { Translate } from '../../src/locales/locale';
import { createEntry } from '../../test/records';
import { DEFAULT_NOW } from './openApp';
import { pickBackupFile } from './settingsSteps';
import { createTestLocale } from './test';

const HOUR_MS = 3_600_000;

/** Makes each of the app's transactions wait behind one that lasts `delayMs`, until a reload. */
export async function delayStorage(page: Page, delayMs: number): Promise<void> {
  await page.evaluate(
    ({ databaseName, objectStoreName, delayMs }) =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open(databaseName);
        function holdTransaction(): void {
          const transaction = request.result.transaction(objectStoreName, 'readwrite');
          const endMs = performance.now() + delayMs;
          function sendRequest(): void {
            if (performance.now() >= endMs) return;
            transaction.objectStore(objectStoreName).get('').onsuccess = sendRequest;
          }
          sendRequest();
          transaction.oncomplete = holdTransaction;
          resolve();
        }
        request.onsuccess = holdTransaction;
      }),
    { databaseName: DATABASE_NAME, objectStoreName: OBJECT_STORE_NAME, delayMs },
  );
}

/** Restores `entryCount` entries, one every three hours from 2020 on. Onboarding must be open. */
export async function restoreEntries(page: Page, t: Translate, entryCount: number): Promise<void> {
  const nowMs = Date.parse(DEFAULT_NOW);
  const entry = createEntry('2020-01-06 08:00', '09:00');
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const start = entry.start + index * 3 * HOUR_MS;
    return { ...entry, id: `entry-${index}`, start, end: start + HOUR_MS };
  });
  const records = {
    ...createRecordSet(() => []),
    ...createOnboardedRecords({ nowMs, locale: createTestLocale('en-GB') }),
    entries,
  };
  await page.getByRole('button', { name: t('onboarding.restore') }).click();
  await pickBackupFile(page, t, serializeBackup({ createdAt: nowMs, records }));
  await page.getByRole('button', { name: t('backup.restoreAction'), exact: true }).click();
}

export async function waitForAutomaticBackup(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const countFiles = () =>
      new Promise<number>((resolve) => {
        const request = indexedDB.open('afterbell-backups');
        request.onupgradeneeded = () => request.result.createObjectStore('files');
        request.onsuccess = () => {
          const count = request.result.transaction('files').objectStore('files').count();
          count.onsuccess = () => resolve(count.result);
        };
      });
    while ((await countFiles()) === 0) await new Promise((resolve) => setTimeout(resolve, 100));
  });
}

/** Counts the entries under the keys of the months, and so not those in the journal. */
export function countStoredEntries(page: Page): Promise<number> {
  return page.evaluate(
    ({ databaseName, objectStoreName }) =>
      new Promise<number>((resolve) => {
        const request = indexedDB.open(databaseName);
        request.onsuccess = () => {
          const objectStore = request.result
            .transaction(objectStoreName)
            .objectStore(objectStoreName);
          const months = objectStore.getAll(
            IDBKeyRange.bound('afterbell/entries/0', 'afterbell/entries/9'),
          );
          months.onsuccess = () =>
            resolve(months.result.flatMap((text) => JSON.parse(text).data).length);
        };
      }),
    { databaseName: DATABASE_NAME, objectStoreName: OBJECT_STORE_NAME },
  );
}
