import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens Quick access, which lists the keyboard shortcuts, from any tab. */
export function useOpenShortcuts(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', {
      screen: 'SettingsTab',
      // `initial: false` keeps Settings under the page, so that Back leads there.
      params: { screen: 'QuickAccess', initial: false, pop: true },
    });
}
