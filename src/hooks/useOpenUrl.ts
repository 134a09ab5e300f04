import { openURL } from 'expo-linking';
import { useLocale } from '../locales/LocaleProvider';
import { useToast } from './useToast';

/** Returns the function that opens a web page, and shows a toast if no app can. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  const { t } = useLocale();
  return (url) => {
    openURL(url).catch(() => showToast({ message: t('settings.licences.linkFailed') }));
  };
}
