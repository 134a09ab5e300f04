import { CATEGORIES } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { findCategoryNameError } from './categoryDraft';
import { countCharacters } from './categoryName';

const FAMILY = '👩🏽‍👩‍👧‍👦';

it.each([
  ['a zero-width space', '\u200B', 'empty'],
  ['joiners and a Hangul filler', '\u200D \u3164\u200C', 'empty'],
  ['an existing name with a zero-width space', 'sch\u200Bool', 'duplicate'],
  ['21 emoji', '🎶'.repeat(21), null],
  ['40 joined emoji', FAMILY.repeat(40), null],
  ['41 emoji', '🎶'.repeat(41), 'tooLong'],
  ['one letter with 1,000 accents', `x${'\u0301'.repeat(1000)}`, 'tooLong'],
])('validates %s', (_description, name, expected) => {
  expect(findCategoryNameError(name, 'new', CATEGORIES)).toBe(expected);
});

it.each([
  ['🇩🇪🇦🇹', 2],
  ['1️⃣', 1],
  ['🏴󠁧󠁢󠁷󠁬󠁳󠁿', 1],
  ['Pru\u0308fung', 7],
])('counts %s as %i characters', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

it('stores a name of 40 joined emoji', async () => {
  const name = FAMILY.repeat(40);

  const { store } = await createSeededStore({ categories: [{ ...CATEGORIES[0], name }] });

  expect(store.getState().categories).toMatchObject([{ name }]);
});
