import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PHONE_PLATFORMS = ['ios', 'android'];

const PHONE_EXPORT_DIRECTORY = path.join(__dirname, '..', 'dist', 'phone');

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the paths in the platform's source maps. `/` denotes the exported project's root. */
export function listBundleSources(
  platform: string,
  exportDirectory = PHONE_EXPORT_DIRECTORY,
): string[] {
  const directory = path.join(exportDirectory, '_expo', 'static', 'js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName): IndexSourceMap =>
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .flatMap(({ sections }) => sections.flatMap(({ map }) => map.sources));
}
