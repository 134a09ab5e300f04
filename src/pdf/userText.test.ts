import { ALL_PDF_OPTIONS, createPdfInput, SCHOOL_YEAR } from '../../test/pdf';
import { CATEGORIES, createAbsence, createEntry } from '../../test/records';
import { DEFAULT_SETTINGS } from '../domain/records/settings';
import { buildPdfHtml } from './buildPdfHtml';

/** Name, category and class twice each; school, reason, personal statement and two notes. */
const OCCURRENCE_COUNT = 11;

function buildMarkup(text) {
  return buildPdfHtml(
    createPdfInput({
      range: SCHOOL_YEAR,
      categories: CATEGORIES.map((category) => ({ ...category, name: text })),
      entries: [createEntry('2027-01-11 08:00', '09:00', { note: text, className: text })],
      absences: [createAbsence('holiday', '2026-10-19', { note: text })],
      adjustments: [
        { id: 'a', date: '2027-01-11', minutes: 60, reason: text, updatedAt: 1, deleted: false },
      ],
      settings: {
        ...DEFAULT_SETTINGS,
        teacherName: text,
        schoolName: text,
        personalStatement: text,
      },
      options: ALL_PDF_OPTIONS,
    }),
  );
}

it("escapes every user's text", () => {
  const markup = buildMarkup(`<b id="x">&'`);

  expect(markup).not.toContain('<b id');
  expect(markup.match(/&#60;b id=&#34;x&#34;&#62;&#38;&#39;/g)).toHaveLength(OCCURRENCE_COUNT);
});

it("isolates every user's text", () => {
  const markup = buildMarkup('כיתה');

  expect(markup.match(/(<bdi>|dir="auto">)כיתה</g)).toHaveLength(OCCURRENCE_COUNT);
});

it('removes the control characters that would end the isolation', () => {
  expect(buildMarkup('9b\u2069\u202E')).toContain('<bdi>9b</bdi> · 1 Aug 2026 – 31 Jul 2027');
});
