const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * Play Billing uploads diagnostics through Google's `datatransport` library, which finds its upload
 * backends in this service's metadata. Without the service it discards each event.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutBillingDiagnostics(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    const removal = { $: { 'android:name': SERVICE_NAME, 'tools:node': 'remove' } };
    application.service = [...otherServices, removal];
    return modConfig;
  });
};
