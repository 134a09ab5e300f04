import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing.fake';
import { CATEGORIES, CATEGORY_IDS, createAbsence, createEntry } from '../../../test/records';
import { advanceTime, fillField, press, renderApp } from '../../../test/renderApp';
import * as reportModule from '../../domain/counting/report';

/** Without the subscription, unless `options` has other services. */
async function renderReports(options = {}) {
  await renderApp({ services: { billing: createFakeBilling('expired') }, ...options });
  await press('Reports', 'tab');
}

async function chooseCustomRange(fromDate: string, toDate: string) {
  await press('Custom', 'radio');
  await fillField('From', fromDate);
  await fillField('To', toDate);
}

async function renderAdvancedReports(entries) {
  await renderReports({ records: { entries }, services: { billing: createFakeBilling('active') } });
}

it('acceptance 8: shows three slices whose sum equals the total of a custom range', async () => {
  const entries = [
    createEntry('2026-11-03 08:00', '13:00'),
    createEntry('2026-11-10 14:00', '17:00', { categoryId: CATEGORY_IDS.marking }),
    createEntry('2026-11-20 14:00', '15:00', { categoryId: CATEGORY_IDS.tests }),
    createEntry('2026-11-21 14:00', '15:00', { categoryId: CATEGORY_IDS.parentMeetings }),
  ];
  await renderReports({ records: { entries } });

  await chooseCustomRange('2026-11-03', '2026-11-20');

  expect(screen.getAllByTestId('pie-slice')).toHaveLength(3);
  expect(screen.getByLabelText('School, 5 hours, 56%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Marking, 3 hours, 33%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tests, 1 hour, 11%')).toBeOnTheScreen();
  expect(screen.getByText(/^9:00 worked of/)).toBeOnTheScreen();
});

it.each(['2027-01-11', '2027-01-12'])(
  'acceptance 11: credits 1 hour of 23:00–01:00 to %s',
  async (date) => {
    await renderApp();
    await press('Add time');
    await fillField('Date', '2027-01-11');
    await fillField('Start', '23:00');
    await fillField('End', '01:00');
    await press('Save');
    await press('Reports', 'tab');

    await chooseCustomRange(date, date);

    expect(screen.getByText(/^1:00 worked of/)).toBeOnTheScreen();
  },
);

describe('the summary', () => {
  it('displays the balance so far while the period is in progress', async () => {
    const entries = [
      createEntry('2027-01-11 08:00', '17:20'),
      createEntry('2027-01-12 08:00', '16:45'),
      createEntry('2027-01-14 08:00', '15:12'),
    ];
    await renderReports({ records: { entries, absences: [createAbsence('sick', '2027-01-13')] } });

    await press('This week', 'radio');

    expect(screen.getByLabelText('Balance so far, plus 2 hours 5 minutes')).toBeOnTheScreen();
    expect(
      screen.getByText('33:17 worked of 31:12 planned includes 8:00 sick credit 6:43 to go'),
    ).toBeOnTheScreen();
  });

  it('shows empty charts and 0:00 without entries', async () => {
    await renderReports();

    expect(screen.getByText(/^0:00 worked of/)).toBeOnTheScreen();
    expect(screen.getByText(/^No time recorded in this period/)).toBeOnTheScreen();
    expect(screen.queryByTestId('pie-slice')).toBeNull();
  });

  it('warns about an entry over 24 hours', async () => {
    const entries = [createEntry('2027-01-11 08:00', '2027-01-12 09:00')];

    await renderReports({ records: { entries } });

    expect(screen.getByText(/24 hours/)).toBeOnTheScreen();
  });
});

