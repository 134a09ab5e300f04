import { buildBarChart } from '../domain/charts/barChart';
import type { GridLine, Rectangle, TimeLabel } from '../domain/charts/chartFrame';
import { formatGridLabel, formatTimeLabel } from '../locales/chartLabels';
import { html, type Html } from './html';
import type { PdfContent } from './pdfContent';
import { renderSection } from './table';

const CHART_SIZE = { width: 660, height: 260, fontSize: 9 };
/** Leaves room on page one for the annual account. */
const COMPACT_CHART_SIZE = { ...CHART_SIZE, height: 160 };

function renderBar(className: 'actual' | 'planned', { x, y, width, height }: Rectangle): Html {
  return html`<path class="${className}" d="M${x} ${y}h${width}v${height}H${x}Z" />`;
}

function renderGridLine(line: GridLine, plot: Rectangle): Html {
  const className = line.hours === 0 ? 'axis' : 'grid';
  return html`<path class="${className}" d="M${plot.x} ${line.y}h${plot.width}" />
    <text x="${line.labelX}" y="${line.labelY}" text-anchor="end">${formatGridLabel(line)}</text>`;
}

export function renderWeeklyChart({ report, annualAccount, locale }: PdfContent): Html {
  const { t } = locale;
  const size = annualAccount ? COMPACT_CHART_SIZE : CHART_SIZE;
  const chart = buildBarChart(report.weeks, size);
  const renderTimeLabel = (label: TimeLabel) =>
    html`<text x="${label.x}" y="${label.y}" text-anchor="middle">
      ${formatTimeLabel(label, locale)}
    </text>`;

  const title = html`${t('reports.chart.title')}
    <span class="legend">
      <i class="swatch actual"></i>${t('reports.chart.actual')}
      <i class="swatch planned"></i>${t('common.planned')}
    </span>`;
  const averageText = t('reports.chart.averaged', { count: chart.weeksPerColumn });
  return renderSection(
    title,
    html`<svg viewBox="0 0 ${size.width} ${size.height}" font-size="${size.fontSize}">
        ${chart.columns.map(({ plannedBar }) => renderBar('planned', plannedBar))}
        ${chart.gridLines.map((line) => renderGridLine(line, chart.plot))}
        ${chart.columns.map(({ actualBar }) => renderBar('actual', actualBar))}
        ${chart.timeLabels.map(renderTimeLabel)}
      </svg>
      ${chart.weeksPerColumn > 1 && html`<p class="muted">${averageText}</p>`}`,
  );
}
