const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidResources = require('./withAndroidResources');

/**
 * Limits Android's automatic backup to AsyncStorage's database, and to end-to-end encrypted
 * backups. That leaves out the sync key, which expo-secure-store keeps in shared preferences.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithResources = withAndroidResources(config, { directoryName: 'backup' });
  return withAndroidManifest(configWithResources, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
