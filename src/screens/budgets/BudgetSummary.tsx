import { useNavigation } from '@react-navigation/native';
import { BudgetBar } from '../../components/budgets/BudgetBar';
import { BudgetWarning } from '../../components/budgets/BudgetWarning';
import { useBudgetCategories } from '../../components/budgets/useBudgets';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Stat, StatRow } from '../../components/ui/Stat';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import { describeLimitDate, getBudgetName, isLimitExceeded } from '../../locales/budgetTexts';
import { useLocale } from '../../locales/LocaleProvider';

export function BudgetSummary({ status, onEdit }: { status: BudgetStatus; onEdit: () => void }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { budget, budgetMinutes, usedMinutes, leftMinutes, forecastMinutes } = status;
  const { names, color } = useBudgetCategories(budget);
  const isExceeded = isLimitExceeded(status);
  const warning = describeLimitDate(status, locale);
  const terms = [
    budget.percentage && t('budgets.page.share', { percentage: formatNumber(budget.percentage) }),
    names?.join(', ') ?? t('budgets.editor.allCategories'),
  ].filter(Boolean);

  return (
    <>
      <Card tint={color}>
        <AppText role="heading" variant="headline">
          {getBudgetName(budget, locale)}
        </AppText>
        <Stat variant="display" label={t('budgets.used')} minutes={usedMinutes} />
        <BudgetBar status={status} color={color} />
        <StatRow>
          {budgetMinutes !== null && (
            <Stat label={t(`budgets.kinds.${budget.kind}`)} minutes={budgetMinutes} />
          )}
          {leftMinutes !== null && (
            <Stat
              label={t(leftMinutes < 0 ? 'budgets.over' : 'budgets.left')}
              minutes={Math.abs(leftMinutes)}
              tone={isExceeded ? 'negative' : undefined}
            />
          )}
          {forecastMinutes > usedMinutes && (
            <Stat label={t('budgets.forecast')} minutes={forecastMinutes} />
          )}
        </StatRow>
        {warning && <BudgetWarning message={warning} isExceeded={isExceeded} />}
        {terms.length > 0 && (
          <AppText variant="footnote" tone="secondaryText">
            {terms.join(' · ')}
          </AppText>
        )}
      </Card>
      {budgetMinutes === null && (
        <Notice
          kind="warning"
          message={t('budgets.noAnnualHours')}
          actions={[
            {
              label: t('budgets.openWorkingTime'),
              onPress: () => navigation.navigate('WorkSchedules'),
            },
          ]}
        />
      )}
      {names?.length === 0 && (
        <Notice
          kind="warning"
          message={t('budgets.noCategories')}
          actions={[{ label: t('budgets.chooseCategories'), onPress: onEdit }]}
        />
      )}
    </>
  );
}
