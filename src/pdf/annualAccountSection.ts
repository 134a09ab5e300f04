import type { AnnualAccount } from '../domain/reports/annualAccount';
import { formatBalance, formatDuration } from '../domain/duration';
import { html, type Html } from './html';
import type { PdfContent } from './pdfContent';
import { type Figure, renderFigures } from './summary';
import { renderSection } from './table';

function listFigures(account: AnnualAccount, { report, locale: { t } }: PdfContent) {
  const { isInProgress } = report;
  const figures: (Figure | false)[] = [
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

function describeTarget(account: AnnualAccount, content: PdfContent): string {
  const { settings, options, getCategory } = content;
  const { t, formatNumber } = content.locale;
  const sourceKey = settings.annualTargetMinutes === null ? 'derived' : 'contract';
  const { requiredWeeklyMinutes } = account;
  const names = settings.annualCategoryIds?.map((id) => getCategory(id).name).join(', ');
  const sentences = [
    t(`exports.pdf.annual.${sourceKey}`, {
      duration: formatDuration(account.yearTargetMinutes),
      leaveDays: formatNumber(settings.annualLeaveDays),
    }),
    t(`exports.pdf.annual.${options.includesAbsenceTypes ? 'absenceTypes' : 'absences'}`),
    names && `${t('annualAccount.limitedTo', { names })}.`,
    requiredWeeklyMinutes !== null &&
      `${t('annualAccount.requiredWeekly')}: ${formatDuration(requiredWeeklyMinutes)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function renderAnnualAccount(account: AnnualAccount, content: PdfContent): Html {
  const { t } = content.locale;
  const body = account.hasSchoolHolidays
    ? html`${renderFigures(listFigures(account, content))}
        <p>${t('annualAccount.explanation')} ${describeTarget(account, content)}</p>`
    : html`<p>${t('exports.pdf.annual.noHolidays')}</p>`;
  return renderSection(t('annualAccount.title'), body);
}
