import { useNavigation } from '@react-navigation/native';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { useAnnualAccount, useAnnualTerms } from '../../components/reports/useAnnualAccount';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChoiceChip';
import { Columns } from '../../components/ui/Columns';
import { getBalanceTone } from '../../components/ui/DurationText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Stat, StatRow } from '../../components/ui/Stat';
import type { Report } from '../../domain/counting/report';
import type { AnnualAccount } from '../../domain/reports/annualAccount';
import { getTargetSource } from '../../domain/reports/annualTermsDraft';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { ReportCard } from './ReportCard';

function HolidayPrompt({ date }: { date: CalendarDate }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <>
      <AppText variant="callout">{t('annualAccount.needsHolidays')}</AppText>
      <ChipGroup>
        <Button
          isSmall
          label={t('annualAccount.importHolidays')}
          onPress={() => navigation.navigate('CalendarImport', { date })}
        />
        <Button
          isSmall
          variant="secondary"
          label={t('annualAccount.enterHolidays')}
          onPress={() => navigation.navigate('Absences', { date })}
        />
      </ChipGroup>
    </>
  );
}

function AccountFigures(props: { account: AnnualAccount; isInProgress: boolean }) {
  const { account, isInProgress } = props;
  const { t } = useLocale();
  const { balanceToDateMinutes, requiredWeeklyMinutes } = account;
  const balance = (
    <Stat
      label={t(isInProgress ? 'annualAccount.balanceToDate' : 'annualAccount.balance')}
      minutes={balanceToDateMinutes}
      isBalance
      variant="largeTitle"
      tone={getBalanceTone(balanceToDateMinutes, isInProgress)}
    />
  );
  const totals = (
    <StatRow>
      <Stat label={t('common.recorded')} minutes={account.recordedToDateMinutes} />
      {isInProgress && (
        <Stat label={t('annualAccount.targetToDate')} minutes={account.targetToDateMinutes} />
      )}
      <Stat label={t('annualAccount.target')} minutes={account.targetMinutes} />
    </StatRow>
  );
  return (
    <>
      <Columns leading={balance} trailing={totals} />
      <ProgressBar value={account.recordedMinutes} maximum={account.targetMinutes} />
      {requiredWeeklyMinutes !== null && (
        <Stat label={t('annualAccount.requiredWeekly')} minutes={requiredWeeklyMinutes} />
      )}
    </>
  );
}

/** `report` covers one whole school year. */
export function AnnualAccountCard({ report }: { report: Report }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const getCategory = useCategoryLookup();
  const settings = useAnnualTerms();
  const account = useAnnualAccount(report, settings);
  const names = settings.annualCategoryIds?.map((id) => getCategory(id).name).join(', ');
  return (
    <ReportCard
      title={t('annualAccount.title')}
      accessory={
        <Button
          isSmall
          variant="secondary"
          label={t('annualAccount.adjust')}
          accessibilityLabel={t('annualAccount.adjustLabel')}
          onPress={() => navigation.navigate('AnnualAccountEditor')}
        />
      }
      footnote={t(`annualAccount.explanations.${getTargetSource(settings)}`)}
    >
      {account.hasSchoolHolidays ? (
        <AccountFigures account={account} isInProgress={report.isInProgress} />
      ) : (
        <HolidayPrompt date={report.range.fromDate} />
      )}
      {names && <AppText variant="footnote">{t('annualAccount.limitedTo', { names })}</AppText>}
    </ReportCard>
  );
}
