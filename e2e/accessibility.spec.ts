import AxeBuilder from '@axe-core/playwright';
import { COLOR_SCHEMES, setColorScheme } from './support/appearance';
import { loadScenes, openScene } from './support/scenes';
import { expect, test } from './support/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const scene of loadScenes()) {
  test(`${scene.name} has no accessibility violation`, async ({ page, t }) => {
    await openScene(scene, { page, t });

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).analyze();

      const messages = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
      );
      expect(messages, `violations in ${colorScheme} mode`).toEqual([]);
    }
  });
}
