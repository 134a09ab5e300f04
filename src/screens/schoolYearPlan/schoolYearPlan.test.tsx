import { screen } from '@testing-library/react-native';
import { createSchedule } from '../../../test/records';
import { fillField, press, renderApp } from '../../../test/renderApp';
import { createAnnualSchedule, HOLIDAYS_2026 } from '../../../test/schoolYear';
import { toSettingRecords } from '../../domain/records/settings';
import { listEffectiveSchedules } from '../../domain/schedules/workSchedule';

const HOLIDAY_NOTICE = 'Your calendar has 60 days of school holidays. Are all of them off?';

async function openHolidayPrompt(records = {}) {
  const workSchedules = [
    createSchedule({ validFromDate: '2027-01-11', targetWeeklyMinutes: 2460 }),
  ];
  const app = await renderApp({ records: { workSchedules, absences: HOLIDAYS_2026, ...records } });
  expect(screen.getByText(HOLIDAY_NOTICE)).toBeOnTheScreen();
  await press('Check my plan');
  return app;
}

async function openSchoolYearReport(schoolDayCount: number) {
  const workSchedules = [createAnnualSchedule({ validFromDate: '2027-01-11', schoolDayCount })];
  const app = await renderApp({ records: { workSchedules, absences: HOLIDAYS_2026 } });
  await press('Reports', 'tab');
  await press('School year', 'radio');
  return app;
}

describe('the holiday prompt', () => {
  it('displays the weekly plan under each option', async () => {
    await openHolidayPrompt();

    expect(screen.getByRole('radio', { name: /^Yes/ })).toHaveTextContent(/41:00 a week/);
    expect(screen.getByRole('radio', { name: /^No,/ })).toHaveTextContent(/47:22 a school week/);
  });

  it('keeps the plan and does not return after "Yes" and a restart', async () => {
    const { storage } = await openHolidayPrompt();
    await press(/^Yes/, 'radio');
    await press('Save');

    await screen.unmount();
    await renderApp({ storage });

    expect(screen.queryByText(HOLIDAY_NOTICE)).toBeNull();
    await press('Week', 'tab');
    expect(screen.getByLabelText('Planned, 41 hours')).toBeOnTheScreen();
  });

  it('displays the effect of "No" before it changes the plan', async () => {
    await openHolidayPrompt();

    await press(/^No,/, 'radio');
    expect(screen.getByText(/overall balance changes from −24:36 to −28:26/)).toBeOnTheScreen();
    await press('Save');

    await press('Week', 'tab');
    expect(screen.getByLabelText('Planned, 47 hours 22 minutes')).toBeOnTheScreen();
  });

  it('is prefilled with the contract hours of format 1', async () => {
    await openHolidayPrompt({ settings: toSettingRecords({ annualTargetMinutes: 1800 * 60 }) });

    expect(screen.getByRole('radio', { name: /^No,/ })).toHaveTextContent(/46:38 a school week/);
  });
});

it('asks for the counts of a new school year, and saves them from its first day', async () => {
  const records = { workSchedules: [createAnnualSchedule()] };
  const { store } = await renderApp({ records, now: '2027-08-02 09:00' });

  await press('Check the days');
  await fillField('School days', '188');
  await press('Save');

  expect(listEffectiveSchedules(store.getState().workSchedules)).toMatchObject([
    { validFromDate: '2026-08-01', schoolDayCount: 193 },
    { validFromDate: '2027-08-01', schoolDayCount: 188, annualMinutes: 108_000 },
  ]);
  expect(screen.queryByRole('button', { name: 'Check the days' })).toBeNull();
});

describe('school days that differ from the calendar', () => {
  it('are named in the school-year report, which offers to add holidays', async () => {
    await openSchoolYearReport(190);
    expect(screen.getByText(/counts 190 school days.*calendar has 193/)).toBeOnTheScreen();

    await press('Add holidays');

    expect(screen.getByRole('heading', { name: 'Absences' })).toBeOnTheScreen();
  });

  it('take the count of the calendar after a confirmation with the effect', async () => {
    const { store, services } = await openSchoolYearReport(190);

    await press('Use 193 days');

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'Your overall balance changes from −28:26 to −28:00.' }),
    );
    expect(store.getState().workSchedules).toMatchObject([{ schoolDayCount: 193 }]);
  });
});
