import { importCsv, planCsv } from '../../../test/imports';
import { createEntry } from '../../../test/records';
import { addNotes, removeAddedNotes } from './addedNotes';

const createText = (...notes: string[]) =>
  ['Date,Start,End,Note', ...notes.map((note) => `2026-11-17,8:00,9:30,${note}`)].join('\n');
const createStoredEntry = (note: string) => createEntry('2026-11-17 08:00', '09:30', { note });

function importNotes(entry, ...notes: string[]) {
  const [addition] = planCsv(createText(...notes), { entries: [entry] }).noteAdditions;
  return addition ? addNotes(addition, 'import-id') : entry;
}

it.each([
  ['', ['Essays'], 'Essays'],
  ['Room 4', ['Essays'], 'Room 4 · Essays'],
  ['Room 4', ['Essays', 'Tests', 'Essays'], 'Room 4 · Essays · Tests'],
  ['Essays, year 9', ['Essays'], 'Essays, year 9'],
  ['Room 4', [''], 'Room 4'],
])('turns the stored note %j and the rows’ notes %j into %j', (stored, notes, expected) => {
  expect(importNotes(createStoredEntry(stored), ...notes).note).toBe(expected);
});

it('truncates only the added text, and counts it', () => {
  const entry = createStoredEntry('x'.repeat(492));

  expect(importNotes(entry, 'Essays').note).toBe(`${'x'.repeat(492)} · Essa…`);
  expect(planCsv(createText('Essays'), { entries: [entry] }).truncatedNoteCount).toBe(1);
});

it('adds no note that another entry with the same times has', () => {
  const entries = [createStoredEntry('Essays'), createStoredEntry('Tests')];

  expect(planCsv(createText('Tests', 'Essays'), { entries }).noteAdditions).toEqual([]);
});

it('does not add a note again after the user has removed it', () => {
  const entry = { ...importNotes(createStoredEntry(''), 'Essays'), note: '' };

  expect(importNotes(entry, 'Essays').note).toBe('');
});

it('adds a note that the file has gained since its import', () => {
  const [entry] = importCsv(createText(''));

  expect(importNotes(entry, 'Essays').note).toBe('Essays');
});

it('keeps the edited note of an entry that the row created', () => {
  const [entry] = importCsv(createText('Essays'));

  expect(importNotes({ ...entry, note: 'Tests', updatedAt: 5 }, 'Essays').note).toBe('Tests');
});

it.each([
  ['Room 4 · Essays · 9b', 'Room 4'],
  ['Room 5 · Essays · 9b · done', 'Room 5 · done'],
  ['Room 4 · Essays · 9c', 'Room 4 · Essays · 9c'],
])('undoes the addition to %j as %j', (note, expected) => {
  const entry = importNotes(createStoredEntry('Room 4'), 'Essays · 9b');

  expect(removeAddedNotes({ ...entry, note }, 'import-id')).toMatchObject({
    note: expected,
    addedNotes: [],
  });
});
