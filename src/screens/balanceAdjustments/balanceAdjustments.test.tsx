import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing.fake';
import { createEntry, createSchedule } from '../../../test/records';
import { fillField, press, renderApp } from '../../../test/renderApp';
import { createAdjustment } from '../../../test/schoolYear';

/** The balance so far is +18:30. */
const RECORDS = {
  workSchedules: [createSchedule({ validFromDate: '2027-01-13' })],
  entries: [createEntry('2027-01-13 04:00', '22:30'), createEntry('2027-01-14 00:00', '16:00')],
};
const PAYOUT = createAdjustment('2026-12-15', -600);

async function openSchoolYearReport(balanceAdjustments = []) {
  const services = { billing: createFakeBilling('expired') };
  const app = await renderApp({ records: { ...RECORDS, balanceAdjustments }, services });
  await press('Reports', 'tab');
  await press('School year', 'radio');
  return app;
}

it('ends a report in the statement, without the subscription', async () => {
  await openSchoolYearReport([createAdjustment('2026-07-01', 62 * 60), PAYOUT]);

  expect(screen.getByText(/^34:30 worked of 16:00 planned/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Brought forward, plus 62 hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('This school year, plus 18 hours 30 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid out, 15 Dec, minus 10 hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overall, plus 70 hours 30 minutes')).toBeOnTheScreen();
});

it('omits a statement that would only repeat the balance', async () => {
  await openSchoolYearReport();

  expect(screen.getByLabelText('Balance so far, plus 18 hours 30 minutes')).toBeOnTheScreen();
  expect(screen.queryByText('Overall')).toBeNull();
});

it('adds a payout from the report, after displaying its effect', async () => {
  await openSchoolYearReport();
  await press('Adjust balance');

  await press('Paid out', 'radio');
  await fillField('Hours', '10');
  expect(screen.getByText(/changes from \+18:30 to \+8:30/)).toBeOnTheScreen();
  await press('Save');

  expect(screen.getByLabelText('Overall, plus 8 hours 30 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance so far, plus 18 hours 30 minutes')).toBeOnTheScreen();
});

it('dates overtime from before the app before the tracking start', async () => {
  await renderApp({ records: RECORDS });
  await press('Settings', 'tab');
  await press(/^Working time/);
  await press(/^Balance adjustments/);
  await press('Add adjustment');

  await press('From before Afterbell', 'radio');
  await fillField('Hours', '62');
  await press('Save');

  expect(
    screen.getByLabelText('From before Afterbell, 12 Jan 2027, plus 62 hours'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Overall balance, plus 80 hours 30 minutes')).toBeOnTheScreen();
});

it('displays the errors of an empty form on Save', async () => {
  const { store } = await openSchoolYearReport();
  await press('Adjust balance');

  await press('Save');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(store.getState().balanceAdjustments).toEqual([]);
});

it('deletes an adjustment from the statement', async () => {
  await openSchoolYearReport([PAYOUT]);
  await press(/^Paid out, 15 Dec/);

  await press('Delete adjustment');

  expect(screen.queryByText('Overall')).toBeNull();
});
