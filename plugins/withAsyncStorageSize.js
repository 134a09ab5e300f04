const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the size limit of AsyncStorage's Android database, which is 6 MB by default.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return gradleConfig;
  });
};
