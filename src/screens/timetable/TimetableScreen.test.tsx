import { act, screen } from '@testing-library/react-native';
import { CATEGORY_IDS, createEntry } from '../../../test/records';
import { advanceTime, fillField, press, renderApp } from '../../../test/renderApp';
import { createSchoolDay, createSlot, listSlotTimes } from '../../../test/timetable';
import { addTimetable, deleteTimetable } from '../../store/actions/timetableActions';

const MONDAY_LESSON = { timetableSlots: [createSlot(1, '08:00-09:30')] };

async function openTimetable(records = {}) {
  const app = await renderApp({ records });
  await press('Settings', 'tab');
  await press('Timetable');
  return app;
}

function listSlotLabels() {
  return screen
    .queryAllByRole('button', { name: /day, \d\d:\d\d–/ })
    .map((row) => row.props.accessibilityLabel);
}

it('keeps only the last weekday of a slot that is saved again after a failed write', async () => {
  const { storage } = await openTimetable();
  await press('Add your first slot');
  storage.isFull = true;
  await press('Save');
  storage.isFull = false;

  await press('Thursday', 'checkbox');
  await press('Monday', 'checkbox');
  await press('Save');

  expect(listSlotLabels()).toEqual(['School, Thursday, 08:00–08:45, School']);
});

it('adds a slot to several weekdays at once', async () => {
  await openTimetable();

  await press('Add your first slot');
  await press('Thursday', 'checkbox');
  await fillField('Start', '09:00');
  await press('Save');

  expect(listSlotLabels()).toEqual([
    'School, Monday, 09:00–09:45, School',
    'School, Thursday, 09:00–09:45, School',
  ]);
});

it("starts a new slot at the end of the weekday's last slot", async () => {
  await openTimetable(MONDAY_LESSON);

  await press('Add slot, Monday');
  await press('Save');

  expect(listSlotLabels()[1]).toBe('School, Monday, 09:30–11:00, School');
});

it('edits a slot', async () => {
  await openTimetable(MONDAY_LESSON);

  await press(/^School, Monday/);
  await press('Saturday', 'radio');
  await press('Marking', 'radio');
  await press('Home', 'radio');
  await fillField('End', '00:00');
  await press('Save');

  expect(listSlotLabels()).toEqual(['Marking, Saturday, 08:00–00:00, Home']);
});

