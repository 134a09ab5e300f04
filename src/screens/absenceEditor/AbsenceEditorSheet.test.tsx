import { screen } from '@testing-library/react-native';
import { createAbsence, createEntry, createSchedule } from '../../../test/records';
import { fillField, press, renderApp, setSwitch } from '../../../test/renderApp';

const LEAVE_ON_WEDNESDAY = { records: { absences: [createAbsence('leave', '2027-01-13')] } };

const WEEK_OF_LEAVE = {
  records: { absences: [createAbsence('leave', '2027-01-11', { endDate: '2027-01-15' })] },
};

async function openAbsences() {
  await press('Week', 'tab');
  await press('Absences');
}

async function openWednesday() {
  await press('Week', 'tab');
  await press(/^Wednesday,? 13 January/);
}

async function openNewAbsence() {
  await openWednesday();
  await press('Add absence');
}

it('acceptance 7: a sick day sets its planned time to 0 and keeps the week at 40:00', async () => {
  await renderApp({ records: { workSchedules: [createSchedule({ model: 'weeklyHours' })] } });
  await openNewAbsence();
  await press('Sick', 'radio');

  await press('Save');
  await press('Back');

  expect(screen.getByRole('button', { name: /^Wednesday.*, of 0 minutes/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Planned, 40 hours')).toHaveTextContent(/40:00/);
});

it('previews the effect of a period on the plan before it is saved', async () => {
  await renderApp();
  await openNewAbsence();

  await press('Leave', 'radio');
  await fillField('Last day', '2027-01-18');
  await setSwitch('Half day', true);

  expect(screen.getByText('4 workdays. The time off is taken out of your plan.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan before, 32 hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan after, 16 hours')).toBeOnTheScreen();
});

it.each([
  ['2027-01-16', /^No workday is affected/],
  ['2026-06-01', /^This is before your plan starts/],
  ['2027-02-01', /^Another absence already covers this time/],
])('explains why a sick day on %s changes nothing', async (date, expectedText) => {
  await renderApp({ records: { absences: [createAbsence('holiday', '2027-02-01')] } });
  await openNewAbsence();

  await fillField('First day', date);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('suggests a half day on a date that has entries', async () => {
  await renderApp({ records: { entries: [createEntry('2027-01-13 08:00', '11:30')] } });
  await openNewAbsence();
  expect(screen.getByText(/^You recorded 3:30 on this day/)).toBeOnTheScreen();

  await press('Make it a half day');

  expect(screen.getByLabelText('Sick credit, plus 4 hours')).toBeOnTheScreen();
});

it('blocks Save with an inline error when the last day is before the first', async () => {
  await renderApp();
  await openNewAbsence();

  await fillField('Last day', '2027-01-12');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The last day cannot be before the first day.',
  );
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('blocks Save while the note is too long', async () => {
  await renderApp();
  await openNewAbsence();

  await fillField('Note', 'x'.repeat(501));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('replaces the stored absence on an edit', async () => {
  const { store } = await renderApp(LEAVE_ON_WEDNESDAY);
  await openWednesday();
  await press(/^Leave, 13 Jan/);

  await press('Holiday', 'radio');
  await fillField('Note', ' Snow day ');
  await press('Save');

  expect(store.getState().absences).toMatchObject([{ type: 'holiday', note: 'Snow day' }]);
});

it.each([[['2027-01-11']], [['2027-01-21', '2027-01-11']]])(
  'extends a saved day when its first day is set to %j',
  async (startDates) => {
    const { store } = await renderApp({
      records: { absences: [createAbsence('sick', '2027-01-13')] },
    });
    await openWednesday();
    await press(/^Sick, 13 Jan/);

    for (const startDate of startDates) await fillField('First day', startDate);
    await press('Save');

    expect(store.getState().absences).toMatchObject([
      { startDate: '2027-01-11', endDate: '2027-01-13' },
    ]);
  },
);

it('marks only the pressed day in a week of leave as sick', async () => {
  await renderApp(WEEK_OF_LEAVE);
  await openAbsences();
  await press(/^Wednesday,? 13 January/);

  await press('Sick', 'radio');
  await press('Save');

  expect(screen.getByLabelText('Leave, 4 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /13 January, Sick/ })).toBeOnTheScreen();
});

it('removes only the pressed day from a week of leave', async () => {
  const { services } = await renderApp(WEEK_OF_LEAVE);
  services.dialogs.requestConfirmation.mockResolvedValue(true);
  await openAbsences();
  await press(/^Wednesday,? 13 January/);

  await press('Remove this day');

  expect(screen.getByLabelText('Leave, 4 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /13 January$/ })).toBeOnTheScreen();
});

it('changes the whole period on request', async () => {
  const { store } = await renderApp(WEEK_OF_LEAVE);
  await openWednesday();
  await press(/^Leave, 11 Jan/);

  await press('Whole period', 'radio');
  await press('Sick', 'radio');
  await press('Save');

  expect(store.getState().absences).toMatchObject([
    { type: 'sick', startDate: '2027-01-11', endDate: '2027-01-15' },
  ]);
});

it.each([true, false])('deletes according to the confirmation %s', async (isConfirmed) => {
  const { store, services } = await renderApp(LEAVE_ON_WEDNESDAY);
  services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
  await openWednesday();
  await press(/^Leave, 13 Jan/);

  await press('Delete absence');

  expect(store.getState().absences).toHaveLength(isConfirmed ? 0 : 1);
});
