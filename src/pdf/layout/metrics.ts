import { html, type Html } from './html';

export interface Metric {
  label: string;
  value: string;
  detail?: string | false;
}

/** Renders labelled metrics in a row. */
export function renderMetrics(metrics: readonly (Metric | false)[]): Html {
  const renderMetric = ({ label, value, detail }: Metric) =>
    html`<div>
      <dt>${label}</dt>
      <dd class="value">${value}</dd>
      ${detail && html`<dd class="muted">${detail}</dd>`}
    </div>`;
  return html`<dl>${metrics.map((metric) => metric && renderMetric(metric))}</dl>`;
}

/** Renders a horizontal bar that is full at `maximum`. */
export function renderBar(
  value: number,
  maximum: number,
  className: 'actual' | 'planned' = 'actual',
): Html {
  const widthPercent = Math.min((value * 100) / Math.max(maximum, 1), 100).toFixed(1);
  return html`<i class="bar ${className}" style="width: ${widthPercent}%"></i>`;
}
