import type { AnnualAccount } from '../domain/reports/annualAccount';
import { getTargetSource } from '../domain/reports/annualTermsDraft';
import { formatBalance, formatDuration } from '../domain/time/duration';
import { html, type Html } from './html';
import type { PdfContent } from './pdfContent';
import { type Metric, renderMetrics } from './summary';
import { renderSection } from './table';

function listFigures(account: AnnualAccount, { report, locale: { t } }: PdfContent) {
  const { isInProgress } = report;
  const figures: (Metric | false)[] = [
    { label: t('common.recorded'), value: formatDuration(account.recordedToDateMinutes) },
    isInProgress && {
      label: t('annualAccount.targetToDate'),
      value: formatDuration(account.targetToDateMinutes),
    },
    { label: t('annualAccount.target'), value: formatDuration(account.targetMinutes) },
    {
      label: t(isInProgress ? 'annualAccount.balanceToDate' : 'annualAccount.balance'),
      value: formatBalance(account.balanceToDateMinutes),
    },
  ];
  return figures;
}

function describeYearTarget(account: AnnualAccount, { settings, locale }: PdfContent): string {
  const { derivation, yearTargetMinutes } = account;
  const duration = formatDuration(yearTargetMinutes);
  if (!derivation) return locale.t('exports.pdf.annual.contract', { duration });
  const { baseMinutes, publicHolidayMinutes } = derivation;
  return locale.t('exports.pdf.annual.derived', {
    duration,
    base: formatDuration(baseMinutes),
    publicHolidays: formatDuration(publicHolidayMinutes),
    leave: formatDuration(baseMinutes - publicHolidayMinutes - yearTargetMinutes),
    leaveDays: locale.formatNumber(settings.annualLeaveDays),
  });
}

function describeCalculation(account: AnnualAccount, content: PdfContent): string {
  const { report, settings, options, getCategory } = content;
  const { t } = content.locale;
  const { dueMinutes, yearPlannedMinutes, requiredWeeklyMinutes } = account;
  const names = settings.annualCategoryIds?.map((id) => getCategory(id).name).join(', ');
  const reductionKey = report.creditedMinutes > 0 ? 'reducedWithCredit' : 'reduced';
  const sentences = [
    describeYearTarget(account, content),
    dueMinutes < yearPlannedMinutes &&
      t(`exports.pdf.annual.${reductionKey}`, {
        due: formatDuration(dueMinutes),
        planned: formatDuration(yearPlannedMinutes),
      }),
    !options.includesAbsenceTypes && t('exports.pdf.annual.noCredit'),
    report.isInProgress && t('exports.pdf.annual.soFar'),
    names && `${t('annualAccount.limitedTo', { names })}.`,
    requiredWeeklyMinutes !== null &&
      `${t('annualAccount.requiredWeekly')}: ${formatDuration(requiredWeeklyMinutes)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function renderAnnualAccount(account: AnnualAccount, content: PdfContent): Html {
  const { t } = content.locale;
  const body = account.hasSchoolHolidays
    ? html`${renderMetrics(listFigures(account, content))}
        <p>${t(`annualAccount.explanations.${getTargetSource(content.settings)}`)}</p>
        <p>${describeCalculation(account, content)}</p>`
    : html`<p>${t('exports.pdf.annual.noHolidays')}</p>`;
  return renderSection(t('annualAccount.title'), body);
}
