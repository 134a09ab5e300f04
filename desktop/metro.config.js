const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { version } = require('../package.json');

module.exports = {
  ...getDefaultConfig(__dirname),
  // The app's config is inlined into a cached module, which would keep the previous version.
  cacheVersion: version,
  // src/ and node_modules/ lie outside this project root.
  watchFolders: [path.join(__dirname, '..')],
};
