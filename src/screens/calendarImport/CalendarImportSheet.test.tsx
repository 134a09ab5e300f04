import { screen } from '@testing-library/react-native';
import { createCalendar, SCHOOL_CALENDAR } from '../../../test/calendars';
import { fillField, press, renderApp } from '../../../test/renderApp';

const toPickedFile = (text) => ({ status: 'picked', fileName: 'holidays.ics', text });

async function chooseFile() {
  await press(/^Import school holidays/);
  await press('Choose a file');
}

async function openPreview(pickResult = toPickedFile(SCHOOL_CALENDAR)) {
  const app = await renderApp();
  app.services.files.pickTextFile.mockImplementation(async () => {
    if (pickResult instanceof Error) throw pickResult;
    return pickResult;
  });
  await chooseFile();
  return app;
}

it('adds the selected periods with their changed type and dates', async () => {
  const { store } = await openPreview();

  await press(/^Spring break/, 'checkbox');
  await press('Change Autumn break');
  await press('Leave', 'radio');
  await fillField('Last day', '2026-10-31');
  await press('Add 2');

  expect(store.getState().absences).toMatchObject([
    { note: 'Autumn break', type: 'leave', startDate: '2026-10-26', endDate: '2026-10-31' },
    { note: 'Winter break', type: 'holiday', startDate: '2026-12-21', endDate: '2027-01-01' },
  ]);
});

it('lists no new period on a second import, also after a period was changed', async () => {
  await openPreview();
  await press('Change Autumn break');
  await fillField('Last day', '2026-10-28');
  await press('Add 3');

  await chooseFile();

  expect(screen.getByText(/^Everything in this file is already/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('adds every period as a public holiday', async () => {
  const { store } = await openPreview();

  await press('Public holidays', 'radio');
  await press('Add 3');

  expect(store.getState().absences.map(({ type }) => type)).toEqual(Array(3).fill('publicHoliday'));
});

it('opens the editor with a holiday for a teacher without a file', async () => {
  await renderApp();
  await press(/^Import school holidays/);

  await press('Enter the dates by hand');

  expect(screen.getByRole('radio', { name: 'Holiday' })).toBeChecked();
});

it('previews another school year of the same file', async () => {
  await openPreview();

  await press('Next school year');

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByRole('checkbox', { name: /^Next autumn break/ })).toBeChecked();
});

it('selects the events of a long calendar only on request', async () => {
  await openPreview(
    toPickedFile(createCalendar(['DTSTART:20261005', 'RRULE:FREQ=WEEKLY;COUNT=21'])),
  );
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();

  await press('Select all');

  expect(screen.getByRole('button', { name: 'Add 21' })).toBeEnabled();
});

it('blocks adding while a period ends before it starts', async () => {
  await openPreview();
  await press('Change Autumn break');

  await fillField('Last day', '2026-10-01');
  await press('Finish changing Autumn break');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The last day cannot be before/);
  expect(screen.getByRole('button', { name: 'Add 3' })).toBeDisabled();
});

it.each([
  [/not a calendar file/, toPickedFile('date;name')],
  [/damaged or incomplete/, toPickedFile(SCHOOL_CALENDAR.slice(0, 200))],
  [/no events in 1 Aug 2026 – 31 Jul 2027/, toPickedFile(createCalendar(['DTSTART:20190101']))],
  [
    /more than once a day/,
    toPickedFile(createCalendar(['DTSTART:20261005', 'RRULE:FREQ=SECONDLY'])),
  ],
  [/larger than 5 MB/, { status: 'tooLarge' }],
  [/could not be read/, new Error('Permission denied')],
])('shows %s and changes nothing', async (expectedMessage, pickResult) => {
  const { storage } = await openPreview(pickResult);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(storage.writtenKeys).not.toContain('afterbell/absences');
});
