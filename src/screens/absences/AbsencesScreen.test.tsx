import { screen } from '@testing-library/react-native';
import { createAbsence } from '../../../test/records';
import { press, renderApp } from '../../../test/renderApp';

const ABSENCES = [
  createAbsence('holiday', '2026-12-23', { endDate: '2027-01-06', note: 'Winter break' }),
  createAbsence('sick', '2027-01-13', { halfDay: true }),
  createAbsence('leave', '2026-03-02'),
];

async function openAbsences(absences = ABSENCES) {
  await renderApp({ records: { absences } });
  await press('Week', 'tab');
  await press('Absences');
}

it('lists the periods of this school year with the days used per type', async () => {
  await openAbsences();

  expect(screen.getByRole('button', { name: /^Holiday, 23 Dec.*Winter break$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Holiday, 11 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sick, 0.5 days')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Leave,/ })).toBeNull();
});

it('titles a holiday with its name', async () => {
  await openAbsences();

  expect(screen.getByRole('button', { name: /Winter break$/ })).toHaveTextContent(
    /Winter break23 Dec 2026 – 6 Jan 2027 · Holiday/,
  );
});

it('shows the previous school year', async () => {
  await openAbsences();

  await press('Previous school year');

  expect(screen.getByText('2025/26')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Leave, Mon,? 2 Mar 2026/ })).toBeOnTheScreen();
});

it('labels each day of the displayed month with its absence', async () => {
  await openAbsences();

  await press('Previous month');

  expect(screen.getByRole('button', { name: /23 December, Holiday$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /22 December$/ })).toBeOnTheScreen();
});

it('opens the absence of a pressed day', async () => {
  await openAbsences();

  await press(/^Monday,? 4 January, Holiday/);
  await press('Whole period', 'radio');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Winter break');
});

it('adds leave on a pressed future day, and lists it', async () => {
  await openAbsences([]);
  expect(screen.getByText('No absences yet')).toBeOnTheScreen();

  await press(/^Wednesday,? 20 January$/);
  await press('Save');

  expect(screen.getByRole('button', { name: /^Leave, Wed,? 20 Jan 2027/ })).toBeOnTheScreen();
});
