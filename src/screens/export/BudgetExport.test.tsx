import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing.fake';
import { createBudget } from '../../../test/budgets';
import { extractText } from '../../../test/pdf';
import { createEntry } from '../../../test/records';
import { press, renderApp } from '../../../test/renderApp';

async function renderSchoolYear(budgets, billingOutcome = 'active') {
  const app = await renderApp({
    records: { budgets, entries: [createEntry('2027-01-11 08:00', '13:00')] },
    services: { billing: createFakeBilling(billingOutcome) },
  });
  await press('Reports', 'tab');
  await press('School year', 'radio');
  return app.services.files;
}

it("exports one budget from the budget's page", async () => {
  const files = await renderSchoolYear([createBudget(), createBudget({ name: 'Training' })]);
  await press(/^Directed time/);
  await press('Export budget');

  await press('Export PDF');

  const [{ fileName, html }] = files.sharePdf.mock.lastCall;
  expect(fileName).toBe('budget_2026-08-01_2027-07-31.pdf');
  expect(extractText(html)).toContain('Directed time 5:00 hours used of a limit of 1265:00');
  expect(html).not.toContain('Training');
});

it('offers the subscription instead without an entitlement', async () => {
  await renderSchoolYear([createBudget()], 'expired');
  await press(/^Directed time/);

  await press('Export budget');

  expect(screen.getByText('One page to print and sign')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

it("adds only the period's school year to the report", async () => {
  const files = await renderSchoolYear([createBudget(), createBudget({ startYear: 2025 })]);
  await press('Export');
  await press('Budgets', 'checkbox');

  await press('Export PDF');

  expect(extractText(files.sharePdf.mock.lastCall[0].html)).toContain(
    'Forecast Directed time 2026/27 Limit 1265:00 5:00 1260:00 left – Absences',
  );
});
