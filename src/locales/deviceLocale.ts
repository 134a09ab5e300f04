import { getCalendars, getLocales } from 'expo-localization';
import { createLocale, type Locale } from './locale';

/** The parameters default to the device's current settings, for code that runs outside React. */
export function createDeviceLocale(locales = getLocales(), calendars = getCalendars()): Locale {
  return createLocale({
    languageCodes: locales.map((locale) => locale.languageCode),
    regionCode: locales[0].regionCode,
    decimalSeparator: locales[0].decimalSeparator,
    uses24hourClock: calendars[0].uses24hourClock,
  });
}
