import type { Page } from '@playwright/test';
import type { Translate } from '../../src/locales/locale';
import { createExtraCategories, LONGEST_CATEGORY_NAME } from '../../test/categories';
import { CATEGORIES } from '../../test/records';
import { openApp, type OpenAppOptions } from '../support/openApp';
import { openSettingsRow } from '../support/openSettingsRow';
import type { Scene } from '../support/scenes';

async function openCategories(page: Page, t: Translate, options?: OpenAppOptions): Promise<void> {
  await openApp(page, options);
  await openSettingsRow(page, t, 'settings.categories');
}

async function openSchoolEditor(page: Page, t: Translate): Promise<void> {
  const name = t('categories.editNamed', { name: t('onboarding.categories.school') });
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'list',
    runSteps: ({ page, t }) => {
      const categories = createExtraCategories(3).map((category, index) => ({
        ...category,
        archived: index > 0,
      }));
      return openCategories(page, t, { records: { categories } });
    },
  },
  {
    name: 'hundred',
    async runSteps({ page, t }) {
      await openCategories(page, t, { records: { categories: createExtraCategories(94) } });
      await page.getByRole('button', { name: t('categories.showMoveButtons') }).click();
    },
  },
  {
    name: 'all-archived',
    runSteps: ({ page, t }) => {
      const categories = CATEGORIES.map((item) => ({ ...item, archived: true, updatedAt: 2 }));
      return openCategories(page, t, { records: { categories } });
    },
  },
  {
    name: 'editor',
    async runSteps({ page, t }) {
      await openCategories(page, t);
      await openSchoolEditor(page, t);
    },
  },
  {
    name: 'name-too-long',
    async runSteps({ page, t }) {
      await openCategories(page, t);
      await page.getByRole('button', { name: t('categories.add') }).click();
      await page.getByRole('dialog').getByRole('textbox').fill(`${LONGEST_CATEGORY_NAME} b`);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'move-entries',
    async runSteps({ page, t }) {
      await openCategories(page, t, { data: 'sample' });
      await openSchoolEditor(page, t);
      await page.getByRole('button', { name: t('categories.editor.delete') }).click();
      await page.getByRole('radio', { name: t('onboarding.categories.outsideLessons') }).click();
    },
  },
];
