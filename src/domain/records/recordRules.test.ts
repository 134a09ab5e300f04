import { createAbsence } from '../../../test/records';
import { toRecordSet } from './recordSet';
import { resolveRecords } from './resolveRecords';

function resolveNotes(notes, type = 'leave') {
  const absences = notes.map((note, index) =>
    createAbsence(type, '2027-01-13', { id: `absence-${index}`, note }),
  );
  return resolveRecords(toRecordSet({ absences })).absences.map(({ note }) => note);
}

it('joins the notes of equal absences up to 500 characters', () => {
  expect(resolveNotes(['a'.repeat(495), '🎄'])).toEqual([`${'a'.repeat(495)} · 🎄`]);
});

it('keeps both equal absences if the joined note exceeds 500 characters', () => {
  expect(resolveNotes(['a'.repeat(496), '🎄'])).toEqual(['a'.repeat(496), '🎄']);
});

it('combines a third equal absence with the first one that can take its note', () => {
  expect(resolveNotes(['a'.repeat(500), 'Trip', 'Trip'])).toEqual(['a'.repeat(500), 'Trip']);
});

it('keeps both notes of equal public holidays', () => {
  expect(resolveNotes(['Whit Monday', 'Worked at the fair'], 'publicHoliday')).toEqual([
    'Whit Monday · Worked at the fair',
  ]);
});

it.each([
  [['Trip', 'trip'], 'Trip'],
  [['', 'Trip'], 'Trip'],
  [['Trip', ''], 'Trip'],
  [['Not approved', 'Approved'], 'Not approved · Approved'],
  [['Trip · Rome', 'Trip · Approved'], 'Trip · Rome · Approved'],
])('joins the notes %j to "%s"', (notes, expectedNote) => {
  expect(resolveNotes(notes)).toEqual([expectedNote]);
});
