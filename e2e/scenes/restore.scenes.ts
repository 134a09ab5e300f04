import type { Page } from '@playwright/test';
import { toSettingRecords } from '../../src/domain/records/settings';
import type { Translate } from '../../src/locales/locale';
import { createBackupText, readFixture } from '../../test/backups';
import {
  CATEGORIES,
  CATEGORY_IDS,
  createAbsence,
  createEntry,
  createSchedule,
} from '../../test/records';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';
import { pickBackupFile } from '../support/settingsSteps';

async function openFromOnboarding(page: Page, t: Translate): Promise<void> {
  await openApp(page, { data: 'fresh' });
  await page.getByRole('button', { name: t('onboarding.restore') }).click();
  await page.getByRole('button', { name: t('backup.chooseFile') }).waitFor();
}

/** Suspends the next task after its first slice: time advances quickly, and no slice is scheduled. */
function suspendTaskSlices(page: Page) {
  return page.evaluateHandle(() => {
    const original = { now: performance.now, setTimeout: window.setTimeout };
    let nowMs = performance.now();
    performance.now = () => (nowMs += 100);
    window.setTimeout = (handler, delayMs) =>
      delayMs === 0 ? 0 : original.setTimeout(handler, delayMs);
    return function restoreTimers() {
      performance.now = original.now;
      window.setTimeout = original.setTimeout;
    };
  });
}

export const scenes: Scene[] = [
  { name: 'choose-file', runSteps: ({ page, t }) => openFromOnboarding(page, t) },
  {
    name: 'truncated-file',
    async runSteps({ page, t }) {
      await openFromOnboarding(page, t);
      await pickBackupFile(page, t, createBackupText().slice(0, 400));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'comparing',
    async runSteps({ page, t }) {
      await openFromOnboarding(page, t);
      const restoreTimers = await suspendTaskSlices(page);
      await pickBackupFile(page, t, createBackupText());
      await page.getByRole('progressbar', { name: t('merge.comparing') }).waitFor();
      await restoreTimers.evaluate((restore) => restore());
    },
  },
  {
    name: 'preview',
    async runSteps({ page, t }) {
      await openFromOnboarding(page, t);
      await pickBackupFile(page, t, readFixture('backup-v1.json'));
      await page.getByText(t('backup.contents')).waitFor();
    },
  },
  {
    name: 'preview-working-time-question',
    async runSteps({ page, t }) {
      await openApp(page, { records: { entries: [createEntry('2027-01-04 08:00', '13:00')] } });
      await openSettingsRow(page, t, 'settings.backupAndImport');
      await page.getByRole('button', { name: t('backup.restore') }).click();
      const [school, , , tests] = CATEGORIES;
      const text = createBackupText({
        categories: [
          { ...school, name: 'Lessons', updatedAt: 5 },
          { ...school, id: 'choir', name: 'Choir' },
          { ...tests, name: '', deleted: true, replacedById: CATEGORY_IDS.marking, updatedAt: 5 },
        ],
        workSchedules: [createSchedule({ targetWeeklyMinutes: 1200 })],
        absences: [createAbsence('leave', '2026-11-02')],
        settings: toSettingRecords({ schoolYearStart: '09-01', schoolName: 'Hill School' }),
        entries: [
          createEntry('2026-09-01 08:00', '13:00'),
          createEntry('2026-12-18 08:00', '13:00'),
        ],
      });
      await pickBackupFile(page, t, text);
      await page.getByRole('radiogroup').last().waitFor();
    },
  },
  {
    name: 'preview-with-prompts',
    async runSteps({ page, t }) {
      const entry = createEntry('2027-01-11 08:00', '13:00');
      await openApp(page, { records: { entries: [{ ...entry, deleted: true, updatedAt: 2 }] } });
      await openSettingsRow(page, t, 'settings.backupAndImport');
      await page.getByRole('button', { name: t('backup.restore') }).click();
      const entries = [entry, createEntry('2027-01-13 17:00', null)];
      await pickBackupFile(page, t, createBackupText({ entries }));
      await page.getByText(t('backup.timer.title')).waitFor();
    },
  },
];
