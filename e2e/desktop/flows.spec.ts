import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { toMoment } from '../../src/domain/time/localTime';
import type { Files } from '../../src/services/files';
import { shareBackup } from '../../src/store/actions/backupActions';
import { BERLIN, createEntry } from '../../test/records';
import { createSeededStore } from '../../test/stores';
import { DEFAULT_NOW, openApp } from '../support/openApp';
import { expect, failWrites, getButton, getField, test } from './support';

/** Completes onboarding and records Marking from 17:00 to 17:45. */
async function recordFirstEntry(page: Page): Promise<void> {
  await openApp(page, { data: 'fresh' });
  await getButton(page, 'Start tracking').click();
  await page.clock.setFixedTime('2027-01-14T17:00+01:00');
  await getButton(page, 'Start Marking').click();
  await page.clock.setFixedTime('2027-01-14T17:45+01:00');
  await getButton(page, 'Stop').click();
}

async function editMarkingEntry(page: Page, start: string, note: string): Promise<void> {
  await page.getByRole('button', { name: /^Marking, / }).click();
  await getField(page, 'Start').fill(start);
  await getField(page, 'Note').fill(note);
  await getButton(page, 'Save').click();
}

/** Returns the list that receives the title of each notification that the page creates. */
async function recordNotificationTitles(page: Page): Promise<string[]> {
  const titles: string[] = [];
  await page.exposeFunction('recordNotification', (title: string) => titles.push(title));
  // Playwright cannot observe the system's notifications.
  await page.addInitScript(`window.Notification = class extends EventTarget {
    static permission = 'granted';
    constructor(title) { super(); recordNotification(title); }
  }`);
  return titles;
}

test('records a timer after onboarding', async ({ page }) => {
  await recordFirstEntry(page);

  await expect(page.getByRole('button', { name: /^Marking, 17:00–17:45/ })).toBeVisible();
});

test('counts an edited entry in Reports', async ({ page }) => {
  await recordFirstEntry(page);
  await editMarkingEntry(page, '16:15', 'Essays');

  await page.getByRole('tab', { name: 'Reports' }).click();

  await expect(page.getByText(/^1:30 worked of/)).toBeVisible();
});

test('downloads an edited entry as CSV', async ({ page }) => {
  await recordFirstEntry(page);
  await editMarkingEntry(page, '16:15', 'Essays');
  await page.getByRole('tab', { name: 'Reports' }).click();

  await getButton(page, 'Export').click();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  const csv = await readFile(await (await downloadEvent).path(), 'utf8');

  expect(csv.trim().split('\r\n')).toEqual([
    'date,start,end,minutes,category,place,note',
    '2027-01-14,16:15,17:45,90,Marking,home,Essays',
  ]);
});

test('restores a backup that the phone code created', async ({ page }) => {
  const entries = [createEntry('2027-01-14 08:00', '13:30', { note: 'From the phone' })];
  const { store } = await createSeededStore({ entries });
  let backupText = '';
  const files = { shareTextFile: async ({ text }) => void (backupText = text) } as Files;
  await shareBackup(store, files, toMoment(Date.parse(DEFAULT_NOW), BERLIN));
  await openApp(page, { data: 'fresh' });

  await getButton(page, 'Restore from a backup').click();
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Choose backup file').click();
  const file = {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(backupText),
  };
  await (await chooserEvent).setFiles(file);
  await getButton(page, 'Restore').click();
  await page.getByText('Backup restored').waitFor();
  await page.reload();

  await expect(page.getByText('From the phone')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Today, 5 hours 30 minutes/ })).toBeVisible();
});

test('shows the running timer in the window title', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Start Marking').click();
  await page.clock.fastForward('47:12');

  await expect(page).toHaveTitle('0:47 Marking – Afterbell');
});

test("omits the app's name from the title of an installed window", async ({ page }) => {
  // Chromium cannot emulate a display mode.
  await page.addInitScript(`const matchQuery = matchMedia;
    matchMedia = (query) => matchQuery(query === '(display-mode: standalone)' ? 'all' : query);`);
  await openApp(page);

  await getButton(page, 'Start Marking').click();

  await expect(page).toHaveTitle('0:00 Marking');
});

test('keeps the reminder on when the permission prompt closes undecided', async ({ page }) => {
  await page.addInitScript(`window.Notification = class {
    static permission = 'default';
    static async requestPermission() { window.wasPrompted = true; return 'default'; }
  }`);
  await openApp(page);

  await getButton(page, 'Start Marking').click();
  await page.waitForFunction('window.wasPrompted');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Reminders').click();
  await expect(page.getByRole('switch', { name: /timer/i })).toBeChecked();
});

test('resets the window title when the timer stops', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Start Marking').click();
  await expect(page).toHaveTitle(/Marking/);

  await getButton(page, 'Stop').click();

  await expect(page).toHaveTitle('Afterbell');
});

test('shows no notification before a timer reaches 12 hours', async ({ page }) => {
  const titles = await recordNotificationTitles(page);
  await openApp(page, { now: '2027-01-14T07:00:00+01:00' });
  await getButton(page, 'Start Marking').click();

  await page.clock.fastForward('11:58:00');
  await page.getByText(/^11:58:/).waitFor();

  expect(titles).toHaveLength(0);
});

test('shows a notification when a timer passes 12 hours', async ({ page }) => {
  const titles = await recordNotificationTitles(page);
  await openApp(page);
  await getButton(page, 'Start Marking').click();

  await page.clock.fastForward('12:01:00');

  await expect.poll(() => titles).toHaveLength(1);
});

test('warns before it unloads with a failed write', async ({ page }) => {
  await openApp(page);
  await failWrites(page);
  await getButton(page, 'Start Marking').click();
  await page.getByRole('alert').waitFor();

  const dialogEvent = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });

  const dialog = await dialogEvent;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});

test('offers linking in a browser without a storefront', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Reports' }).click();

  await getButton(page, 'See Afterbell Plus').click();

  await expect(getButton(page, 'Link to my phone')).toBeVisible();
});
