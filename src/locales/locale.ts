import { I18n } from 'i18n-js';
import { de } from './de';
import { en } from './en';
import { createFormatters, type Formatters } from './formatters';

const TRANSLATIONS = { en, de };

export type Language = keyof typeof TRANSLATIONS;

type Message = string | { one: string; other: string };
type KeyPaths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends Message
    ? Key
    : `${Key}.${KeyPaths<Table[Key]>}`;
}[keyof Table & string];

export type TranslationKey = KeyPaths<typeof en>;

/** `values` fills `%{name}` placeholders. Its `count` also selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

/** The device's settings, in the terms of expo-localization. */
export interface DeviceLocale {
  /** In the user's order of preference. */
  languageCodes: readonly (string | null)[];
  regionCode: string | null;
  decimalSeparator: string | null;
  uses24hourClock: boolean | null;
}

export interface Locale extends Formatters {
  language: Language;
  regionCode: string | null;
  decimalSeparator: string;
  t: Translate;
  /** Formats minutes for a screen reader, as "7 hours 5 minutes" or "minus 6 hours". */
  formatSpokenDuration: (minutes: number) => string;
  /** Like `formatSpokenDuration`, with "plus" before a positive value. */
  formatSpokenBalance: (minutes: number) => string;
  /** Formats a number for an input field, without grouping. */
  formatNumber: (value: number) => string;
}

function isLanguage(code: string | null): code is Language {
  return code !== null && Object.hasOwn(TRANSLATIONS, code);
}

/** Replaces in one pass. The default of i18n-js also replaces a placeholder inside a user's text. */
function fillPlaceholders(message: string, values: Record<string, unknown>): string {
  return message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );
}

export function createLocale(device: DeviceLocale): Locale {
  const language = device.languageCodes.find(isLanguage) ?? 'en';
  const { regionCode } = device;
  const decimalSeparator = device.decimalSeparator ?? '.';
  const i18n = new I18n(TRANSLATIONS, { locale: language });
  i18n.interpolate = (_i18n, message, values) => fillPlaceholders(message, values);
  const t: Translate = (key, values) => i18n.t(key, values);

  function formatSpokenDuration(minutes: number): string {
    const hourCount = Math.floor(Math.abs(minutes) / 60);
    const minuteCount = Math.abs(minutes) % 60;
    const parts = minutes < 0 ? [t('common.minus')] : [];
    if (hourCount > 0) parts.push(t('common.hours', { count: hourCount }));
    if (minuteCount > 0 || hourCount === 0) parts.push(t('common.minutes', { count: minuteCount }));
    return parts.join(' ');
  }

  return {
    ...createFormatters(
      regionCode ? `${language}-${regionCode}` : language,
      device.uses24hourClock,
    ),
    language,
    regionCode,
    decimalSeparator,
    t,
    formatSpokenDuration,
    formatSpokenBalance: (minutes) =>
      (minutes > 0 ? `${t('common.plus')} ` : '') + formatSpokenDuration(minutes),
    formatNumber: (value) => String(value).replace('.', decimalSeparator),
  };
}
