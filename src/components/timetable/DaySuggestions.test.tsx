import { screen } from '@testing-library/react-native';
import { createAbsence, createEntry } from '../../../test/records';
import { advanceTime, fillField, press, renderApp } from '../../../test/renderApp';
import { createSchoolDay, createSlot } from '../../../test/timetable';

const THURSDAY = { records: { timetableSlots: createSchoolDay(4) } };

async function openDay(options) {
  await renderApp(options);
  await press(/^Today, /);
}

function getDayTotal() {
  return screen.getByLabelText(/^Recorded, /);
}

function countSuggestions() {
  return screen.queryAllByRole('button', { name: /^Adjust / }).length;
}

it('counts nothing until a suggestion is confirmed', async () => {
  await openDay(THURSDAY);

  expect(countSuggestions()).toBe(5);
  expect(getDayTotal()).toHaveAccessibleName('Recorded, 0 minutes');
});

it('records a five-slot day in one tap', async () => {
  await openDay(THURSDAY);

  await press('Confirm all');

  expect(getDayTotal()).toHaveTextContent(/5:50/);
  expect(countSuggestions()).toBe(0);
});

it('confirms one slot', async () => {
  await openDay(THURSDAY);

  await press('Confirm School, 08:00–09:30');

  expect(getDayTotal()).toHaveTextContent(/1:30/);
  expect(countSuggestions()).toBe(4);
});

it('excludes a dismissed slot from the confirmed day', async () => {
  await openDay(THURSDAY);

  await press('Dismiss School, 08:00–09:30');
  await press('Confirm all');

  expect(getDayTotal()).toHaveTextContent(/4:20/);
});

it.each(['Confirm all', 'Dismiss all'])('undoes "%s"', async (buttonName) => {
  await openDay(THURSDAY);
  await press(buttonName);

  await press('Undo');

  expect(countSuggestions()).toBe(5);
  expect(getDayTotal()).toHaveAccessibleName('Recorded, 0 minutes');
});

it('adjusts a slot in the entry editor', async () => {
  await openDay(THURSDAY);

  await press('Adjust School, 08:00–09:30');
  await fillField('End', '08:45');
  await press('Save');

  expect(getDayTotal()).toHaveTextContent(/0:45/);
  expect(countSuggestions()).toBe(4);
});

it('keeps the place of a suggestion whose category is changed', async () => {
  await openDay(THURSDAY);
  await press('Adjust School, 08:00–09:30');

  await press('Marking', 'radio');
  await press('Save');

  expect(screen.getByText('08:00–09:30 · School')).toBeOnTheScreen();
});

it('keeps the length of a suggestion whose start is changed', async () => {
  await openDay(THURSDAY);
  await press('Adjust School, 08:00–09:30');

  await fillField('Start', '06:10');
  await press('Save');

  expect(screen.getByText('06:10–07:40 · School')).toBeOnTheScreen();
});

it('does not suggest a slot whose entry was adjusted to another month', async () => {
  await openDay(THURSDAY);

  await press('Adjust School, 08:00–09:30');
  await fillField('Date', '2026-10-15');
  await press('Save');

  expect(countSuggestions()).toBe(4);
});

it('keeps a slot dismissed when the dismissal follows an Undo', async () => {
  await openDay(THURSDAY);
  await press('Confirm all');
  await press('Undo');

  await press('Dismiss School, 08:00–09:30');

  expect(countSuggestions()).toBe(4);
});

it('shows a slot in the minute in which it ends', async () => {
  await openDay({ ...THURSDAY, now: '2027-01-14 09:29' });
  expect(countSuggestions()).toBe(0);

  await advanceTime(60_000);

  expect(countSuggestions()).toBe(1);
});

it('confirms only the parts of a slot that are not recorded', async () => {
  const entries = [createEntry('2027-01-14 10:00', '10:30')];
  await openDay({ records: { entries, timetableSlots: [createSlot(4, '08:00-13:00')] } });

  await press('Confirm School, 08:00–10:00, 10:30–13:00');

  expect(getDayTotal()).toHaveTextContent(/5:00/);
});

describe('on Week', () => {
  const timetableSlots = [1, 2, 3, 4, 5].flatMap(createSchoolDay);

  it('confirms the ended slots of the days without an absence, including today', async () => {
    const absences = [createAbsence('sick', '2027-01-13')];
    await renderApp({ records: { timetableSlots, absences } });
    await press('Week', 'tab');

    await press('Confirm 3 days');

    expect(screen.getByLabelText('Recorded, 17 hours 30 minutes')).toBeOnTheScreen();
  });

  it("confirms Friday's ended lessons on Friday afternoon", async () => {
    await renderApp({ records: { timetableSlots }, now: '2027-01-15 14:30' });
    await press('Week', 'tab');

    await press('Confirm 5 days');

    expect(screen.getByLabelText('Recorded, 28 hours 10 minutes')).toBeOnTheScreen();
  });

  it('defers a half-day absence to Day detail', async () => {
    const absences = [createAbsence('leave', '2027-01-12', { halfDay: true })];
    await renderApp({ records: { timetableSlots, absences } });
    await press('Week', 'tab');
    await press('Confirm 3 days');

    await press('Open Tuesday');

    expect(screen.getByText(/You were away for half of this day/)).toBeOnTheScreen();
    expect(countSuggestions()).toBe(5);
  });
});
