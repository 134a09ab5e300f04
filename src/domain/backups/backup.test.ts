import fc from 'fast-check';
import { createBackupText, parseValidBackup, readFixture } from '../../../test/backups';
import { createAbsence, createEntry } from '../../../test/records';
import { createReportInput } from '../../../test/reportInput';
import { buildReport } from '../counting/report';
import { omitDeleted } from '../records/records';
import { parseBackup } from './backup';

const fixtureText = readFixture('backup-v1.json');

function overrideFields(fields: object): string {
  return JSON.stringify({ ...JSON.parse(fixtureText), ...fields });
}

describe('the version 1 fixture', () => {
  it('produces the expected report', () => {
    const { records } = parseValidBackup(fixtureText);

    const report = buildReport(createReportInput(records));

    expect(report).toMatchObject({
      recordedMinutes: 420,
      creditedMinutes: 394,
      plannedMinutes: 1968,
    });
  });

  it('keeps every field of every entry that is not deleted', () => {
    const { entries } = parseValidBackup(fixtureText).records;

    expect(omitDeleted(entries)).toEqual(omitDeleted(JSON.parse(fixtureText).records.entries));
  });
});

it('reads a file saved with a byte-order mark and CRLF like the original', () => {
  const text = `\uFEFF${fixtureText.replaceAll('\n', '\r\n')}`;

  expect(parseValidBackup(text)).toEqual(parseValidBackup(fixtureText));
});

it.each([
  ['an empty file', ' \n', 'empty'],
  ['a CSV export', 'date,start,end\r\n2027-01-11,08:00,13:00', 'notBackup'],
  ['JSON from another app', '{"version":1,"records":{}}', 'notBackup'],
  ['JSON null', 'null', 'notBackup'],
  ['a later version with other fields', overrideFields({ version: 3, records: 7 }), 'newerVersion'],
  ['a backup without records', overrideFields({ records: undefined }), 'corrupt'],
  ['a backup with an out-of-range createdAt', overrideFields({ createdAt: 9e15 }), 'corrupt'],
])('rejects %s', (_description, text, cause) => {
  expect(parseBackup(text)).toEqual({ failure: { cause } });
});

it('reports a backup that ends anywhere after its format field as truncated', () => {
  const text = createBackupText({ entries: [createEntry('2027-01-11 08:00', '13:00')] });

  fc.assert(
    fc.property(fc.integer({ min: text.indexOf(','), max: text.length - 1 }), (length) => {
      expect(parseBackup(text.slice(0, length))).toEqual({ failure: { cause: 'truncated' } });
    }),
    { seed: 1 },
  );
});

it.each([
  ['an entry that ends before its start', { entries: [createEntry('2027-01-11 13:00', '08:00')] }],
  ['an absence on 30 February', { absences: [createAbsence('sick', '2027-02-30')] }],
  ['no schedule', { workSchedules: [] }],
])('returns the record type for %s', (_description, records) => {
  const [recordType] = Object.keys(records);

  expect(parseBackup(createBackupText(records))).toEqual({
    failure: { cause: 'invalidRecords', recordType },
  });
});

it.each([1, 2])('returns the record type for a missing list in version %i', (version) => {
  const records = { ...JSON.parse(createBackupText()).records, entries: undefined };

  expect(parseBackup(overrideFields({ version, records }))).toEqual({
    failure: { cause: 'invalidRecords', recordType: 'entries' },
  });
});

it('rejects an entry whose updatedAt overflows to Infinity', () => {
  const entries = [createEntry('2027-01-11 08:00', '13:00', { updatedAt: 777 })];
  const text = createBackupText({ entries }).replace('"updatedAt":777', '"updatedAt":1e999');

  expect(parseBackup(text)).toEqual({
    failure: { cause: 'invalidRecords', recordType: 'entries' },
  });
});
