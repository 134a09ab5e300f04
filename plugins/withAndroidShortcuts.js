const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const SHORTCUTS_METADATA = {
  $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
};

/**
 * Copies `android-res/`, which holds the shortcut icons and the assistant's capabilities, and
 * declares the capabilities on the main activity.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidShortcuts(config) {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const outputDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(__dirname, 'android-res'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResources, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherMetadata = (activity['meta-data'] ?? []).filter(
      (item) => item.$['android:name'] !== SHORTCUTS_METADATA.$['android:name'],
    );
    activity['meta-data'] = [...otherMetadata, SHORTCUTS_METADATA];
    return modConfig;
  });
};
