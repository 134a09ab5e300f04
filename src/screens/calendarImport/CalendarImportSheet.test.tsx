import { screen } from '@testing-library/react-native';
import { createCalendar, createEvent, SCHOOL_CALENDAR } from '../../../test/calendars';
import { fillField, press, renderApp, setSwitch } from '../../../test/renderApp';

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

/** Imports an Easter holiday from 22 March to 3 April, then previews it with other dates. */
async function previewEasterAgain(start, end) {
  const createFile = (...dates) => toPickedFile(createCalendar(createEvent('Easter', ...dates)));
  const app = await openPreview(createFile('20270322', '20270404'));
  await press('Add 1');
  app.services.files.pickTextFile.mockResolvedValue(createFile(start, end));
  await chooseFile();
  return app;
}

function listAbsences(store) {
  return store
    .getState()
    .absences.map(({ type, startDate, endDate }) => `${startDate}/${endDate} ${type}`)
    .sort();
}

it('adds the selected periods with their changed type and dates', async () => {
  const { store } = await openPreview();

  await press(/^Spring break/, 'checkbox');
  await press('Change Autumn break');
  await press('Leave', 'radio');
  await fillField('Last day', '2026-10-31');
  await press('Add 2');

  expect(listAbsences(store)).toEqual([
    '2026-10-26/2026-10-31 leave',
    '2026-12-21/2027-01-01 holiday',
  ]);
});

it.each([
  [false, '2026-10-26/2026-10-30 leave'],
  [true, '2026-10-26/2026-10-30 holiday'],
])(
  'asks before another file replaces an edit, with the response %p',
  async (isConfirmed, expectedAbsence) => {
    const { store, services } = await openPreview();
    services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await press('Change Autumn break');
    await press('Leave', 'radio');

    await press(/^holidays\.ics/);
    await press('Add 3');

    expect(listAbsences(store)[0]).toBe(expectedAbsence);
  },
);

it('lists no new period on a second import', async () => {
  await previewEasterAgain('20270322', '20270404');

  expect(screen.getByText(/^Everything in this file is already/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('updates a period whose last day was corrected', async () => {
  const { store } = await previewEasterAgain('20270322', '20270411');
  expect(screen.getByText('Changes the last day from 3 Apr to 10 Apr')).toBeOnTheScreen();

  await press('Update 1');

  expect(listAbsences(store)).toEqual(['2027-03-22/2027-04-10 holiday']);
});

it('updates the type of a period that is imported again', async () => {
  const { store } = await previewEasterAgain('20270322', '20270404');

  await press('Public holidays', 'radio');
  await press('Update 1');

  expect(listAbsences(store)).toEqual(['2027-03-22/2027-04-03 publicHoliday']);
});

it('restores the previous dates when an update is undone', async () => {
  const { store } = await previewEasterAgain('20270322', '20270411');
  await press('Update 1');

  await press('Undo');

  expect(listAbsences(store)).toEqual(['2027-03-22/2027-04-03 holiday']);
});

it('adds a moved period beside the stored one on request', async () => {
  const { store } = await previewEasterAgain('20270412', '20270417');
  await press('Change Easter');

  await setSwitch('Keep the existing dates too', true);
  await press('Add 1');

  expect(listAbsences(store)).toEqual([
    '2027-03-22/2027-04-03 holiday',
    '2027-04-12/2027-04-16 holiday',
  ]);
});

it('does not add a period that was edited to equal a stored one', async () => {
  await previewEasterAgain('20270412', '20270417');
  await press('Change Easter');
  await setSwitch('Keep the existing dates too', true);

  await fillField('First day', '2027-03-22');
  await fillField('Last day', '2027-04-03');

  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('names a skipped event and offers the others', async () => {
  const events = [
    ['SUMMARY:Open day', 'DTSTART:20270230'],
    createEvent('Half term', '20270215', '20270220'),
  ];

  await openPreview(toPickedFile(createCalendar(...events)));

  expect(screen.getByText('Skipped: Open day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1' })).toBeEnabled();
});

it('offers a timed event unselected, with its times', async () => {
  const event = ['SUMMARY:Briefing', 'DTSTART:20270120T153000', 'DTEND:20270120T163000'];

  await openPreview(toPickedFile(createCalendar(event)));

  expect(screen.getByRole('checkbox', { name: /^Briefing.*15:30–16:30$/ })).not.toBeChecked();
});

it('saves the edits of one school year while the next is displayed', async () => {
  const { store } = await openPreview();
  await press('Change Autumn break');
  await fillField('Last day', '2026-10-28');

  await press('Next school year');
  await press('Add 4');

  expect(listAbsences(store)).toEqual([
    '2026-10-26/2026-10-28 holiday',
    '2026-12-21/2027-01-01 holiday',
    '2027-03-29/2027-04-09 holiday',
    '2027-10-25/2027-10-29 holiday',
  ]);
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

  expect(screen.getByRole('button', { name: 'Add 1' })).toBeEnabled();
  expect(screen.getByRole('checkbox', { name: /^Next autumn break/ })).toBeChecked();
});

it('selects events without a holiday name only on request', async () => {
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
  [/end of the calendar file is missing/, toPickedFile(SCHOOL_CALENDAR.slice(0, 200))],
  [/no events in 1 Aug 2026 – 31 Jul 2027/, toPickedFile(createCalendar(['DTSTART:20190101']))],
  [/not saved as UTF-8/, { status: 'notUtf8', fileName: 'holidays.ics' }],
  [/larger than 5 MB/, { status: 'tooLarge', fileName: 'holidays.ics' }],
  [/could not be read/, new Error('Permission denied')],
])('shows %s and changes nothing', async (expectedMessage, pickResult) => {
  const { storage } = await openPreview(pickResult);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(storage.writtenKeys).not.toContain('afterbell/absences');
});
