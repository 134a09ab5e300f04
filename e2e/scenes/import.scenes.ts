import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { chooseCsvFile, createTogglCsv, openImportSheet } from '../support/importSteps';
import type { Scene } from '../support/scenes';

async function openPreview(page: Page, t: Translate): Promise<void> {
  await openImportSheet(page, t);
  await chooseCsvFile(page, t, createTogglCsv());
  await page.getByText(t('imports.formats.toggl')).waitFor();
}

function createFileScene(
  name: string,
  content: string | Buffer,
  getText: (t: Translate) => string,
): Scene {
  return {
    name,
    async runSteps({ page, t }) {
      await openImportSheet(page, t);
      await chooseCsvFile(page, t, content);
      await page.getByText(getText(t)).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'choose-file', runSteps: ({ page, t }) => openImportSheet(page, t) },
  { name: 'preview', runSteps: ({ page, t }) => openPreview(page, t) },
  {
    name: 'category-choice',
    async runSteps({ page, t }) {
      await openPreview(page, t);
      await page.getByRole('button', { name: /^Lessons/ }).click();
      await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'skipped-rows',
    async runSteps({ page, t }) {
      await openPreview(page, t);
      await page.getByText(t('imports.skipped.count', { count: 2 })).click();
      await page.getByText(t('imports.skipped.hint')).waitFor();
    },
  },
  {
    name: 'earlier-imports',
    async runSteps({ page, t }) {
      await openPreview(page, t);
      await page.getByRole('button', { name: t('imports.action', { count: 60 }) }).click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await page.getByRole('button', { name: t('imports.title') }).click();
      await page.getByText(t('imports.history.title')).scrollIntoViewIfNeeded();
    },
  },
  createFileScene(
    'durations',
    'Datum;Beginn;Ende;Pause\n12.01.27;8:00;16:00;30\n13.01.27;8:00;15:00;45',
    (t) => t('imports.breaks.title'),
  ),
  createFileScene('notes', 'Date,Start,End,Note\n2027-01-12,8:00,13:00,Open day', (t) =>
    t('imports.notes.hint', { count: 1 }),
  ),
  createFileScene(
    'too-many-categories',
    [
      'Date,Hours,Task',
      ...Array.from({ length: 201 }, (_, index) => `2026-11-17,0:05,Essay ${index + 1}`),
    ].join('\n'),
    (t) => t('imports.chooseCategoryColumn'),
  ),
  createFileScene(
    'columns',
    'Jour;Début;Fin;Travail\n17/11/2026;8:00;9:30;Cours\n18/11/2026;14:00;15:00;Copies',
    (t) => t('imports.columns.required'),
  ),
  createFileScene('date-order', 'Date,Hours\n05/10/2026,2', (t) => t('imports.dateOrder.message')),
  createFileScene('not-utf8', Buffer.from('Datum;Tätigkeit', 'latin1'), (t) =>
    t('imports.errors.notUtf8'),
  ),
];
