import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  findLastBudgetYear,
  getStartYear,
  getYearRange,
  listYearBudgets,
} from '../../domain/budgets/budget';
import { findRangePreset } from '../../domain/reports/reportRange';
import { formatSchoolYear } from '../../domain/schedules/schoolYearStart';
import type { DateRange } from '../../domain/time/calendarDate';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { getBudgetName } from '../../locales/budgetTexts';
import { useLocale } from '../../locales/LocaleProvider';
import { copyYearBudgets } from '../../store/actions/budgetActions';
import { selectSettings } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { ReportCard } from '../reports/ReportCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { BudgetRow } from './BudgetRow';
import { useBudgetStatuses } from './useBudgets';

interface YearProps {
  startYear: number;
  schoolYearStart: string;
}

function EmptyYear({ startYear, schoolYearStart }: YearProps) {
  const store = useAppStore();
  const locale = useLocale();
  const { t } = locale;
  const budgets = useStoreState((state) => state.budgets);
  const lastYear = findLastBudgetYear(budgets, startYear);
  if (lastYear === null) {
    return (
      <AppText variant="callout" tone="secondaryText">
        {t('budgets.empty')}
      </AppText>
    );
  }
  const names = listYearBudgets(budgets, lastYear).map((budget) => getBudgetName(budget, locale));
  return (
    <>
      <AppText variant="callout" tone="secondaryText">
        {t('budgets.copy.message', { names: names.join(', ') })}
      </AppText>
      <Button
        variant="secondary"
        isSmall
        label={t('budgets.copy.action', {
          year: formatSchoolYear(getYearRange(lastYear, schoolYearStart)),
        })}
        onPress={() => void copyYearBudgets(store, lastYear, startYear)}
        style={styles.copyButton}
      />
    </>
  );
}

function YearBudgetsCard({ startYear, schoolYearStart }: YearProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const statuses = useBudgetStatuses(startYear);
  return (
    <ReportCard
      title={t('budgets.title')}
      accessory={
        <View style={styles.addButton}>
          <IconButton
            isPlain
            icon="add"
            accessibilityLabel={t('budgets.add')}
            onPress={() => navigation.navigate('BudgetEditor', { startYear })}
          />
        </View>
      }
    >
      {statuses.length === 0 ? (
        <EmptyYear startYear={startYear} schoolYearStart={schoolYearStart} />
      ) : (
        <View style={styles.rows}>
          {statuses.map((status) => (
            <BudgetRow key={status.budget.id} status={status} />
          ))}
        </View>
      )}
    </ReportCard>
  );
}

/** Renders nothing unless `range` is one school year. */
export function BudgetsCard({ range }: { range: DateRange }) {
  const schoolYearStart = useStoreState((state) => selectSettings(state).schoolYearStart);
  if (findRangePreset(range, schoolYearStart) !== 'schoolYear') return null;
  const startYear = getStartYear(range.fromDate, schoolYearStart);
  return <YearBudgetsCard startYear={startYear} schoolYearStart={schoolYearStart} />;
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding.
  addButton: { margin: -spacing.md },
  copyButton: { alignSelf: 'flex-start' },
  rows: { gap: spacing.lg },
});
