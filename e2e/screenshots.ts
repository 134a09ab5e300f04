import type { Page } from '@playwright/test';
import path from 'node:path';
import { COLOR_SCHEMES, setColorScheme, waitForLayout } from './support/appearance';
import { loadScenes, openScene } from './support/scenes';
import { test } from './support/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const MAX_VIEWPORT_HEIGHT = 6000;

/** The app scrolls inside its own views, so Playwright's `fullPage` option would find no overflow. */
function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
        !element.closest('[aria-hidden="true"], [inert]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

async function captureColorSchemes(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png`, animations: 'disabled' });
  }
}

for (const scene of loadScenes()) {
  test(scene.name, async ({ page, t }, { project }) => {
    const pathPrefix = path.join(OUTPUT_DIRECTORY, project.name, scene.name);
    await openScene(scene, { page, t });
    await captureColorSchemes(page, pathPrefix);

    const viewport = page.viewportSize();
    const overflowHeight = await measureScrollOverflow(page);
    if (viewport && overflowHeight > 0) {
      const height = Math.min(viewport.height + overflowHeight, MAX_VIEWPORT_HEIGHT);
      await page.setViewportSize({ width: viewport.width, height });
      await waitForLayout(page);
      await captureColorSchemes(page, `${pathPrefix}-full`);
    }
  });
}
