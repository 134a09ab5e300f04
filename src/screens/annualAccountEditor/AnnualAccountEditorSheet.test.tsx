import { screen } from '@testing-library/react-native';
import { CATEGORY_IDS, createAbsence, createEntry } from '../../../test/records';
import { fillField, press, renderApp, setSwitch } from '../../../test/renderApp';

async function renderEditor() {
  const absences = [createAbsence('holiday', '2026-10-19', { endDate: '2026-10-30' })];
  const entries = [
    createEntry('2027-01-11 08:00', '13:00'),
    createEntry('2027-01-11 12:00', '14:00', { categoryId: CATEGORY_IDS.marking }),
  ];
  await renderApp({ records: { absences, entries } });
  await press('Reports', 'tab');
  await press('School year', 'radio');
  await press('Adjust annual account');
}

it('previews the target while the leave days are typed', async () => {
  await renderEditor();

  await fillField('Leave days per year', '25');

  expect(screen.getByLabelText('Target for a whole year, 1880 hours')).toBeOnTheScreen();
});

it('blocks Save and names the limit for too many leave days', async () => {
  await renderEditor();

  await fillField('Leave days per year', '300');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter up to 260 days, such as 30 or 27.5.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it("shows the contract's hours as the target after saving", async () => {
  await renderEditor();
  await press('Contract hours', 'radio');
  await fillField('Hours per year', '1,265');

  await press('Save');

  expect(screen.getByLabelText('Annual target, 1265 hours')).toBeOnTheScreen();
});

it('counts only the chosen categories after saving', async () => {
  await renderEditor();
  await press('Contract hours', 'radio');
  await fillField('Hours per year', '1265');
  await setSwitch('Count only some categories', true);
  await press('Marking', 'checkbox');

  await press('Save');

  expect(screen.getByLabelText('Recorded, 4 hours')).toBeOnTheScreen();
});
