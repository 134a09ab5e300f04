import { test as baseTest, expect } from '@playwright/test';
import { createLocale, type Locale, type Translate } from '../../src/locales/locale';
import { addClickInterval } from './clickInterval';

export { expect };

/** `languageTag` has a language and a region, such as `de-DE`. */
export function createTestLocale(languageTag: string): Locale {
  const { language, region = null } = new Intl.Locale(languageTag);
  return createLocale({
    languageCodes: [language],
    regionCode: region,
    decimalSeparator: null,
    uses24hourClock: null,
  });
}

/** Adds `t` in the project's language, and fails a test whose page throws or logs an error. */
export const test = baseTest.extend<{ t: Translate }>({
  t: ({ locale }, provide) => provide(createTestLocale(locale ?? 'en-GB').t),

  page: async ({ page }, provide) => {
    await page.context().addInitScript(addClickInterval);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await provide(page);
    expect(errors, 'page errors').toEqual([]);
  },
});
