import { act, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { createFakeBilling } from '../../../dev/billing.fake';
import { extractText } from '../../../test/pdf';
import { CATEGORY_IDS, createAbsence, createEntry, createSchedule } from '../../../test/records';
import { fillField, press, renderApp, setSwitch } from '../../../test/renderApp';
import { markDeleted } from '../../domain/records/records';
import { toSettingRecords } from '../../domain/records/settings';
import { selectAllRecords } from '../../store/selectors';

const PROPERTY_OPTIONS = { seed: 20_270_114, numRuns: 6 };
const SICK_DAY = createAbsence('sick', '2027-01-13');

/** Opens the sheet on the week of 11 to 17 January 2027, as a subscriber unless stated. */
async function renderExport({ billingOutcome = 'active', ...options } = {}) {
  const app = await renderApp({
    ...options,
    services: { billing: createFakeBilling(billingOutcome) },
  });
  const isGerman = options.language === 'de';
  await press(isGerman ? 'Berichte' : 'Reports', 'tab');
  await press(isGerman ? 'Woche' : 'This week', 'radio');
  await press(isGerman ? 'Exportieren' : 'Export');
  return { ...app, files: app.services.files };
}

async function exportCsv(files) {
  await press('CSV', 'radio');
  await press('Export CSV');
  return files.shareTextFile.mock.lastCall[0];
}

async function exportPdfText(files) {
  await press('PDF', 'radio');
  await press('Export PDF');
  return extractText(files.sharePdf.mock.lastCall[0].html);
}

it('adds the class as an eighth column on request', async () => {
  const entries = [createEntry('2027-01-11 08:00', '09:00', { className: '9b German' })];
  const { files } = await renderExport({ records: { entries } });
  await press('CSV', 'radio');
  await setSwitch('Class column', true);

  const { text } = await exportCsv(files);

  expect(parse(text, { bom: true }).map((cells) => cells.slice(6))).toEqual([
    ['note', 'class'],
    ['', '9b German'],
  ]);
});

it('acceptance 9: exports five entries as a header row and five rows', async () => {
  const marking = { categoryId: CATEGORY_IDS.marking, place: 'home', note: 'Essays, year 9' };
  const entries = [
    createEntry('2027-01-11 08:00', '13:00'),
    createEntry('2027-01-11 15:00', '16:30', marking),
    createEntry('2027-01-12 08:00', '12:15'),
    createEntry('2027-01-13 08:00', '14:00'),
    createEntry('2027-01-14 07:45', '13:05'),
  ];
  const { files } = await renderExport({ records: { entries }, billingOutcome: 'expired' });

  const { text } = await exportCsv(files);

  expect(parse(text, { bom: true })).toEqual([
    ['date', 'start', 'end', 'minutes', 'category', 'place', 'note'],
    ['2027-01-11', '08:00', '13:00', '300', 'School', 'school', ''],
    ['2027-01-11', '15:00', '16:30', '90', 'Marking', 'home', 'Essays, year 9'],
    ['2027-01-12', '08:00', '12:15', '255', 'School', 'school', ''],
    ['2027-01-13', '08:00', '14:00', '360', 'School', 'school', ''],
    ['2027-01-14', '07:45', '13:05', '320', 'School', 'school', ''],
  ]);
});

it('names the file after the range chosen in the sheet', async () => {
  const { files } = await renderExport();

  await press('Month', 'radio');

  expect((await exportCsv(files)).fileName).toBe('working-hours_2027-01-01_2027-01-31.csv');
});

it('exports with semicolons on a German device', async () => {
  const { files } = await renderExport({ language: 'de', billingOutcome: 'expired' });

  await press('CSV exportieren');

  expect(files.shareTextFile).toHaveBeenCalledWith({
    fileName: 'Arbeitszeit_2027-01-11_2027-01-17.csv',
    mimeType: 'text/csv',
    text: '\uFEFFdate;start;end;minutes;category;place;note\r\n',
  });
});

it('disables the export while the range is invalid', async () => {
  await renderExport();
  await press('Custom', 'radio');

  await fillField('To', '2027-01-01');

  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

it('offers the subscription instead of the PDF without an entitlement', async () => {
  await renderExport({ billingOutcome: 'expired' });

  await press('PDF', 'radio');

  expect(screen.getByText('A report for your head teacher')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

it('shows progress until the file is shared', async () => {
  const { files } = await renderExport();
  files.sharePdf.mockReturnValue(new Promise(() => {}));

  await press('Export PDF');

  expect(screen.getByRole('button', { name: 'Creating the file…' })).toBeBusy();
});

it('shows an error when sharing fails', async () => {
  const { files } = await renderExport();
  files.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));

  await press('Export PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be created or shared/);
});

it('shares the file again on retry', async () => {
  const { files } = await renderExport();
  files.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Export PDF');

  await press('Try again');

  expect(files.sharePdf).toHaveBeenCalledTimes(2);
});

it('clears the error after a successful retry', async () => {
  const { files } = await renderExport();
  files.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Export PDF');

  await press('Try again');

  expect(screen.queryByRole('alert')).toBeNull();
});

it("clears a format's error when the other format is chosen", async () => {
  const { files } = await renderExport();
  files.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Export PDF');

  await press('CSV', 'radio');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeOnTheScreen();
});

it('displays the overlap duration', async () => {
  const entries = [
    createEntry('2027-01-11 08:00', '13:00'),
    createEntry('2027-01-11 12:00', '14:00'),
  ];
  await renderExport({ records: { entries } });

  expect(screen.getByText(/Some entries overlap by 1:00/)).toBeOnTheScreen();
});

it('warns about an entry over 24 hours', async () => {
  await renderExport({
    records: { entries: [createEntry('2027-01-11 08:00', '2027-01-12 09:00')] },
  });

  expect(screen.getByText(/is longer than 24 hours/)).toBeOnTheScreen();
});

it('does not report an entry over 24 hours as an overlap', async () => {
  await renderExport({
    records: { entries: [createEntry('2027-01-11 08:00', '2027-01-12 09:00')] },
  });

  expect(screen.queryByText(/overlap/)).toBeNull();
});

it('keeps the name, the school and the personal statement for the next PDF', async () => {
  const { storage } = await renderExport();
  await press(/^Name and personal statement/);
  await fillField('Your name', 'Teacher 9b');
  await fillField('School', 'Hill School');
  await fillField('Personal statement', 'I ask for a meeting.');
  await press('Close');
  await screen.unmount();

  const { files } = await renderExport({ storage });

  expect(await exportPdfText(files)).toMatch(/Teacher 9b Hill School.*I ask for a meeting/);
});

it('omits notes and absence types by default', async () => {
  const entries = [createEntry('2027-01-11 08:00', '09:00', { note: 'Private' })];
  const { files } = await renderExport({ records: { entries, absences: [SICK_DAY] } });

  expect(await exportPdfText(files)).not.toMatch(/Private|sick/i);
});

it('includes notes and absence types when their options are enabled', async () => {
  const entries = [createEntry('2027-01-11 08:00', '09:00', { note: 'Private' })];
  const { files } = await renderExport({ records: { entries, absences: [SICK_DAY] } });

  await setSwitch('Notes', true);
  await setSwitch('Absence types', true);

  expect(await exportPdfText(files)).toMatch(/13 Jan 2027 Sick.*Private/);
});

it('omits a deselected personal statement and keeps its text', async () => {
  const settings = toSettingRecords({ personalStatement: 'I ask for a meeting.' });
  const { files } = await renderExport({ records: { settings } });

  await press('Personal statement', 'checkbox');

  expect(await exportPdfText(files)).not.toContain('meeting');
  expect(screen.getByText('I ask for a meeting.')).toBeOnTheScreen();
});

it('omits the notes once the list of entries is deselected', async () => {
  await renderExport();
  await setSwitch('Notes', true);

  await press('List of entries', 'checkbox');

  expect(screen.getByRole('switch', { name: 'Notes' })).not.toBeChecked();
});

it('prints the balance brought forward from before the range', async () => {
  const workSchedules = [createSchedule({ validFromDate: '2027-01-08' })];
  const entries = [createEntry('2027-01-08 08:00', '18:30')];
  const { files } = await renderExport({ records: { workSchedules, entries } });

  expect(await exportPdfText(files)).toContain('Brought forward Before 11 Jan 2027 +2:30');
});

it('displays the time that the PDF omits because it has not passed', async () => {
  await renderExport({ records: { entries: [createEntry('2027-01-16 08:00', '10:00')] } });

  expect(screen.getByText(/^2:00 is entered for a time that has not yet passed/)).toBeOnTheScreen();
  expect(screen.getByText('0 entries · 0:00 recorded')).toBeOnTheScreen();
});

it('disables the PDF for a period that has not begun', async () => {
  await renderExport();

  await press('Next week');

  expect(screen.getByText(/This period has not begun/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

describe('with entries and notes that fill 101 pages', () => {
  async function renderLongExport() {
    const note = 'Line\n'.repeat(40);
    const entries = Array.from({ length: 101 }, () =>
      createEntry('2027-01-11 08:00', '09:00', { note }),
    );
    const app = await renderExport({ records: { entries } });
    await setSwitch('Notes', true);
    return app;
  }

  it('displays the page count', async () => {
    await renderLongExport();

    expect(screen.getByText(/fills about 101 pages/)).toBeOnTheScreen();
  });

  it('prints nothing if the confirmation is cancelled', async () => {
    const { files, services } = await renderLongExport();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await press('Export PDF');

    expect(files.sharePdf).not.toHaveBeenCalled();
  });

  it('prints after the confirmation', async () => {
    const { files } = await renderLongExport();

    expect((await exportPdfText(files)).match(/Timer 08:00 09:00/g)).toHaveLength(101);
  });
});

describe('for any entries', () => {
  const firstStartMs = Date.parse('2027-01-09T12:00:00Z');
  const createEntryArbitrary = (dayCount) =>
    fc
      .record({
        startSeconds: fc.nat(dayCount * 86_400),
        durationSeconds: fc.integer({ min: 1, max: 26 * 3600 }),
        offsetMinutes: fc.constantFrom(-300, 60, 330),
        categoryId: fc.constantFrom(...Object.values(CATEGORY_IDS)),
        note: fc.string({ unit: 'grapheme' }),
      })
      .map(({ startSeconds, durationSeconds, offsetMinutes, ...fields }) => ({
        ...fields,
        start: firstStartMs + startSeconds * 1000,
        end: firstStartMs + (startSeconds + durationSeconds) * 1000,
        startOffsetMinutes: offsetMinutes,
        endOffsetMinutes: offsetMinutes,
      }));
  const createEntriesArbitrary = (dayCount) =>
    fc.array(createEntryArbitrary(dayCount), { maxLength: 30, size: 'max' });

  function parseMinutes(text, pattern) {
    const [, hours, minutes] = pattern.exec(text);
    return Number(hours) * 60 + Number(minutes);
  }

  /** Replaces all entries, and returns the text of the Reports screen that matches `pattern`. */
  async function readReportsText(store, items, pattern) {
    const entries = [
      ...selectAllRecords(store.getState()).entries.map(markDeleted),
      ...items.map((fields) => createEntry('2027-01-11 08:00', '09:00', fields)),
    ];
    await press('Close');
    await act(() => store.saveRecords({ entries }));
    const text = screen.getAllByText(pattern)[0].props.children;
    await press('Export');
    return text;
  }

  it('reports the same past total on the Reports screen, in the CSV and in the PDF', async () => {
    const { store, files } = await renderExport();

    await fc.assert(
      fc.asyncProperty(createEntriesArbitrary(3), async (items) => {
        const screenText = await readReportsText(store, items, /worked of/);

        const records = parse((await exportCsv(files)).text, { bom: true, columns: true });
        const csvMinutes = records.reduce((sum, record) => sum + Number(record.minutes), 0);
        const pdfMinutes = parseMinutes(await exportPdfText(files), /Recorded (\d+):(\d\d)/);

        const screenMinutes = parseMinutes(screenText, /(\d+):(\d\d)/);
        expect([csvMinutes, pdfMinutes]).toEqual([screenMinutes, screenMinutes]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("prints the screen's balance, with sick days hidden and with future entries", async () => {
    const { store, files } = await renderExport({ records: { absences: [SICK_DAY] } });

    await fc.assert(
      fc.asyncProperty(createEntriesArbitrary(10), async (items) => {
        const balanceText = await readReportsText(store, items, /^[+−]\d+:\d\d$/);

        expect(await exportPdfText(files)).toContain(`Balance so far ${balanceText} `);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
