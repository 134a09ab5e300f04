import { CATEGORIES, CATEGORY_IDS } from '../../../test/records';
import { buildStartLink, findLinkedCategory, parseTimerLink } from './timerLink';

it.each([
  ['afterbell://start/abc', { action: 'start', category: 'abc' }],
  [
    ' AFTERBELL://Start/Lesson%20preparation/?from=tag',
    { action: 'start', category: 'Lesson preparation' },
  ],
  ['afterbell://start/100%', { action: 'start', category: '100%' }],
  ['afterbell://start', { action: 'start', category: '' }],
  ['afterbell://stop', { action: 'stop' }],
  ['afterbell:///stop/', { action: 'stop' }],
  ['afterbell://stop/entry-1', { action: 'stop', entryId: 'entry-1' }],
  ['afterbell://today', { action: 'today' }],
  ['afterbell://quick-access', { action: 'quickAccess' }],
  ['afterbell://erase', { action: 'unknown' }],
  ['afterbell://', null],
  ['https://example.com/stop', null],
])('parses %s', (url, expected) => {
  expect(parseTimerLink(url)).toEqual(expected);
});

it('round-trips a category id with reserved characters', () => {
  expect(parseTimerLink(buildStartLink('a/b?c#d'))).toEqual({
    action: 'start',
    category: 'a/b?c#d',
  });
});

it('finds a category by its name in any letter case', () => {
  expect(findLinkedCategory(CATEGORIES, 'MARKING')?.id).toBe(CATEGORY_IDS.marking);
});

it('prefers the active one of two categories with one name', () => {
  const archived = { ...CATEGORIES[2], id: 'old', archived: true };

  expect(findLinkedCategory([archived, ...CATEGORIES], 'Marking')?.id).toBe(CATEGORY_IDS.marking);
});