describe('the range', () => {
  it.each([
    ['This week', 'Previous week', '4 Jan – 10 Jan 2027'],
    ['Month', 'Previous month', '1 Dec – 31 Dec 2026'],
    ['Month', 'Next month', '1 Feb – 28 Feb 2027'],
    ['School year', 'Next school year', '1 Aug 2027 – 31 Jul 2028'],
  ])('moves from "%s" with "%s" to %s', async (preset, buttonName, expectedRange) => {
    await renderReports();
    await press(preset, 'radio');

    await press(buttonName);

    expect(screen.getAllByText(expectedRange)[0]).toBeOnTheScreen();
  });

  it('opens the Export sheet on the period shown', async () => {
    await renderReports();
    await press('Previous month');

    await press('Export');

    expect(screen.getByRole('heading', { name: 'Table for a spreadsheet' })).toBeOnTheScreen();
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  it('advances to the next month at midnight', async () => {
    await renderReports({ now: '2027-01-31 23:59' });

    await advanceTime(60_000);

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it.each([
    ['To', '2026-12-31', 'The last day is before the first. Change one of the two dates.'],
    ['From', '2010-01-01', 'Choose a period of up to 10 years.'],
  ])('keeps the last valid range when %s is %s', async (label, date, expectedError) => {
    await renderReports();
    await press('Custom', 'radio');

    await fillField(label, date);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByText('1 Jan – 31 Jan 2027')).toBeOnTheScreen();
  });
});

describe('the charts and the table', () => {
  const records = { entries: [createEntry('2027-01-05 08:00', '13:30')] };

  it('shows the exact values of a tapped bar', async () => {
    await renderReports({ records });

    await fireEvent(screen.getByRole('img', { name: /^Bar chart/ }), 'responderRelease', {
      nativeEvent: { locationX: 120 },
    });

    expect(screen.getByText('5:30 of 40:00')).toBeOnTheScreen();
  });

  it('selects the previous bar with its button', async () => {
    await renderReports({ records });

    await press('Previous bar');

    expect(screen.getByText('5:30 of 40:00')).toBeOnTheScreen();
  });

  it('keeps the history of an archived category', async () => {
    const categories = CATEGORIES.map((category) => ({ ...category, archived: true }));

    await renderReports({ records: { ...records, categories } });

    expect(screen.getByLabelText('School, 5 hours 30 minutes, 100%')).toBeOnTheScreen();
  });

  it('opens a week from its row', async () => {
    await renderReports({ records });

    await press(
      'Week 1, 4 Jan – 10 Jan 2027, Actual 5 hours 30 minutes, Planned 40 hours, Balance minus 34 hours 30 minutes',
    );

    expect(screen.getByText('Week 1 · 4 Jan – 10 Jan 2027')).toBeOnTheScreen();
  });

  it('announces no balance for a future week', async () => {
    await renderReports();

    const name = 'Week 3, 18 Jan – 24 Jan 2027, Actual 0 minutes, Planned 40 hours';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('displays no zeros for a week with neither plan nor hours', async () => {
    await renderReports();

    await chooseCustomRange('2026-07-13', '2026-07-19');

    expect(screen.getByRole('button', { name: /^Week 29,/ })).toHaveTextContent(/Nothing planned/);
  });

  it('renders only the first rows of ten years', async () => {
    await renderReports();

    await chooseCustomRange('2017-02-01', '2027-01-31');

    expect(screen.getAllByRole('button', { name: /^Week \d+,/ }).length).toBeLessThan(30);
  });
});

describe('while another tab is focused', () => {
  afterEach(() => jest.restoreAllMocks());

  it('builds no report for a timer tap or a clock tick', async () => {
    await renderReports();
    await press('Today', 'tab');
    const buildReport = jest.spyOn(reportModule, 'buildReport');

    await press(/^Start Marking/);
    await advanceTime(60_000);

    const fromDates = new Set(buildReport.mock.calls.map(([input]) => input.range.fromDate));
    expect(fromDates).toContain('2027-01-11');
    expect(fromDates).not.toContain('2027-01-01');
  });

  it('shows the changes on return', async () => {
    await renderReports();
    await press('Today', 'tab');
    await press(/^Start Marking/);
    await advanceTime(5 * 60_000);

    await press('Reports', 'tab');

    expect(screen.getByText(/^0:05 worked of/)).toBeOnTheScreen();
  });
});

describe('the advanced reports', () => {
  const entries = [
    createEntry('2027-01-09 10:00', '12:00', { place: 'home' }),
    createEntry('2027-01-11 09:00', '20:00'),
  ];

  it('are locked without the subscription', async () => {
    await renderReports({ records: { entries } });

    expect(screen.getByRole('heading', { name: 'Advanced reports' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Running balance' })).toBeNull();
  });

  it('show the hours by place, in evenings and at weekends', async () => {
    await renderAdvancedReports(entries);

    expect(screen.getByLabelText('Home, 2 hours, 15%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Evenings from 18:00, 2 hours, 15%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weekends, 2 hours, 15%')).toBeOnTheScreen();
  });

  it('omit a place without hours', async () => {
    await renderAdvancedReports(entries);

    expect(screen.queryByLabelText(/^Other, /)).toBeNull();
  });

  it('describe the running balance in text', async () => {
    await renderAdvancedReports(entries);

    const name =
      'Line chart of the balance. Lowest minus 59 hours, highest 0 minutes, last minus 59 hours.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('open a long day from its list', async () => {
    await renderAdvancedReports(entries);
    await press('Days over 10 hours, 1');

    await press(/11 Jan 2027, 11 hours$/);

    expect(screen.getByRole('heading', { name: 'Entries' })).toBeOnTheScreen();
  });
});
