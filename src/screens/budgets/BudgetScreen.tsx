import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBudgetStatuses } from '../../components/budgets/useBudgets';
import { ScreenFrame, useScreenScrollProps } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { DurationText } from '../../components/ui/DurationText';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { RowList } from '../../components/ui/RowList';
import { SectionTitle } from '../../components/ui/Section';
import { getYearRange } from '../../domain/budgets/budget';
import type { BudgetDay } from '../../domain/budgets/budgetStatus';
import type { Budget } from '../../domain/records/records';
import { followRedirect } from '../../domain/records/redirects';
import { formatSchoolYear } from '../../domain/schedules/schoolYearStart';
import { useFocusedStoreState } from '../../hooks/useFocusedState';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectSettings } from '../../store/selectors';
import { BudgetCategoriesCard, BudgetWeeksCard } from './BudgetCharts';
import { BudgetSummary } from './BudgetSummary';

function BudgetDayRow({ day: { date, usedMinutes } }: { day: BudgetDay }) {
  const navigation = useNavigation();
  const { formatDate, formatSpokenDuration } = useLocale();
  const title = formatDate(date, 'shortWithYear');
  return (
    <Row
      title={title}
      accessibilityLabel={`${title}, ${formatSpokenDuration(usedMinutes)}`}
      onPress={() => navigation.navigate('DayDetail', { date })}
    >
      <DurationText variant="calloutStrong" minutes={usedMinutes} />
    </Row>
  );
}

function BudgetPage({ budget }: { budget: Budget }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const scrollProps = useScreenScrollProps();
  const { id, startYear } = budget;
  const schoolYearStart = useStoreState((state) => selectSettings(state).schoolYearStart);
  const status = useBudgetStatuses(startYear).find((item) => item.budget.id === id);
  if (!status) return null;

  const range = getYearRange(startYear, schoolYearStart);
  const usedDays = status.days.filter((day) => day.usedMinutes > 0).reverse();
  const openEditor = () => navigation.navigate('BudgetEditor', { startYear, budgetId: id });

  return (
    <ScreenFrame
      header={
        <BackHeader
          title={t('budgets.page.title')}
          eyebrow={formatSchoolYear(range)}
          actions={
            <>
              <IconButton
                icon="share"
                accessibilityLabel={t('exports.budget.title')}
                onPress={() => navigation.navigate('BudgetExport', { budgetId: id })}
              />
              <IconButton icon="edit" accessibilityLabel={t('budgets.edit')} onPress={openEditor} />
            </>
          }
        />
      }
    >
      <RowList
        scrollProps={scrollProps}
        header={
          <>
            <BudgetSummary status={status} onEdit={openEditor} />
            {status.forecastMinutes > 0 && <BudgetWeeksCard status={status} />}
            {usedDays.length === 0 ? (
              <EmptyState
                icon="flag"
                title={t('budgets.page.unusedTitle')}
                message={t('budgets.page.unused')}
              />
            ) : (
              <>
                <BudgetCategoriesCard status={status} range={range} />
                <SectionTitle title={t('budgets.page.days', { count: usedDays.length })} />
              </>
            )}
          </>
        }
        items={usedDays}
        getKey={(day) => day.date}
        renderRow={(day) => <BudgetDayRow day={day} />}
      />
    </ScreenFrame>
  );
}

/** Closes once its budget is deleted, here or on another device. */
export function BudgetScreen({ navigation, route }: ScreenProps<'Budget'>) {
  const isFocused = useIsFocused();
  const budget = useFocusedStoreState(({ budgets, redirects }) => {
    const budgetId = followRedirect(redirects.budgets, route.params.budgetId);
    return budgets.find(({ id }) => id === budgetId);
  });
  useEffect(() => {
    if (!budget && isFocused) navigation.goBack();
  }, [budget, isFocused, navigation]);
  return budget ? <BudgetPage budget={budget} /> : null;
}
