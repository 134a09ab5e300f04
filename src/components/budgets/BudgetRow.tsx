import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import { formatDuration } from '../../domain/time/duration';
import {
  describeForecast,
  describeLeft,
  describeLimitDate,
  getBudgetName,
  isLimitExceeded,
} from '../../locales/budgetTexts';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { DurationText } from '../ui/DurationText';
import { Touchable } from '../ui/Touchable';
import { BudgetBar } from './BudgetBar';
import { BudgetWarning } from './BudgetWarning';
import { useBudgetCategories } from './useBudgets';

export function BudgetRow({ status }: { status: BudgetStatus }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatSpokenDuration } = locale;
  const { budget, usedMinutes, budgetMinutes } = status;
  const { names, color } = useBudgetCategories(budget);
  const name = getBudgetName(budget, locale);
  const warning =
    names?.length === 0 ? t('budgets.noCategories') : describeLimitDate(status, locale);
  const listDetails = (format: typeof formatDuration) =>
    [describeLeft(status, locale, format), describeForecast(status, locale, format)].filter(
      Boolean,
    );
  const describeTotal = (format: typeof formatDuration) =>
    budgetMinutes === null ? '' : t('common.ofPlanned', { duration: format(budgetMinutes) });
  const spokenParts = [
    name,
    `${formatSpokenDuration(usedMinutes)} ${describeTotal(formatSpokenDuration)}`.trim(),
    ...listDetails(formatSpokenDuration),
    warning,
  ];

  return (
    <Touchable
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Budget', { budgetId: budget.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="calloutStrong" style={styles.name}>
          {name}
        </AppText>
        <View style={[styles.line, styles.metrics]}>
          <DurationText variant="calloutStrong" minutes={usedMinutes} />
          <AppText variant="footnote" tone="secondaryText" isTabular>
            {describeTotal(formatDuration)}
          </AppText>
        </View>
      </View>
      <BudgetBar status={status} color={color} />
      <AppText variant="footnote" tone="secondaryText" isTabular>
        {listDetails(formatDuration).join(' · ')}
      </AppText>
      {warning && <BudgetWarning message={warning} isExceeded={isLimitExceeded(status)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  metrics: { maxWidth: '100%', columnGap: spacing.xs },
  name: { flexShrink: 1 },
});
