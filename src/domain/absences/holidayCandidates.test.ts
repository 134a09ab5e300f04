import { createAbsence } from '../../../test/records';
import { listHolidayCandidates } from './holidayCandidates';

const SCHOOL_YEAR = { fromDate: '2026-08-01', toDate: '2027-07-31' };

function createSuggestion(startDate, endDate, note = 'Autumn break') {
  const draft = { type: 'holiday', startDate, endDate, halfDay: false, note };
  return { key: `${startDate}/${endDate}/${note}`, draft, isSelected: true };
}

function createStoredAbsence({ draft }, overrides = {}) {
  return createAbsence(draft.type, draft.startDate, { ...draft, ...overrides });
}

function listStatuses(suggestions, absences = []) {
  return listHolidayCandidates(suggestions, absences, SCHOOL_YEAR).map((candidate) => {
    if (candidate.isAdded) return 'added';
    const status = candidate.outdatedAbsence ? 'update' : 'new';
    return candidate.isSelected ? status : `unselected ${status}`;
  });
}

const AUTUMN = createSuggestion('2026-10-26', '2026-10-30');

it.each([
  ['an equal absence', {}, 'added'],
  ['the same dates under another name', { note: 'Half term' }, 'added'],
  ['a longer period', { note: '', startDate: '2026-10-24', endDate: '2026-11-01' }, 'added'],
  ['an earlier last day', { endDate: '2026-10-28' }, 'update'],
  ['a later last day', { endDate: '2026-11-06' }, 'update'],
  ['the week before', { startDate: '2026-10-19', endDate: '2026-10-23' }, 'update'],
  ['a public holiday', { type: 'publicHoliday' }, 'update'],
  ['leave', { type: 'leave' }, 'unselected update'],
  ['the same name in February', { startDate: '2027-02-15', endDate: '2027-02-19' }, 'new'],
  ['a part of the period', { note: '', endDate: '2026-10-28' }, 'new'],
  ['half days', { note: '', halfDay: true }, 'new'],
  ['a sick period', { type: 'sick' }, 'new'],
  ['a deleted copy', { deleted: true }, 'new'],
])('compares a period with %s', (_name, overrides, expectedStatus) => {
  expect(listStatuses([AUTUMN], [createStoredAbsence(AUTUMN, overrides)])).toEqual([
    expectedStatus,
  ]);
});

describe('single dates of one name', () => {
  const first = createSuggestion('2027-02-08', '2027-02-08', 'Day off');
  const second = createSuggestion('2027-02-15', '2027-02-15', 'Day off');

  it('matches a stored date with its own event only', () => {
    expect(listStatuses([first, second], [createStoredAbsence(second)])).toEqual(['new', 'added']);
  });

  it('offers no move to a date that is stored under another name', () => {
    const absences = [
      createStoredAbsence(first),
      createStoredAbsence(second, { note: 'Substitute day' }),
    ];

    expect(listStatuses([second], absences)).toEqual(['added']);
  });

  it('offers to move a stored date without selecting that', () => {
    expect(listStatuses([first], [createStoredAbsence(second)])).toEqual(['unselected update']);
  });
});

describe('overlapping periods', () => {
  const copies = [
    createSuggestion('2026-10-24', '2026-11-01', 'Autumn holidays'),
    AUTUMN,
    createSuggestion('2026-10-27', '2026-11-02'),
  ];

  it('selects the longest of three copies', () => {
    expect(listStatuses(copies)).toEqual(['new', 'unselected new', 'unselected new']);
  });

  it('selects no copy of a stored period', () => {
    expect(listStatuses(copies, [createStoredAbsence(AUTUMN)])).toEqual([
      'unselected new',
      'added',
      'unselected new',
    ]);
  });

  it('selects two periods that share one date', () => {
    expect(listStatuses([AUTUMN, createSuggestion('2026-10-30', '2026-11-06')])).toEqual([
      'new',
      'new',
    ]);
  });
});
