import { openApp } from '../support/openApp';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'damaged',
    async steps({ page, t }) {
      await openApp(page, { rawValues: { 'afterbell/entries/2027-01': '{' } });
      await page.getByText(t('recovery.title')).waitFor();
    },
  },
];
