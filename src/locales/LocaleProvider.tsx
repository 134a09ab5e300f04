import { useCalendars, useLocales } from 'expo-localization';
import { createContext, type ReactNode, use } from 'react';
import { getDeviceLocale } from './deviceLocale';
import type { Locale } from './locale';

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: { children: ReactNode }) {
  const locales = useLocales();
  const calendars = useCalendars();
  const locale = getDeviceLocale(locales, calendars);
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale must be called inside LocaleProvider');
  return locale;
}
