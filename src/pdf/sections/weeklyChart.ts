import {
  type BarColumn,
  buildBarChart,
  hasDailyBars,
  listChartPeriods,
} from '../../charts/barChart';
import type { ChartSize, GridLine, Rectangle, TimeLabel } from '../../charts/chartFrame';
import { formatDuration } from '../../domain/time/duration';
import { formatGridLabel, formatTimeLabel } from '../../locales/chartLabels';
import { html, type Html, type HtmlValue } from '../layout/html';
import { renderSection } from '../layout/table';
import type { PdfContent } from '../pdfContent';

const CHART_SIZE: ChartSize = { width: 660, height: 160, fontSize: 9 };
const MAX_LABELLED_COLUMN_COUNT = 7;

function renderRectangle(
  className: 'actual' | 'planned',
  { x, y, width, height }: Rectangle,
): Html {
  return html`<path class="${className}" d="M${x} ${y}h${width}v${height}H${x}Z" />`;
}

function renderBarValues(column: BarColumn): HtmlValue {
  const renderValue = (minutes: number, { x, y, width }: Rectangle) =>
    minutes > 0 &&
    html`<text class="bar-value" x="${x + width / 2}" y="${y - 2}"
      >${formatDuration(minutes)}</text
    >`;
  return [
    renderValue(column.actualMinutes, column.actualBar),
    renderValue(column.plannedMinutes, column.plannedBar),
  ];
}

function renderGridLine(line: GridLine, plot: Rectangle): Html {
  const className = line.hours === 0 ? 'axis' : 'grid';
  return html`<path class="${className}" d="M${plot.x} ${line.y}h${plot.width}" />
    <text x="${line.labelX}" y="${line.labelY}" text-anchor="end">${formatGridLabel(line)}</text>`;
}

export function renderWeeklyChart(content: PdfContent): Html {
  const { report, locale } = content;
  const { t } = locale;
  const { columns, gridLines, timeLabels, plot, weeksPerColumn } = buildBarChart(
    listChartPeriods(report),
    CHART_SIZE,
  );
  const renderTimeLabel = (label: TimeLabel) =>
    html`<text x="${label.x}" y="${label.y}">${formatTimeLabel(label, locale)}</text>`;

  const actualLabel = t(
    report.creditedMinutes > 0 ? 'exports.pdf.recordedAndCredited' : 'common.recorded',
  );
  const title = html`${t(hasDailyBars(report) ? 'reports.chart.dailyTitle' : 'reports.chart.title')}
    <span class="legend">
      <i class="swatch actual"></i>${actualLabel}
      <i class="swatch planned"></i>${t('common.planned')}
    </span>`;
  const averageText = t('reports.chart.averaged', { count: weeksPerColumn });
  return renderSection(
    title,
    html`<svg
        viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}"
        font-size="${CHART_SIZE.fontSize}"
      >
        ${[
          gridLines.map((line) => renderGridLine(line, plot)),
          columns.map(({ plannedBar }) => renderRectangle('planned', plannedBar)),
          columns.map(({ actualBar }) => renderRectangle('actual', actualBar)),
          columns.length <= MAX_LABELLED_COLUMN_COUNT && columns.map(renderBarValues),
          timeLabels.map(renderTimeLabel),
        ]}
      </svg>
      ${weeksPerColumn > 1 && html`<p class="muted">${averageText}</p>`}`,
  );
}
