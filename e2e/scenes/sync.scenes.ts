import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import type { TranslationKey } from '../../src/locales/locale';
import type { SyncState } from '../../src/sync/syncState';
import { CATEGORIES, createEntry, createSchedule } from '../../test/records';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';
import { openSyncScreen, setUpSync, submitSyncCode } from '../support/syncSteps';

type Steps = Scene['runSteps'];

const LINK = { cursor: null, firstSyncStep: null, unreadableRowCount: 0 };

const OWN_RECORDS = {
  categories: CATEGORIES,
  workSchedules: [createSchedule({ validFromDate: '2026-12-07', targetWeeklyMinutes: 1680 })],
  entries: [createEntry('2026-12-07 18:00', '19:30'), createEntry('2027-01-12 18:00', '19:00')],
};

function openScreen(options: OpenAppOptions = {}): Steps {
  return async ({ page, t }) => {
    await openApp(page, options);
    await openSyncScreen(page, t);
  };
}

const setUp: Steps = ({ page, t }) => setUpSync(page, t);

function pressButton(key: TranslationKey): Steps {
  return ({ page, t }) => page.getByRole('button', { name: t(key) }).click();
}

function waitForState(state: SyncState): Steps {
  return ({ page, t }) =>
    page.getByRole('heading', { name: t(`sync.states.${state}.title`) }).waitFor();
}

function showBanner(state: SyncState): Steps {
  return async ({ page, t }) => {
    await page.getByRole('tab', { name: t('common.tabs.today') }).click();
    await page
      .getByText(t(`sync.states.${state}.message`))
      .first()
      .scrollIntoViewIfNeeded();
  };
}

function submitCode(code: string): Steps {
  return ({ page, t }) => submitSyncCode(page, t, code);
}

function joinFromFirstScreen(path: string): Steps[] {
  return [
    ({ page }) => openApp(page, { data: 'fresh', path }),
    pressButton('sync.alreadyUsing'),
    submitCode(SAMPLE_SYNC_CODE),
  ];
}

function createScene(name: string, ...steps: Steps[]): Scene {
  return {
    name,
    async runSteps(context) {
      for (const runStep of steps) await runStep(context);
    },
  };
}

export const scenes: Scene[] = [
  createScene('unavailable', async ({ page, t }) => {
    await openApp(page, { path: '/?sync=none' });
    await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
    await page.getByText(t('sync.unavailable')).scrollIntoViewIfNeeded();
  }),
  createScene('privacy', async ({ page, t }) => {
    await openApp(page);
    await openSettingsRow(page, t, 'settings.general', 'settings.privacy.title');
    await page.getByText(t('sync.privacy.deletion.text')).scrollIntoViewIfNeeded();
  }),
  createScene(
    'link-offer',
    openScreen({ path: '/?billing=noStorefront' }),
    pressButton('common.locked.action'),
    ({ page, t }) =>
      page.getByRole('button', { name: t('subscription.link.action') }).scrollIntoViewIfNeeded(),
  ),
  createScene('not-set-up', openScreen()),
  createScene('locked', openScreen({ path: '/?billing=expired' })),
  createScene(
    'set-up',
    openScreen(),
    pressButton('sync.setUp.title'),
    pressButton('sync.code.show'),
  ),
  createScene('synced', openScreen(), setUp, waitForState('synced')),
  createScene('code-shown', openScreen(), setUp, pressButton('sync.code.show')),
  createScene('change-code', openScreen(), setUp, pressButton('sync.changeCode.title')),
  createScene('delete', openScreen(), setUp, pressButton('sync.deleteSyncedData.title')),
  createScene('off', openScreen(), setUp, ({ page }) => page.getByRole('switch').last().click()),
  createScene('offline', openScreen({ path: '/?sync=offline' }), setUp, waitForState('offline')),
  createScene('failing', openScreen({ path: '/?sync=failing' }), setUp, waitForState('failed')),
  createScene(
    'over-quota',
    openScreen({ path: '/?sync=overQuota' }),
    setUp,
    waitForState('overQuota'),
  ),
  createScene(
    'failing-banner',
    openScreen({ path: '/?sync=failing' }),
    setUp,
    showBanner('failed'),
  ),
  createScene(
    'offline-banner',
    openScreen({ path: '/?sync=offline' }),
    setUp,
    showBanner('offline'),
  ),
  createScene(
    'over-quota-banner',
    openScreen({ path: '/?sync=overQuota' }),
    setUp,
    showBanner('overQuota'),
  ),
  createScene(
    'cut-off-banner',
    openScreen({ deviceData: { syncUnlinkReason: 'codeChanged' } }),
    showBanner('codeChanged'),
  ),
  createScene(
    'deleted-banner',
    openScreen({ deviceData: { syncUnlinkReason: 'deleted' } }),
    showBanner('deleted'),
  ),
  createScene(
    'key-missing-banner',
    openScreen({ deviceData: { syncLink: LINK } }),
    showBanner('keyMissing'),
  ),
  createScene('code-changed', openScreen({ deviceData: { syncUnlinkReason: 'codeChanged' } })),
  createScene('deleted', openScreen({ deviceData: { syncUnlinkReason: 'deleted' } })),
  createScene(
    'key-missing',
    openScreen({ deviceData: { syncLink: LINK } }),
    waitForState('keyMissing'),
  ),
  createScene('join', openScreen(), pressButton('sync.enterCode')),
  createScene(
    'join-mistyped',
    openScreen(),
    pressButton('sync.enterCode'),
    submitCode('000G 40R4 0M30 E209 185G R38E 1YZ5'),
  ),
  createScene(
    'join-preview',
    openScreen({ data: 'fresh', records: OWN_RECORDS, path: '/?syncAccount=complete' }),
    pressButton('sync.enterCode'),
    submitCode(SAMPLE_SYNC_CODE),
    ({ page, t }) => page.getByRole('button', { name: t('sync.join.confirm') }).waitFor(),
  ),
  createScene('arriving', ...joinFromFirstScreen('/?syncAccount=stalled'), ({ page, t }) =>
    page.getByRole('progressbar', { name: t('sync.stillArriving') }).waitFor(),
  ),
  createScene(
    'first-sync',
    ...joinFromFirstScreen('/?syncAccount=stalled'),
    ({ page, t }) => openSyncScreen(page, t),
    waitForState('downloading'),
  ),
  createScene(
    'uploading',
    openScreen({ path: '/?syncAccount=stalledUpload' }),
    setUp,
    waitForState('uploading'),
  ),
  createScene(
    'changing-code',
    ...joinFromFirstScreen('/?syncAccount=stalledUpload'),
    ({ page, t }) => openSyncScreen(page, t),
    waitForState('synced'),
    pressButton('sync.changeCode.title'),
    pressButton('sync.code.confirmKept'),
    ({ page }) => page.getByRole('dialog').waitFor({ state: 'hidden' }),
    waitForState('changingCode'),
  ),
  createScene(
    'unreadable-row',
    ...joinFromFirstScreen('/?syncAccount=corrupt'),
    ({ page, t }) => openSyncScreen(page, t),
    waitForState('synced'),
  ),
  createScene(
    'unreadable-row-banner',
    ...joinFromFirstScreen('/?syncAccount=corrupt'),
    ({ page, t }) =>
      page.getByText(t('sync.unreadableRows', { count: 1 })).scrollIntoViewIfNeeded(),
  ),
  createScene(
    'needs-update',
    ...joinFromFirstScreen('/?syncAccount=newerFormat'),
    waitForState('needsUpdate'),
  ),
];
