import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Translate } from '../../src/locales/locale';

/** One state of one screen. `steps` opens the app and ends when that state is visible. */
export interface Scene {
  name: string;
  steps(context: { page: Page; t: Translate }): Promise<void>;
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
