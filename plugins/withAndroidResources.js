const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

/**
 * Copies a directory of `android-res/` into the app's resources.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ directoryName: string }>}
 */
module.exports = function withAndroidResources(config, { directoryName }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const inputDirectory = path.join(__dirname, 'android-res', directoryName);
      const outputDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(inputDirectory, outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
};
