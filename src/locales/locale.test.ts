import { de } from './de';
import { en } from './en';
import { createLocale } from './locale';

function createTestLocale(overrides) {
  const defaults = { languageCodes: ['en'], regionCode: 'GB', decimalSeparator: '.' };
  return createLocale({ ...defaults, uses24hourClock: true, ...overrides });
}

/** Returns the sorted placeholder names by key path. */
function listPlaceholders(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, ...new Set(value.match(/%\{\w+\}/g)?.sort())].join(' ')]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('has the same placeholders in German as in English', () => {
  expect(listPlaceholders(de).sort()).toEqual(listPlaceholders(en).sort());
});

it.each([
  [['fr', 'de', 'en'], 'de'],
  [['fr'], 'en'],
])('selects the language for %j as %s', (languageCodes, expectedLanguage) => {
  expect(createTestLocale({ languageCodes }).language).toBe(expectedLanguage);
});

it.each([
  ['GB', '14/01/2027'],
  ['US', '01/14/2027'],
])('formats a date for the region %s as %s', (regionCode, expectedText) => {
  expect(createTestLocale({ regionCode }).formatDate('2027-01-14', 'numeric')).toBe(expectedText);
});

it.each([
  [true, /^00:05$/],
  [false, /^12:05\sam$/],
])('formats a time when uses24hourClock is %s', (uses24hourClock, expectedPattern) => {
  expect(createTestLocale({ uses24hourClock }).formatTime(5)).toMatch(expectedPattern);
});

it.each([
  [425, 'plus 7 hours 5 minutes'],
  [-61, 'minus 1 hour 1 minute'],
  [0, '0 minutes'],
])('formats a spoken balance of %i as "%s"', (minutes, expectedText) => {
  expect(createTestLocale({}).formatSpokenBalance(minutes)).toBe(expectedText);
});

it.each(['%{time}', '%{records}', '{{time}}', '$& _#$#_'])(
  'inserts the value %s unchanged',
  (date) => {
    const message = createTestLocale({}).t('backup.timer.started', { date, time: '%{date}' });

    expect(message).toBe(`Started ${date}, %{date}`);
  },
);

it('joins a German day and month with a no-break space', () => {
  const { formatDate } = createTestLocale({ languageCodes: ['de'], regionCode: 'DE' });

  expect(formatDate('2027-01-14', 'full')).toBe('Donnerstag, 14.\u00a0Januar');
});
