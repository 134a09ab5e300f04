import { useOverallBalance } from '../../components/balance/useBalance';
import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DurationText, getBalanceTone } from '../../components/ui/DurationText';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Stat } from '../../components/ui/Stat';
import { sortAdjustments } from '../../domain/balance/statement';
import type { BalanceAdjustment } from '../../domain/records/records';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';

export function BalanceAdjustmentsScreen({ navigation }: ScreenProps<'BalanceAdjustments'>) {
  const { colors } = useTheme();
  const { t, formatDate, formatSpokenBalance } = useLocale();
  const adjustments = useStoreState((state) => sortAdjustments(state.balanceAdjustments).reverse());
  const overallMinutes = useOverallBalance();

  function renderAdjustment({ id, date, minutes, reason }: BalanceAdjustment) {
    const dateText = formatDate(date, 'medium');
    return (
      <Row
        key={id}
        isEmphasized
        title={reason}
        subtitle={dateText}
        accessibilityLabel={`${reason}, ${dateText}, ${formatSpokenBalance(minutes)}`}
        onPress={() => navigation.navigate('AdjustmentEditor', { adjustmentId: id })}
      >
        <DurationText isBalance minutes={minutes} variant="calloutStrong" />
      </Row>
    );
  }

  return (
    <Screen header={<BackHeader title={t('balance.adjustments.title')} />}>
      <Card tint={colors.accent}>
        <Stat
          label={t('balance.adjustments.overall')}
          minutes={overallMinutes}
          isBalance
          variant="display"
          tone={getBalanceTone(overallMinutes, true)}
        />
        <Button
          label={t('balance.adjustments.add')}
          onPress={() => navigation.navigate('AdjustmentEditor', {})}
        />
      </Card>
      {adjustments.length > 0 ? (
        <Section footer={t('balance.adjustments.footer')}>
          <RowGroup>{adjustments.map(renderAdjustment)}</RowGroup>
        </Section>
      ) : (
        <EmptyState
          icon="trend"
          title={t('balance.adjustments.empty.title')}
          message={t('balance.adjustments.empty.message')}
        />
      )}
    </Screen>
  );
}
