// Generates both native projects in a temporary copy, and checks their release settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import config from '../app.config';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'app-intents',
  'assets',
  'modules',
  'plugins',
  'src/services/phone',
  'targets',
];
/** docs/surfaces.md documents the purpose of each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];
const XCODE_PROJECT_PATH = 'ios/Afterbell.xcodeproj/project.pbxproj';
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const BUILD_NUMBER = '42';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'afterbell-prebuild-'));

function runTool(modulePath: string, toolArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...toolArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EAS_BUILD_IOS_BUILD_NUMBER: BUILD_NUMBER,
    },
  });
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1] ?? match[0]))].sort();
}

function assertIncludes(relativePath: string, expectedTexts: string[]): void {
  const text = readProjectFile(relativePath);
  for (const expected of expectedTexts) {
    assert.ok(text.includes(expected), `${relativePath} does not contain ${expected}`);
  }
}

function checkIosProject(): void {
  assert.deepEqual(
    listMatches(readProjectFile(XCODE_PROJECT_PATH), /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g),
    ['app.afterbell', 'app.afterbell.watch', 'app.afterbell.widgets'],
  );
  assertIncludes(XCODE_PROJECT_PATH, [
    'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
    'AfterbellWatch.app in Embed Watch Content',
    'path = ../app-intents',
    '_shared/TimerSnapshot.swift',
  ]);
  assert.match(readProjectFile(XCODE_PROJECT_PATH), /knownRegions = \([^)]*\bde,/);

  for (const target of ['Afterbell', 'ExpoWidgetsTarget']) {
    const entitlements = readProjectFile(`ios/${target}/${target}.entitlements`);
    assert.deepEqual(listMatches(entitlements, /<(?:key|string)>(.+?)</g), [
      'com.apple.security.application-groups',
      'group.app.afterbell',
    ]);
  }
  const infoPlist = readProjectFile('ios/Afterbell/Info.plist');
  assert.deepEqual(listMatches(infoPlist, /\w+UsageDescription|UIBackgroundModes/g), []);
  assert.match(infoPlist, /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/);
  assertIncludes('ios/Afterbell/Info.plist', ['<string>afterbell</string>']);
  assertIncludes('ios/Afterbell/PrivacyInfo.xcprivacy', ['1C8F.1']);
  assertIncludes('ios/Afterbell/AppDelegate.swift', ['performActionFor', 'TimerBridge.start()']);
  assertIncludes('ios/ExpoWidgetsTarget/index.swift', ['TimerWidget()', 'WidgetLiveActivity()']);
}

/** App Store Connect rejects an embedded target whose version differs from the app's. */
function checkIosVersions(): void {
  for (const target of ['Afterbell', 'ExpoWidgetsTarget']) {
    const infoPlist = readProjectFile(`ios/${target}/Info.plist`);
    assert.deepEqual(listMatches(infoPlist, /CFBundleVersion<\/key>\s*<string>(.+?)</g), [
      BUILD_NUMBER,
    ]);
  }
  const embeddedSettings = readProjectFile(XCODE_PROJECT_PATH)
    .split('isa = XCBuildConfiguration')
    .filter((settings) => /PRODUCT_BUNDLE_IDENTIFIER = app\.afterbell\./.test(settings))
    .join();
  assert.deepEqual(listMatches(embeddedSettings, /CURRENT_PROJECT_VERSION = (.+);/g), [
    BUILD_NUMBER,
  ]);
  assert.deepEqual(listMatches(embeddedSettings, /MARKETING_VERSION = (.+);/g), [config.version]);
}

