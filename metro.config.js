const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A phone evaluates a module on the first use of one of its exports, not at launch. A module that
// is imported for a side effect therefore needs a bare `import 'name'`. A browser evaluates all at
// launch, because the floating window copies the style rules once.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform !== 'web' },
});

// Metro would take the CommonJS build of `zod/mini`, which evaluates all of zod's locales.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'zod/mini' ? { ...context, mainFields: ['module'] } : context,
    moduleName,
    platform,
  );

module.exports = config;
