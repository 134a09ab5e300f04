const { withAppDelegate } = require('expo/config-plugins');
const insertCode = require('./insertCode');

/**
 * Starts `app-intents/TimerBridge.swift` at launch. A widget press or a watch message launches the
 * app without a scene, so no Expo module is created.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withTimerBridge(config) {
  return withAppDelegate(config, (modConfig) => {
    const statement = '    TimerBridge.start()';
    insertCode(modConfig.modResults, 'timer-bridge', /reactNativeFactory = factory/, statement);
    return modConfig;
  });
};
