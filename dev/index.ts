import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each platform evaluates only its own module, because the other's imports would fail there.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./BrowserDevApp') : import('./PhoneDevApp'),
);

registerRootComponent(DevApp);
