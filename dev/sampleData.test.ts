import { recordChangesSchema } from '../src/domain/recordSchemas';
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
