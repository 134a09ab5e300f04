import type { Page } from '@playwright/test';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Waits for the fonts, and for the frames in which React commits and measures a change. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function setColorScheme(
  page: Page,
  colorScheme: (typeof COLOR_SCHEMES)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
}
