import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Translate } from '../../src/locales/locale';

interface SceneContext {
  page: Page;
  t: Translate;
}

/** One state of one screen. `runSteps` opens the app and ends when that state is visible. */
export interface Scene {
  name: string;
  runSteps(context: SceneContext): Promise<void>;
}

const SCENE_DIRECTORY = path.join(__dirname, '..', 'scenes');
const SCENE_SUFFIX = '.scenes.ts';

/** Returns the `scenes` that each `scenes/<feature>.scenes.ts` exports, named `<feature>-<name>`. */
export function loadScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith(SCENE_SUFFIX))
    .flatMap((fileName) => {
      const feature = path.basename(fileName, SCENE_SUFFIX);
      const scenes: Scene[] = loadModule(path.join(SCENE_DIRECTORY, fileName)).scenes;
      return scenes.map((scene) => ({ ...scene, name: `${feature}-${scene.name}` }));
    });
}

export async function openScene(scene: Scene, { page, t }: SceneContext): Promise<void> {
  await scene.runSteps({ page, t });
  // Ends the hover state of the last control that the steps pressed.
  await page.mouse.move(0, 0);
  // A focused date or time input shows digits instead of the formatted value.
  await page
    .locator('input[data-uncommitted]:focus')
    .evaluateAll((inputs) => inputs.forEach((input) => input.blur()));
}
