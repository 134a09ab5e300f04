import { ALL_PDF_OPTIONS, buildPdfText, createPdfInput, extractText } from '../../test/pdf';
import { createEntry } from '../../test/records';
import { buildPdfHtml } from './buildPdfHtml';
import { renderPagedTable } from './layout/table';

function listBlockRowCounts(rows) {
  const blocks = renderPagedTable('Weeks', { columns: [{ title: 'Week' }], rows });
  return blocks.map(({ markup }) => markup.match(/<tbody/g).length);
}

function getSignedText(overrides) {
  const markup = buildPdfHtml(createPdfInput(overrides));
  return extractText(`<body>${markup.slice(markup.lastIndexOf('<section>'))}`);
}

it.each([
  [0, []],
  [13, [13]],
  [14, [7, 7]],
  [53, [11, 11, 10, 11, 10]],
])('splits %i rows into blocks of %j', (rowCount, expected) => {
  expect(listBlockRowCounts(Array(rowCount).fill({ cells: [1] }))).toEqual(expected);
});

it('ends a block after a row with a long note', () => {
  const rows = [{ cells: [1], note: 'Line\n'.repeat(40) }, { cells: [2] }, { cells: [3] }];

  expect(listBlockRowCounts(rows)).toEqual([1, 2]);
});

it("repeats a table's header in each block, and its title only in the first", () => {
  const text = buildPdfText({ range: { fromDate: '2026-08-03', toDate: '2027-01-17' } });

  expect(text.match(/(Weeks )?Week Period/g)).toEqual(['Weeks Week Period', 'Week Period']);
});

it('keeps the signature lines with the total of the weeks', () => {
  expect(getSignedText({})).toMatch(/^ Weeks .* Total – 40:00 0:00 −40:00 .* Date and signature/);
});

it('keeps the signature lines with the total of the entries', () => {
  const entries = [createEntry('2027-01-11 08:00', '09:00')];

  expect(getSignedText({ entries, options: ALL_PDF_OPTIONS })).toMatch(
    /^ Entries .* Total 1:00 .* Date and signature/,
  );
});
