const { withAppDelegate } = require('expo/config-plugins');
const insertCode = require('./insertCode');

/**
 * Registers `app-intents/TimerNotices.swift` at launch. A widget press launches the app without a
 * scene, so no Expo module is created.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWidgetPresses(config) {
  return withAppDelegate(config, (modConfig) => {
    const statement = '    TimerNotices.observeWidgetPresses()';
    insertCode(modConfig.modResults, 'widget-presses', /reactNativeFactory = factory/, statement);
    return modConfig;
  });
};
