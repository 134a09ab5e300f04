import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.afterbell';
const ACCENT_COLOR = '#4F46E5';
const LANGUAGES = ['en', 'de'];

/** The template and the libraries declare these. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Files go through the system's picker and share sheet.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // The widget's background work never runs as a foreground service.
  'android.permission.FOREGROUND_SERVICE',
  // expo-secure-store's biometric library declares these. The sync key needs no authentication.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications declares these for push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The native side of widgets, voice and the watch. See docs/surfaces.md. */
export const SURFACE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APPLICATION_ID}.widgets`,
      groupIdentifier: `group.${APPLICATION_ID}`,
      widgets: [
        {
          name: 'TimerWidget',
          displayName: 'Timer',
          description: 'Start and stop timers, and see today’s total.',
          ios: {
            supportedFamilies: [
              'systemSmall',
              'systemMedium',
              'accessoryCircular',
              'accessoryRectangular',
              'accessoryInline',
            ],
          },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: [
        './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
      ],
      widgets: [
        {
          name: 'TimerWidget',
          label: 'Timer',
          description: '@string/timer_widget_summary',
          minWidth: '250dp',
          minHeight: '128dp',
          targetCellWidth: 4,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: 30 * 60 * 1000,
        },
      ],
    },
  ],
  '@bacons/apple-targets',
  './plugins/withAndroidShortcuts',
  './plugins/withLinkLaunches',
  './plugins/withTimerBridge',
  './plugins/withWorkManagerKeepRules',
  ['./plugins/withKnownRegions', { languages: LANGUAGES }],
];

export const SYNC_URL_PLUGIN: [string, object] = [
  './plugins/withSyncUrlCheck',
  { url: process.env.EXPO_PUBLIC_SYNC_URL },
];

const config: ExpoConfig = {
  name: 'Afterbell',
  slug: 'afterbell',
  scheme: 'afterbell',
  version: '1.1.0',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The widget and watch targets take their build number from here, and must match the app's.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    // Sync encrypts with the system's CryptoKit. See docs/releasing.md.
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the libraries' reasons. expo-widgets declares none for its App Group.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
    infoPlist: {
      // AsyncStorage excludes its data from the user's device backup by default.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { favicon: './assets/web/favicon.png' },
  experiments: { reactCompiler: true, inlineModules: { watchedDirectories: ['app-intents'] } },
  plugins: [
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        // Reminders are local, so the app needs no push entitlement.
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#000000' },
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 200 }],
    './plugins/withAndroidBackupRules',
    './plugins/withoutBillingDiagnostics',
    SYNC_URL_PLUGIN,
    ...SURFACE_PLUGINS,
  ],
};

export default config;
