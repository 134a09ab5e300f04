import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'start',
    async runSteps({ page }) {
      await openApp(page, { data: 'fresh' });
    },
  },
  {
    name: 'teaching-load',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'fresh' });
      await page.getByRole('radio', { name: t('workTerms.models.teachingLoad') }).click();
      await page.getByLabel(t('workTerms.lessons')).fill('20');
    },
  },
  {
    name: 'annual-hours',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'fresh' });
      await page.getByRole('radio', { name: t('workTerms.models.teachingLoad') }).click();
      await page.getByRole('switch', { name: t('workTerms.hasAnnualHours') }).click();
      await page.getByLabel(t('workTerms.fullTimeHours'), { exact: true }).fill('41');
      await page.getByRole('button', { name: t('onboarding.start') }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'invalid-hours',
    async runSteps({ page, t }) {
      await openApp(page, { data: 'fresh' });
      await page.getByLabel(t('workTerms.weeklyHours'), { exact: true }).fill('200');
      await page.keyboard.press('Tab');
      await page.getByText(t('workTerms.errors.invalidHours')).waitFor();
    },
  },
];
