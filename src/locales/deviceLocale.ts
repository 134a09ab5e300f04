import { getCalendars, getLocales } from 'expo-localization';
import { createLocale, type Locale } from './locale';

// Creating a locale takes milliseconds, and the surfaces request one after every change.
let cache: { settingsJson: string; locale: Locale } | undefined;

/** The parameters default to the device's current settings, for code that runs outside React. */
export function getDeviceLocale(locales = getLocales(), calendars = getCalendars()): Locale {
  const settings = {
    languageCodes: locales.map((locale) => locale.languageCode),
    regionCode: locales[0].regionCode,
    decimalSeparator: locales[0].decimalSeparator,
    uses24hourClock: calendars[0].uses24hourClock,
  };
  const settingsJson = JSON.stringify(settings);
  if (cache?.settingsJson !== settingsJson)
    cache = { settingsJson, locale: createLocale(settings) };
  return cache.locale;
}
