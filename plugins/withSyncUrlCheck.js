const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

/**
 * Fails the build if `url` is set and invalid. Plain HTTP is accepted only for a development server
 * on the same machine.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ url?: string }>}
 */
module.exports = function withSyncUrlCheck(config, { url }) {
  if (!url || HTTPS_URL_PATTERN.test(url) || LOOPBACK_ORIGIN_PATTERN.test(url)) return config;
  throw new Error(`EXPO_PUBLIC_SYNC_URL must start with https://, received "${url}"`);
};
