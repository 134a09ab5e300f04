const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidResources = require('./withAndroidResources');

const SHORTCUTS_METADATA = {
  $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
};

/**
 * Adds the shortcut icons and the assistant's capabilities, and declares the capabilities on the
 * main activity.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidShortcuts(config) {
  const configWithResources = withAndroidResources(config, { directoryName: 'shortcuts' });
  return withAndroidManifest(configWithResources, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherMetadata = (activity['meta-data'] ?? []).filter(
      (item) => item.$['android:name'] !== SHORTCUTS_METADATA.$['android:name'],
    );
    activity['meta-data'] = [...otherMetadata, SHORTCUTS_METADATA];
    return modConfig;
  });
};