function checkAndroidBackup(): void {
  assertIncludes(ANDROID_MANIFEST_PATH, [
    'android:fullBackupContent="@xml/backup_rules"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ]);
  const expectedRules = {
    'xml/backup_rules.xml': '<exclude domain="database" path="." />',
    'xml-v28/backup_rules.xml': 'requireFlags="clientSideEncryption"',
    'xml/data_extraction_rules.xml': 'disableIfNoEncryptionCapabilities="true"',
  };
  for (const [fileName, expectedRule] of Object.entries(expectedRules)) {
    const rulesPath = `android/app/src/main/res/${fileName}`;
    assertIncludes(rulesPath, [expectedRule]);
    // The sync key is in the domain "sharedpref".
    assert.doesNotMatch(readProjectFile(rulesPath), /<include domain="(?!database")/);
  }
}

/** Fails if `npm ci` did not apply `patches/`, or if native and TypeScript names differ. */
function checkNativeSources(): void {
  assertIncludes('node_modules/expo-widgets/ios/Widgets/AppIntent.swift', [
    'WidgetUserInteraction: LiveActivityIntent',
    'WidgetsHost.onPress?(',
    'WidgetsHost.loadRenewalProps()',
  ]);
  assertIncludes(
    'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
    ['getImageToken() + ".png"', 'nextRequestCode.getAndIncrement()'],
  );
  assertIncludes('app-intents/TimerBridge.swift', ['"TimerWidget"']);
  assertIncludes('app-intents/TimerNotices.swift', ['"timer-reminder"']);
  assertIncludes('src/services/phone/phoneNotifications.ts', ["'timer-reminder'"]);
  for (const platform of ['apple', 'android']) {
    const output = runTool('expo/bin/autolinking', ['resolve', '--platform', platform, '--json']);
    assert.deepEqual(listMatches(output, /\b(?:StoreBilling|SystemTimeZone)Module\b/g), [
      'StoreBillingModule',
      'SystemTimeZoneModule',
    ]);
  }
}

/** Returns the source directories of the libraries that the Android build links. */
function listAndroidLibraries(): string[] {
  const resolveLibraries = (command: string) =>
    runTool('expo/bin/autolinking', [command, '--platform', 'android', '--json']);
  const output = resolveLibraries('resolve') + resolveLibraries('react-native-config');
  return listMatches(output, /"sourceDir": ?(".+?")/g).map((json): string => JSON.parse(json));
}

function checkAndroidProject(): void {
  assertIncludes(ANDROID_MANIFEST_PATH, [
    '.widget.TimerWidget',
    'android:scheme="afterbell"',
    '@xml/shortcuts',
    'TransportBackendDiscovery" tools:node="remove"',
  ]);
  assertIncludes('android/app/src/main/res/xml/shortcuts.xml', ['afterbell://stop']);
  assertIncludes('android/app/src/main/java/app/afterbell/MainActivity.kt', ['toLinkIntent']);
  assertIncludes('android/app/proguard-rules.pro', [
    '-keep class * extends androidx.room.RoomDatabase { <init>(); }',
    '-keep class androidx.work.** { <init>(...); }',
  ]);
  assert.ok(existsSync(path.join(projectRoot, 'android/app/src/main/assets/fonts/Ionicons.ttf')));

  // Only iOS uses these.
  const libraries = listAndroidLibraries();
  assert.deepEqual(listMatches(libraries.join(), /@expo\W+ui|expo-widgets/g), []);

  const manifests = libraries
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((libraryManifestPath) => readFileSync(libraryManifestPath, 'utf8'))
    .concat(readProjectFile(ANDROID_MANIFEST_PATH))
    .join();
  const removedPermissions = listMatches(
    manifests,
    /<uses-permission [^>]*?name="([^"]+)"[^>]*"remove"/g,
  );
  const declaredPermissions = listMatches(manifests, /<uses-permission [^>]*?name="([^"]+)"/g);
  assert.deepEqual(
    declaredPermissions.filter((permission) => !removedPermissions.includes(permission)),
    EXPECTED_PERMISSIONS,
  );
}

try {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  runTool('expo/bin/cli', ['prebuild', '--no-install']);
  checkIosProject();
  checkIosVersions();
  checkAndroidProject();
  checkAndroidBackup();
  checkNativeSources();
  console.log('Both native projects have the expected targets, versions, permissions and rules');
} finally {
  rmSync(projectRoot, { recursive: true });
}
