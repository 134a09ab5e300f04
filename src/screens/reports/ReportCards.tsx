import { memo } from 'react';
import { BudgetsCard } from '../../components/budgets/BudgetsCard';
import { LongEntryNotice } from '../../components/entries/LongEntryNotice';
import { UntrackedTimeNotice } from '../../components/reports/UntrackedTimeNotice';
import { LockedFeatureCard } from '../../components/subscription/LockedFeatureCard';
import { useIsEntitled } from '../../components/subscription/useIsEntitled';
import { Columns } from '../../components/ui/Columns';
import type { Report } from '../../domain/counting/report';
import { useLocale } from '../../locales/LocaleProvider';
import { CategoryCard } from './CategoryCard';
import { ClassCard } from './ClassCard';
import { LongHoursCard } from './LongHoursCard';
import { RunningBalanceCard } from './RunningBalanceCard';
import { OffHoursCard, PlaceCard } from './ShareCards';
import { WeeklyHoursCard } from './WeeklyHoursCard';

const AdvancedCards = memo(function AdvancedCards({ report }: { report: Report }) {
  return (
    <>
      <RunningBalanceCard report={report} />
      <Columns
        leading={<PlaceCard report={report} />}
        trailing={<OffHoursCard report={report} />}
      />
      <LongHoursCard report={report} />
    </>
  );
});

function AdvancedReports({ report }: { report: Report }) {
  const { t } = useLocale();
  return useIsEntitled() ? (
    <AdvancedCards report={report} />
  ) : (
    <LockedFeatureCard title={t('reports.locked.title')} message={t('reports.locked.message')} />
  );
}

/** Memoized, because the screen renders each minute even while its report is unchanged. */
export const ReportCards = memo(function ReportCards({ report }: { report: Report }) {
  return (
    <>
      <LongEntryNotice entries={report.entries} />
      <UntrackedTimeNotice report={report} />
      <BudgetsCard range={report.range} />
      <Columns
        leading={<WeeklyHoursCard report={report} />}
        trailing={<CategoryCard report={report} />}
      />
      <ClassCard report={report} />
      <AdvancedReports report={report} />
    </>
  );
});
