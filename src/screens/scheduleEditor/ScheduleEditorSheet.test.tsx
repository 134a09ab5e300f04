import { screen } from '@testing-library/react-native';
import { createSchedule } from '../../../test/records';
import { fillField, press, renderApp } from '../../../test/renderApp';
import { createAnnualSchedule } from '../../../test/schoolYear';
import type { WorkSchedule } from '../../domain/records/records';

const teachingLoad = createSchedule({
  model: 'teachingLoad',
  lessonsPerWeek: 20,
  fullTimeWeeklyMinutes: 41 * 60,
});
const laterSchedule = createSchedule({ validFromDate: '2027-01-11', targetWeeklyMinutes: 30 * 60 });

async function openWorkingTime(workSchedules: WorkSchedule[]): Promise<void> {
  await renderApp({ records: { workSchedules } });
  await press('Settings', 'tab');
  await press(/^Working time/);
}

async function openPreviousWeek(): Promise<void> {
  await press('Week', 'tab');
  await press('Previous week');
}

it('leaves earlier weeks unchanged when the load changes in mid-year', async () => {
  await openWorkingTime([teachingLoad]);
  await press('Change working time');

  await fillField('Applies from', '2027-01-11');
  await fillField('Your lessons per week', '25');
  await press('Save');

  await press('Week', 'tab');
  expect(screen.getByLabelText('Planned, 41 hours')).toBeOnTheScreen();
  await press('Previous week');
  expect(screen.getByLabelText('Planned, 32 hours 48 minutes')).toBeOnTheScreen();
});

it('changes earlier weeks too when it corrects the current schedule', async () => {
  await openWorkingTime([teachingLoad]);
  await press('Change working time');

  await press(/^Correct the current one/, 'radio');
  await fillField('Your lessons per week', '25');
  await press('Save');
  await openPreviousWeek();

  expect(screen.getByLabelText('Planned, 41 hours')).toBeOnTheScreen();
});

it('edits a past schedule', async () => {
  await openWorkingTime([teachingLoad, laterSchedule]);
  await press(/^27 Jul 2026 – 10 Jan 2027/);

  await fillField('Your lessons per week', '12,5');
  await press('Save');
  await openPreviousWeek();

  expect(screen.getByLabelText('Planned, 20 hours 30 minutes')).toBeOnTheScreen();
});

it('explains that a change replaces the schedule that starts on the same date', async () => {
  await openWorkingTime([teachingLoad, laterSchedule]);
  await press('Change working time');

  await fillField('Applies from', '2027-01-11');

  expect(screen.getByText(/replaces the working time that already starts/)).toBeOnTheScreen();
});

it('explains that a date before the first schedule moves the tracking start', async () => {
  await openWorkingTime([laterSchedule]);
  await press('Change working time');

  await fillField('Applies from', '2027-01-04');

  expect(screen.getByText(/tracking start to 4 Jan 2027.*until 10 Jan 2027/)).toBeOnTheScreen();
});

it('blocks moving a schedule to the date of another one', async () => {
  await openWorkingTime([teachingLoad, laterSchedule]);
  await press(/^Since 11 Jan 2027/);

  await fillField('Applies from', '2026-07-27');

  expect(screen.getByRole('alert')).toHaveTextContent(/Another working time starts on that day/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('extends the previous schedule when one is deleted, and not an overridden one', async () => {
  const overridden = createSchedule({ validFromDate: '2027-01-11', updatedAt: 0 });
  await openWorkingTime([teachingLoad, laterSchedule, overridden]);
  await press(/^Since 11 Jan 2027/);

  await press('Delete working time');

  expect(screen.getByRole('button', { name: /^Since 27 Jul 2026/ })).toBeOnTheScreen();
});

it('does not offer to delete the only schedule', async () => {
  await openWorkingTime([teachingLoad]);

  await press(/^Since 27 Jul 2026/);

  expect(screen.getByText('Edit working time')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete working time' })).not.toBeOnTheScreen();
});

it('displays the effect of a change that reaches earlier dates, and of no other', async () => {
  await openWorkingTime([laterSchedule]);
  await press('Change working time');
  await fillField('Hours per week', '40');
  expect(screen.queryByText(/overall balance/)).toBeNull();

  await press(/^Correct the current one/, 'radio');

  expect(
    screen.getByText(
      /plan from 11 Jan 2027 on. Your overall balance changes from −18:00 to −24:00/,
    ),
  ).toBeOnTheScreen();
});

it('accepts 0 lessons from a later date, for parental leave', async () => {
  await openWorkingTime([teachingLoad]);
  await press('Change working time');

  await fillField('Applies from', '2027-02-01');
  await fillField('Your lessons per week', '0');
  await press('Save');

  expect(screen.getByRole('button', { name: /^From 1 Feb 2027.*0 of 25/ })).toHaveTextContent(
    /0:00/,
  );
});

it('offers the hours of the teaching load after a switch to weekly hours', async () => {
  await openWorkingTime([{ ...teachingLoad, lessonsPerWeek: 15 }]);
  await press('Change working time');

  await press(/^Weekly hours/, 'radio');

  expect(screen.getByLabelText('Hours per week')).toHaveDisplayValue('24:36');
});

it('replaces the school days when the date moves to the next school year', async () => {
  await openWorkingTime([createAnnualSchedule()]);
  await press('Change working time');
  expect(screen.getByLabelText('School days')).toHaveDisplayValue('193');

  await fillField('Applies from', '2027-08-01');

  expect(screen.getByLabelText('School days')).toHaveDisplayValue('190');
});
