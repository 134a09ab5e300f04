import { SAMPLE_SYNC_CODE } from '../../dev/sampleSyncCode';
import type { TranslationKey } from '../../src/locales/locale';
import type { SyncState } from '../../src/sync/syncState';
import { openApp, type OpenAppOptions } from '../support/openApp';
import type { Scene } from '../support/scenes';
import { openSyncScreen, setUpSync, submitSyncCode } from '../support/syncSteps';

type Steps = Scene['runSteps'];

const LINK = { cursor: null, firstSyncStep: null, unreadableRowCount: 0 };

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
    async ({ page, t }) => {
      await page.getByRole('tab', { name: t('common.tabs.today') }).click();
      await page.getByRole('alert').scrollIntoViewIfNeeded();
    },
  ),
  createScene('cut-off', openScreen({ deviceData: { syncCutOffReason: 'codeChanged' } })),
  createScene('deleted', openScreen({ deviceData: { syncCutOffReason: 'deleted' } })),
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
    openScreen({ path: '/?syncAccount=complete' }),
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
    'needs-update',
    ...joinFromFirstScreen('/?syncAccount=newerFormat'),
    waitForState('needsUpdate'),
  ),
];
