const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const phoneConfig = require('../metro.config');

// Expo's dev server calls this on each reload and Fast Refresh. Node has it from version 22.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);
// Metro resolves and watches only the project root by default, and src/ is outside it.
config.watchFolders = [path.join(__dirname, '..')];
// Modules are evaluated in the same order as in a release.
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
