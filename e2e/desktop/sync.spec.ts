import { expect, type Page, test } from '@playwright/test';
import { execSync } from 'node:child_process';
import { DEV_URL, SYNC_PORT } from '../../playwright.config';
import { createDatabase, type TestDatabase } from '../../server/test/database';
import { type ServerProcess, startServer } from '../../server/test/serverProcess';
import { addClickInterval } from '../support/clickInterval';
import { openApp } from '../support/openApp';
import { openExport } from '../support/openExport';
import { openSyncScreen, setUpSync, submitSyncCode } from '../support/syncSteps';
import { createTestLocale } from '../support/test';
import { getButton, getField } from './support';

// The laptop is the released desktop build, which has no storefront. The phone is the dev build in
// a browser profile of its own, with the fake storefront and the real sync server. The shared
// fixture is not used, because the print frame's sandbox logs an error under Playwright.

const { t } = createTestLocale('en-GB');
const NOTE = 'Essays of class 9b';

let database: TestDatabase;
let server: ServerProcess;

test.skip(!process.env.DATABASE_URL, 'DATABASE_URL is not set');

test.beforeAll(async () => {
  execSync('npm run build --prefix server');
  database = await createDatabase();
  server = await startServer(database.url, { PORT: SYNC_PORT });
});

test.afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

async function subscribeAndSetUpSync(phone: Page): Promise<string> {
  await openSyncScreen(phone, t);
  await getButton(phone, 'See Afterbell Plus').click();
  await getButton(phone, 'Subscribe').click();
  await getButton(phone, 'Close').click();
  await setUpSync(phone, t);
  await expect(phone.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await getButton(phone, 'Show code').click();
  return phone.getByText(/^([0-9A-Z]{4}\s){6}[0-9A-Z]{4}$/).innerText();
}

async function recordOffline(phone: Page): Promise<void> {
  await phone.context().setOffline(true);
  await phone.getByRole('tab', { name: 'Today' }).click();
  await getButton(phone, 'Add time').click();
  await getField(phone, 'Start').fill('14:00');
  await getField(phone, 'End').fill('15:30');
  await getField(phone, 'Note').fill(NOTE);
  await getButton(phone, 'Save').click();
  await getButton(phone, 'Start Marking').click();
  const banner = phone.getByText(/^Sync has no connection/).filter({ visible: true });
  await expect(banner).toBeVisible();
  await phone.context().setOffline(false);
  await expect(banner).toBeHidden({ timeout: 35_000 });
}

test('links two browser profiles through the server', async ({ page: laptop, browser }) => {
  test.setTimeout(180_000);
  const viewport = { width: 390, height: 844 };
  const phone = await (await browser.newContext({ baseURL: DEV_URL, viewport })).newPage();
  for (const page of [phone, laptop]) await page.addInitScript(addClickInterval);
  await openApp(phone, { path: `/?billing=expired&syncUrl=${server.url}` });
  const code = await test.step('the phone subscribes', () => subscribeAndSetUpSync(phone));
  await test.step('the phone records offline', () => recordOffline(phone));

  await test.step('the laptop joins from its first screen', async () => {
    await openApp(laptop, { data: 'fresh', now: '2027-01-14T17:12+01:00' });
    await getButton(laptop, 'I already use Afterbell').click();
    await submitSyncCode(laptop, t, code.toLowerCase());
    await expect(laptop.getByText(NOTE)).toBeVisible();
  });

  await test.step('the laptop stops the phone’s timer', async () => {
    await getButton(laptop, 'Stop').click();
    await expect(getButton(phone, 'Start Marking')).toBeVisible();
  });

  await test.step('a waiting pull brings the phone’s next timer', async () => {
    await phone.clock.setSystemTime('2027-01-14T17:13+01:00');
    await getButton(phone, 'Start Tests').click();
    await expect(getButton(laptop, 'Stop Tests')).toBeVisible();
  });

  await test.step('the laptop still syncs after a restart', async () => {
    await laptop.reload();
    await phone.clock.setSystemTime('2027-01-14T17:15+01:00');
    await getButton(phone, 'Stop').click();
    await expect(getButton(laptop, 'Start Tests')).toBeVisible();
  });

  await test.step('the laptop exports a PDF', async () => {
    await openExport(laptop, t, { format: 'pdf', mode: 'week' });
    await getButton(laptop, 'Export PDF').click();
    await expect(laptop.locator('iframe').contentFrame().locator('body')).toContainText('Marking');
  });

  const rows = await database.query(`SELECT encode(ciphertext, 'escape') AS text FROM records`);
  expect(rows.length).toBeGreaterThan(3);
  expect(JSON.stringify(rows)).not.toMatch(/Essays|Marking|entries/);
  await phone.context().close();
});
