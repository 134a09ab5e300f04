import '../../test/mockNativeModules';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { flushPromises, launchSurfaces, onLink, resetPhone } from '../../test/phoneSurfaces';

it.each(['ios', 'android'])(
  'delivers the link that launched the app once on %s',
  async (platform) => {
    resetPhone(platform);
    Linking.getLinkingURL.mockReturnValue('afterbell://today');
    await launchSurfaces();

    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    await flushPromises();

    expect(onLink.mock.calls).toEqual([[{ action: 'today' }]]);
  },
);
