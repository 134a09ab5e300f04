// Replaces the native modules under `startPhoneSurfaces`. It must be a test file's first import.
import { mockActivities, mockQueueFile, mockTimerBridge, mockWidgetTimeline } from './nativeState';

// The Android widget library is real down to its native module, so its task and tree builder run.
jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  AppState: { addEventListener: jest.fn() },
  NativeModules: {
    AndroidWidget: {
      getWidgetInfo: async () => [{ widgetId: 1, height: 200 }],
      drawWidgetById: jest.fn(),
    },
  },
  PixelRatio: { getFontScale: jest.fn(() => 1) },
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles: object) => styles },
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('@expo/vector-icons/Ionicons', () => ({
  glyphMap: jest.requireActual(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
  ),
}));
jest.mock('expo', () => ({ requireNativeModule: () => mockTimerBridge }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    exists = mockQueueFile.text !== undefined;
    create = jest.fn();
    textSync = () => mockQueueFile.text;
    writeSync(text: string) {
      if (mockQueueFile.isDiskFull) throw new Error('ENOSPC');
      mockQueueFile.text = text;
    }
  },
}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB', decimalSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-quick-actions', () => ({ setItems: jest.fn() }));
jest.mock('expo-widgets', () => ({
  addUserInteractionListener: jest.fn(),
  createWidget: () => ({ getTimeline: async () => mockWidgetTimeline, updateSnapshot: jest.fn() }),
  createLiveActivity: () => ({
    getInstances: () => [...mockActivities],
    start(props: object) {
      const activity = {
        props,
        update: async (nextProps: object) => void (activity.props = nextProps),
        end: async () => void mockActivities.pop(),
      };
      mockActivities.push(activity);
    },
  }),
}));