it.each([
  ['End', '09:00', 'The end must be later than the start.'],
  ['Start', '09:29', 'Overlaps School on Monday, 08:00–09:30.'],
  ['Class', 'x'.repeat(41), 'Use at most 40 characters.'],
])('blocks Save when %s is %s', async (label, text, expectedMessage) => {
  await openTimetable(MONDAY_LESSON);
  await press('Add slot, Monday');

  await fillField(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('blocks Save when a first entry applies from an unsupported date', async () => {
  await openTimetable();
  await press('Add your first slot');

  await fillField('Applies from', '0027-01-11');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date between 2000 and 2099.');
});

it('blocks Save without a weekday', async () => {
  await openTimetable();
  await press('Add slot');

  await press('Monday', 'checkbox');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
});

it('accepts the same time in week A and week B', async () => {
  await openTimetable({ timetableSlots: [createSlot(1, '08:00-09:30', { rotation: 'a' })] });

  await press('Add slot, Monday');
  await fillField('Start', '08:00');
  await press('Week B', 'radio');
  await press('Save');

  expect(listSlotLabels()).toHaveLength(2);
  expect(screen.getByRole('radio', { name: 'Week A' })).toBeChecked();
});

it('suggests a B slot once this week is set to week B', async () => {
  await openTimetable({ timetableSlots: [createSlot(4, '08:00-09:30', { rotation: 'b' })] });

  await press('Week B', 'radio');
  await press('Today', 'tab');
  await press(/^Today, /);

  expect(screen.getByRole('button', { name: 'Confirm School, 08:00–09:30' })).toBeOnTheScreen();
});

it('deletes a slot', async () => {
  await openTimetable(MONDAY_LESSON);

  await press(/^School, Monday/);
  await press('Delete slot');

  expect(screen.getByText('Record a school day in one step')).toBeOnTheScreen();
});

it('keeps confirmed time when the timetable is cleared', async () => {
  await renderApp({ records: { timetableSlots: createSchoolDay(4) } });
  await press('Confirm all');
  await press('Settings', 'tab');
  await press('Timetable');

  await press('Clear timetable');

  expect(listSlotLabels()).toEqual([]);
  await press('Today', 'tab');
  expect(screen.getByRole('button', { name: /^Today, / })).toHaveTextContent(/5:50/);
});

describe('the grid', () => {
  it("adds a slot with the period's times and the chosen class in one tap", async () => {
    await openTimetable(MONDAY_LESSON);
    await fillField('Class for the slots you add', ' 9b German ');

    await press('Add Tuesday 08:00–09:30');

    expect(listSlotLabels()[1]).toBe('School · 9b German, Tuesday, 08:00–09:30, School');
  });

  it('opens the editor for a period that no slot has yet', async () => {
    await openTimetable(MONDAY_LESSON);

    await press('Add Friday 09:30–11:00');
    await fillField('Start', '09:50');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Add Monday 09:50–11:20' })).toBeOnTheScreen();
  });

  it('edits a slot without asking for a date', async () => {
    await openTimetable(MONDAY_LESSON);

    await press('Edit Monday 08:00–09:30, School');

    expect(screen.getByText('Applies from Thursday 14 January.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Applies from')).toBeNull();
  });
});

describe('the first entry', () => {
  async function enterFirstSlot() {
    const app = await openTimetable();
    await press('Add your first slot');
    await fillField('Applies from', '2026-12-07');
    await press('Save');
    return app;
  }

  it('applies further slots from the chosen date', async () => {
    const { store } = await enterFirstSlot();

    await press('Add Tuesday 08:00–08:45');

    expect(listSlotTimes(store, '2026-12-08')).toEqual(['08:00-08:45']);
  });

  it('continues while other tabs are preloaded', async () => {
    await enterFirstSlot();

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Done entering' })).toBeOnTheScreen();
  });

  it('ends when the user visits another tab', async () => {
    await enterFirstSlot();

    await press('Today', 'tab');
    await press('Settings', 'tab');

    expect(screen.getByText(/Changes apply from today/)).toBeOnTheScreen();
  });

  it('applies slots from today once it is finished', async () => {
    const { store } = await enterFirstSlot();
    await press('Done entering');

    await press('Add Tuesday 08:00–08:45');

    expect(listSlotTimes(store, '2027-01-12')).toEqual([]);
    expect(listSlotTimes(store, '2027-01-19')).toEqual(['08:00-08:45']);
  });
});

describe('a later timetable', () => {
  async function prepareTimetable(content) {
    const app = await openTimetable(MONDAY_LESSON);
    await press('New timetable from…');
    await fillField('Applies from', '2027-02-01');
    await press(content, 'radio');
    await press('Save');
    return app;
  }

  it('is edited apart from the current one', async () => {
    await prepareTimetable('A copy');
    await press('Add Friday 08:00–09:30');
    expect(listSlotLabels()).toHaveLength(2);

    await press('Current', 'radio');

    expect(listSlotLabels()).toEqual(['School, Monday, 08:00–09:30, School']);
  });

  it("offers the school's periods when it starts empty", async () => {
    await prepareTimetable('An empty week');

    await press('Add Wednesday 08:00–09:30');

    expect(listSlotLabels()).toEqual(['School, Wednesday, 08:00–09:30, School']);
  });

  it('moves to another start date with its slots', async () => {
    const { store } = await prepareTimetable('A copy');
    await press('Add Friday 08:00–09:30');

    await press(/^Start date/);
    await fillField('Applies from', '2027-02-08');
    await press('Save');

    expect(listSlotTimes(store, '2027-02-05')).toEqual([]);
    expect(listSlotTimes(store, '2027-02-12')).toEqual(['08:00-09:30']);
  });

  it.each(['2027-02-08', '2027-02-15'])(
    'keeps its slots when it is saved for %s after a failed move',
    async (date) => {
      const { store, storage } = await prepareTimetable('An empty week');
      await press('Add Friday 08:00–09:30');
      await press(/^Start date/);
      await fillField('Applies from', '2027-02-08');
      storage.isFull = true;
      await press('Save');
      storage.isFull = false;

      await fillField('Applies from', date);
      await press('Save');

      expect(store.getState().timetables).toMatchObject([{ validFromDate: date }]);
      expect(listSlotTimes(store, '2027-02-19')).toEqual(['08:00-09:30']);
    },
  );

  it('exists once when it is saved for another date after a failed write', async () => {
    const { store, storage } = await openTimetable(MONDAY_LESSON);
    await press('New timetable from…');
    storage.isFull = true;
    await press('Save');
    storage.isFull = false;

    await fillField('Applies from', '2027-02-08');
    await press('Save');

    expect(store.getState().timetables).toMatchObject([{ validFromDate: '2027-02-08' }]);
    expect(listSlotTimes(store, '2027-01-25')).toEqual(['08:00-09:30']);
    expect(listSlotTimes(store, '2027-02-08')).toEqual(['08:00-09:30']);
  });

  it('does not return when another device deletes it before a move', async () => {
    const { store } = await prepareTimetable('An empty week');
    await press(/^Start date/);
    await fillField('Applies from', '2027-02-08');
    await act(() => deleteTimetable(store, store.getState().timetables[0]));

    await press('Save');

    expect(store.getState().timetables).toEqual([]);
  });

  it('gives way to the current one when it is deleted', async () => {
    const { store } = await prepareTimetable('An empty week');

    await press('Delete this timetable');

    expect(listSlotTimes(store, '2027-02-01')).toEqual(['08:00-09:30']);
  });

  it('cannot start on the date of another one', async () => {
    await prepareTimetable('A copy');
    await press('New timetable from…');

    await fillField('Applies from', '2027-02-01');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Another timetable already starts/);
  });

  it('cannot be moved to today', async () => {
    await prepareTimetable('A copy');
    await press(/^Start date/);

    await fillField('Applies from', '2027-01-14');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Choose a date after today/);
  });
});

describe('a new timetable with a past date', () => {
  async function startTimetable(content) {
    const app = await openTimetable(MONDAY_LESSON);
    await press('New timetable from…');
    await fillField('Applies from', '2027-01-11');
    await press(content, 'radio');
    await press('Save');
    return app;
  }

  it('applies the edits of a copy from that date', async () => {
    const { store } = await startTimetable('A copy');

    await press(/^School, Monday/);
    await fillField('End', '10:00');
    await press('Save');

    expect(listSlotTimes(store, '2027-01-04')).toEqual(['08:00-09:30']);
    expect(listSlotTimes(store, '2027-01-11')).toEqual(['08:00-10:00']);
  });

  it('begins no first entry when it comes from another device', async () => {
    const { store } = await openTimetable(MONDAY_LESSON);

    await act(() =>
      addTimetable(store, { fromDate: '2027-01-11', todayDate: '2027-01-14' }, 'copy'),
    );

    expect(screen.queryByRole('button', { name: 'Done entering' })).not.toBeOnTheScreen();
  });

  it('applies the first slot of an empty week from that date', async () => {
    const { store } = await startTimetable('An empty week');

    await press('Add your first slot');
    await press('Save');

    expect(listSlotTimes(store, '2027-01-04')).toEqual(['08:00-09:30']);
    expect(listSlotTimes(store, '2027-01-11')).toEqual(['08:00-08:45']);
  });
});

describe('copying a recorded week', () => {
  const entries = [
    createEntry('2026-12-14 07:58', '13:11'),
    createEntry('2026-12-14 19:00', '20:00', { categoryId: CATEGORY_IDS.marking, place: 'home' }),
    createEntry('2026-12-15 08:47', '09:32', { source: 'manual' }),
    createEntry('2026-12-15 09:32', '10:18'),
    createEntry('2026-12-15 11:02', '11:04'),
    createEntry('2027-01-11 08:00', '09:00'),
  ];

  it('copies the school time of the last typical week, and rounds only timer times', async () => {
    await openTimetable({ entries });

    await press('Copy a recorded week');
    await press('Add 3');

    expect(listSlotLabels()).toEqual([
      'School, Monday, 08:00–13:10, School',
      'School, Tuesday, 08:47–09:32, School',
      'School, Tuesday, 09:32–10:20, School',
    ]);
  });

  it('copies the selected rows for week A only', async () => {
    await openTimetable({ entries });
    await press('Copy a recorded week');

    await press(/^Marking, Monday/, 'checkbox');
    await press('Week A', 'radio');
    await press('Add 4');

    expect(listSlotLabels()[1]).toBe('Marking, Monday, 19:00–20:00, Home, Week A');
  });

  it('does not offer a row that overlaps the timetable', async () => {
    await openTimetable({ entries, ...MONDAY_LESSON });

    await press('Copy a recorded week');

    expect(screen.getByText('08:00–13:10 · School · Overlaps your timetable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2' })).toBeEnabled();
  });

  it('displays the empty state when a week has no entries', async () => {
    await openTimetable({ entries });
    await press('Copy a recorded week');

    await press('Next week');

    expect(screen.getByText('Nothing recorded in this week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });
});
