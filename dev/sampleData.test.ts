import { buildReport } from '../src/domain/counting/report';
import { recordChangesSchema } from '../src/domain/records/recordSchemas';
import { deviceTimeZone, toMoment } from '../src/domain/time/localTime';
import { createSlotLookup } from '../src/domain/timetable/slotLookup';
import { listSuggestions } from '../src/domain/timetable/suggestions';
import { createSampleRecords } from './sampleData';

function createRecordsAt(isoTime) {
  return createSampleRecords({
    nowMs: Date.parse(isoTime),
    locale: { language: 'de', t: (key) => key },
  });
}

it('creates equal records for equal options', () => {
  expect(createRecordsAt('2027-01-14T15:42Z')).toEqual(createRecordsAt('2027-01-14T15:42Z'));
});

it('creates no entry that ends in the future', () => {
  const { entries } = createRecordsAt('2027-01-14T15:42Z');

  const latestEndMs = Math.max(...entries.map((entry) => entry.end));

  expect(latestEndMs).toBeLessThanOrEqual(Date.parse('2027-01-14T15:42Z'));
});

it('includes the previous school year in August', () => {
  const { workSchedules } = createRecordsAt('2027-08-02T10:00Z');

  expect(workSchedules[0].validFromDate).toBe('2026-08-01');
});

it.each(['2027-01-14T15:42Z', '2027-08-02T10:00Z', '2028-02-29T23:30Z'])(
  'creates valid records at %s',
  (isoTime) => {
    expect(() => recordChangesSchema.parse(createRecordsAt(isoTime))).not.toThrow();
  },
);

describe('on Thursday 2027-01-14 at 16:42', () => {
  const nowMs = new Date(2027, 0, 14, 16, 42).getTime();
  const records = createRecordsAt(new Date(nowMs).toISOString());
  const range = { fromDate: '2026-08-01', toDate: '2027-01-14' };
  const report = buildReport({ ...records, range, nowMs, todayDate: range.toDate });

  it('has more than 48 hours in the sixth and twelfth term week', () => {
    const longWeeks = report.weeks.filter((week) => week.recordedMinutes > 48 * 60);

    expect(longWeeks.map((week) => week.range.fromDate)).toEqual(['2026-10-12', '2026-12-07']);
  });

  it('has entries for four classes', () => {
    const classNames = new Set(records.entries.flatMap(({ className }) => className ?? []));

    expect([...classNames].sort()).toEqual(['10a', '6c', '7a', '9b']);
  });

  it('has annual hours, budgets and adjustments', () => {
    expect(records).toMatchObject({
      workSchedules: [{ annualMinutes: expect.any(Number) }],
      budgets: { length: 2 },
      balanceAdjustments: [{ minutes: 3720 }, { minutes: -600 }],
    });
  });

  it('has a timetable without an open suggestion', () => {
    const listSlots = createSlotLookup(records);
    const context = { now: toMoment(nowMs, deviceTimeZone), timeZone: deviceTimeZone };

    const suggestions = report.days.flatMap((day) =>
      listSuggestions(day, { ...context, slots: listSlots(day.date) }),
    );

    expect(records.timetableSlots).toHaveLength(17);
    expect(suggestions).toEqual([]);
  });
});
