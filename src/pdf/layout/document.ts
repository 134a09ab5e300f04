import type { Settings } from '../../domain/records/settings';
import type { CalendarDate } from '../../domain/time/calendarDate';
import type { Locale } from '../../locales/locale';
import { html, type Html, type HtmlValue, joinParts, renderUserText } from './html';
import { renderStylesheet } from './stylesheet';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

export interface DocumentContext {
  settings: Pick<Settings, 'teacherName' | 'schoolName'>;
  todayDate: CalendarDate;
  locale: Locale;
}

interface DocumentParts {
  /** `title` and `period` are also the page footer, so they must not contain user input. */
  title: string;
  period: string;
  sections: HtmlValue;
}

function renderHeader({ title, period }: DocumentParts, context: DocumentContext): Html {
  const { t, formatDate } = context.locale;
  const teacherName = context.settings.teacherName.trim();
  const schoolName = context.settings.schoolName.trim();
  const date = formatDate(context.todayDate, 'medium');
  return html`<header>
    <div>
      <h1>${title}</h1>
      <p class="period">${period}</p>
    </div>
    <div class="author">
      ${teacherName && html`<p class="name">${renderUserText(teacherName)}</p>`}
      ${schoolName && html`<p>${renderUserText(schoolName)}</p>`}
      <p class="muted">${t('exports.pdf.createdOn', { date })}</p>
    </div>
  </header>`;
}

/** `subjectParts` identify what is signed, since the document's header may be on another page. */
export function renderSignatures(
  subjectParts: readonly HtmlValue[],
  { settings, locale: { t } }: DocumentContext,
): Html {
  const teacherName = settings.teacherName.trim();
  return html`<p class="signed-subject">
      ${joinParts([teacherName && renderUserText(teacherName), ...subjectParts])}
    </p>
    <div class="signatures">
      <p>${t('exports.pdf.signatures.teacher')}</p>
      <p>${t('exports.pdf.signatures.management')}</p>
    </div>`;
}

/** Returns one self-contained HTML document, for A4 and Letter alike. */
export function buildDocument(parts: DocumentParts, context: DocumentContext): string {
  const fullTitle = `${parts.title} · ${parts.period}`;
  return html`<!doctype html>
    <html lang="${context.locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="format-detection" content="telephone=no" />
        <title>${fullTitle}</title>
        ${renderStylesheet(fullTitle)}
      </head>
      <body>
        ${renderHeader(parts, context)} ${parts.sections}
      </body>
    </html>`.markup;
}
