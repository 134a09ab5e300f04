import { screen } from '@testing-library/react-native';
import { CATEGORY_IDS, createEntry } from '../../../test/records';
import { fillField, press, renderApp } from '../../../test/renderApp';

const SEARCH_LABEL = 'Search notes, classes and categories';
const ENTRIES = [
  createEntry('2026-09-08 15:00', '15:45', {
    categoryId: CATEGORY_IDS.marking,
    note: 'Résumés',
    place: 'home',
  }),
  createEntry('2027-01-11 08:00', '10:00', { className: '9b German', note: 'Poems' }),
  createEntry('2027-01-12 15:00', '16:30', {
    categoryId: CATEGORY_IDS.marking,
    className: '9b German',
  }),
  createEntry('2027-01-13 08:00', '09:00'),
];

async function openFromReports(name: string | RegExp) {
  await renderApp({ records: { entries: ENTRIES } });
  await press('Reports', 'tab');
  await press(name);
}

function expectMatches(name: string) {
  expect(screen.getByRole('group', { name })).toBeOnTheScreen();
}

it('searches all time, ignoring case and accents', async () => {
  await openFromReports('Find entries');
  expectMatches('4 entries, 5 hours 15 minutes');

  await fillField(SEARCH_LABEL, 'RESUME');

  expectMatches('1 entry, 45 minutes');
});

it("opens with the report's period and total from a category", async () => {
  await openFromReports(/^Marking, 1 hour 30 minutes/);

  expectMatches('1 entry, 1 hour 30 minutes');
});

it('opens from a class', async () => {
  await openFromReports(/^9b German, 3 hours 30 minutes/);

  expectMatches('2 entries, 3 hours 30 minutes');
});

it('does not mark a past entry as being in the future', async () => {
  await openFromReports('Find entries');

  expect(screen.getByText('15:00–15:45 · Home')).toBeOnTheScreen();
});

it('filters by place', async () => {
  await openFromReports('Find entries');

  await press('Place, All');
  await press('Home', 'radio');

  expectMatches('1 entry, 45 minutes');
});

it('offers to remove the filters when nothing matches', async () => {
  await openFromReports(/^Marking, 1 hour 30 minutes/);
  await fillField(SEARCH_LABEL, 'resume');

  await press('Remove filters');

  expectMatches('1 entry, 45 minutes');
});

it('displays an edit on return', async () => {
  await openFromReports('Find entries');
  await press(/Poems/);

  await fillField('Note', 'Ballads');
  await press('Save');

  expect(screen.getByRole('button', { name: /Ballads/ })).toBeOnTheScreen();
});
