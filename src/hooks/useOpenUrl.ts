import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { useToast } from '../components/ui/useToast';
import { useLocale } from '../locales/LocaleProvider';

/** Returns the function that opens a web page, and shows a toast if no app can. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  const { t } = useLocale();
  return (url) => {
    // In a browser expo-linking replaces the app's own page, whereas `Linking` opens a new tab.
    const request = Platform.OS === 'web' ? Linking.openURL(url) : openURL(url);
    request.catch(() => showToast({ message: t('common.linkFailed') }));
  };
}
