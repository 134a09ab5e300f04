import { buildPieSlices, getRingPath } from '../../charts/pieChart';
import { addPercentages } from '../../domain/reports/percentages';
import { formatDuration } from '../../domain/time/duration';
import { renderCategoryIcon } from '../layout/categoryIcon';
import { html, type Html, renderUserText } from '../layout/html';
import { renderSection, renderTable } from '../layout/table';
import type { PdfContent } from '../pdfContent';

const PIE_SIZE = 144;
const CENTER = PIE_SIZE / 2;
/** A narrower slice is too small for its number. */
const MIN_LABELLED_PERCENTAGE = 3;

/** Slices and table rows have the same numbers, so the chart is legible in grayscale. */
function renderPie({ report, getCategory }: PdfContent): Html {
  const slices = buildPieSlices(addPercentages(report.categories), PIE_SIZE).map((slice, index) => {
    const { x, y } = slice.center;
    const { color } = getCategory(slice.categoryId);
    const label = html`<text class="slice-number" x="${x}" y="${y}" dy="0.35em"
      >${index + 1}</text
    >`;
    return [
      html`<path class="slice" fill="${color}" d="${slice.path}" />`,
      slice.percentage >= MIN_LABELLED_PERCENTAGE && label,
    ];
  });
  return html`<svg width="${PIE_SIZE}" height="${PIE_SIZE}" viewBox="0 0 ${PIE_SIZE} ${PIE_SIZE}">
    ${slices.length > 0 ? slices : html`<path class="planned" d="${getRingPath(PIE_SIZE)}" />`}
    <text class="pie-total" x="${CENTER}" y="${CENTER}" dy="0.35em">
      ${formatDuration(report.recordedMinutes)}
    </text>
  </svg>`;
}

function renderCategoryTable({ report, getCategory, locale: { t } }: PdfContent): Html {
  if (report.categories.length === 0) return html`<p class="muted">${t('exports.pdf.noTime')}</p>`;
  const rows = addPercentages(report.categories).map((share, index) => {
    const category = getCategory(share.categoryId);
    const style = `background: ${category.color}`;
    const number = html`<b class="category-number" style="${style}">${index + 1}</b>`;
    return {
      cells: [
        [number, renderCategoryIcon(category), renderUserText(category.name)],
        formatDuration(share.recordedMinutes),
        t('reports.percentage', { percentage: share.percentage }),
      ],
    };
  });
  return renderTable({
    columns: [
      { title: t('common.category') },
      { title: t('exports.pdf.hours'), widthPercent: 18, isNumeric: true },
      { title: t('exports.pdf.share'), widthPercent: 18, isNumeric: true },
    ],
    rows,
    totalCells: [
      t('exports.pdf.total'),
      formatDuration(report.recordedMinutes),
      t('reports.percentage', { percentage: 100 }),
    ],
  });
}

export function renderCategoryChart(content: PdfContent): Html {
  return renderSection(
    content.locale.t('exports.pdf.byCategory'),
    html`<div class="categories">
      ${renderPie(content)}
      <div>${renderCategoryTable(content)}</div>
    </div>`,
  );
}
