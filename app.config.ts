import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.afterbell';
const ACCENT_COLOR = '#4F46E5';

const config: ExpoConfig = {
  name: 'Afterbell',
  slug: 'afterbell',
  scheme: 'afterbell',
  version: '1.0.0',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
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
    // The template and libraries declare these. Files go through the system's picker and share sheet.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/web/favicon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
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
  ],
};

export default config;
