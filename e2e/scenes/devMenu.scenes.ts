import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'open',
    async runSteps({ page }) {
      await openApp(page, { showsDevMenu: true });
      await page.getByRole('button', { name: 'Developer menu' }).click();
      await page.getByRole('dialog', { name: 'Developer menu' }).waitFor();
    },
  },
];
