import type { TranslationKey } from '../../src/locales/locale';
import { DEFAULT_DEVICE_DATA } from '../../src/store/deviceData';
import { openApp, type OpenAppOptions } from '../support/openApp';
import type { Scene } from '../support/scenes';

const SYNC_ON = { preferences: { ...DEFAULT_DEVICE_DATA.preferences, syncEnabled: true } };

function createSettingsScene(
  name: string,
  textKey: TranslationKey,
  options: OpenAppOptions,
): Scene {
  return {
    name,
    async runSteps({ page, t }) {
      await openApp(page, options);
      await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
      await page.getByText(t(textKey)).scrollIntoViewIfNeeded();
    },
  };
}

export const scenes: Scene[] = [
  createSettingsScene('unavailable', 'sync.unavailable', { path: '/?sync=none' }),
  createSettingsScene('locked', 'sync.locked', { path: '/?billing=expired' }),
  createSettingsScene('no-account', 'sync.statuses.noAccount', { path: '/?sync=noAccount' }),
  createSettingsScene('synced', 'sync.statuses.synced', { deviceData: SYNC_ON }),
  createSettingsScene('offline', 'sync.statuses.waiting', {
    deviceData: SYNC_ON,
    path: '/?sync=offline',
  }),
  {
    name: 'failed-banner',
    async runSteps({ page, t }) {
      await openApp(page, { deviceData: SYNC_ON, path: '/?sync=failing' });
      await page.getByText(t('sync.errors.failed')).scrollIntoViewIfNeeded();
    },
  },
];
