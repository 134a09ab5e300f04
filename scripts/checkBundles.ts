// Fails if an exported phone bundle contains development, desktop or test code.
import { listBundleSources, PHONE_PLATFORMS } from './bundleSources';

const FORBIDDEN_SOURCE = /^\/(dev|desktop|test|e2e)\//;

for (const platform of PHONE_PLATFORMS) {
  const sources = listBundleSources(platform);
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
