const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

module.exports = {
  ...getDefaultConfig(__dirname),
  // src/ and node_modules/ lie outside this project root.
  watchFolders: [path.join(__dirname, '..')],
};
