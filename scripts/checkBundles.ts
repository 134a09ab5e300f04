// Fails if an exported phone bundle contains development, desktop or test code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '..', 'dist', 'phone', '_expo', 'static', 'js');
const FORBIDDEN_SOURCE = /^\/(dev|desktop|test|e2e)\//;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the paths in the platform's source maps. Each starts with `/` at the repository root. */
function listSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName): IndexSourceMap =>
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .flatMap(({ sections }) => sections.flatMap(({ map }) => map.sources));
}

for (const platform of ['ios', 'android']) {
  const sources = listSources(platform);
  // If the path format changed, FORBIDDEN_SOURCE would match nothing and the check would pass.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, desktop/, test/ or e2e/`);
}
