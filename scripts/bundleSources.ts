import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PHONE_PLATFORMS = ['ios', 'android'];

const BUNDLE_DIRECTORY = path.join(__dirname, '..', 'dist', 'phone', '_expo', 'static', 'js');

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the paths in the platform's source maps. Each starts with `/` at the repository root. */
export function listBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName): IndexSourceMap =>
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .flatMap(({ sections }) => sections.flatMap(({ map }) => map.sources));
}
