const { withAppDelegate, withMainActivity } = require('expo/config-plugins');
const insertCode = require('./insertCode');

const APP_DELEGATE_MEMBERS = `
  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    if let url = URL(string: shortcutItem.type) {
      _ = self.application(application, open: url, options: [:])
    }
    completionHandler(true)
  }
`;

const MAIN_ACTIVITY_MEMBERS = `
  private fun toLinkIntent(source: Intent): Intent {
    val action = ExpoQuickActionsModule.convertShortcutIntent(source) ?: return source
    return Intent(Intent.ACTION_VIEW, Uri.parse(action.id))
  }

  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(toLinkIntent(intent))
  }
`;

const MAIN_ACTIVITY_IMPORTS = `import android.content.Intent
import android.net.Uri
import expo.modules.quickactions.ExpoQuickActionsModule`;

const ON_CREATE_STATEMENTS = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    intent = if (isFromRecents || savedInstanceState != null) Intent(Intent.ACTION_MAIN) else toLinkIntent(intent)`;

/**
 * Opens an app-icon action's id as a link. expo-quick-actions reports a launch by action through a
 * constant, which stays unset under iOS's scene life cycle, and in an Android runtime that the
 * widget has started.
 *
 * Android also delivers the launch intent again when it restores the activity, which would start a
 * second timer. That intent is replaced.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLinkLaunches(config) {
  const configWithAppDelegate = withAppDelegate(config, (modConfig) => {
    insertCode(modConfig.modResults, 'members', /class AppDelegate\b.*\{/, APP_DELEGATE_MEMBERS);
    return modConfig;
  });
  return withMainActivity(configWithAppDelegate, (modConfig) => {
    const file = modConfig.modResults;
    insertCode(file, 'imports', /^import android\.os\.Bundle/, MAIN_ACTIVITY_IMPORTS);
    insertCode(file, 'members', /class MainActivity\b.*\{/, MAIN_ACTIVITY_MEMBERS);
    insertCode(file, 'launch', /override fun onCreate\(savedInstanceState/, ON_CREATE_STATEMENTS);
    return modConfig;
  });
};
