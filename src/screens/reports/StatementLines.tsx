import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { DurationText } from '../../components/ui/DurationText';
import { Touchable } from '../../components/ui/Touchable';
import type { Statement } from '../../domain/balance/statement';
import type { RangePreset } from '../../domain/reports/reportRange';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

interface StatementLineProps {
  label: string;
  minutes: number;
  isTotal?: boolean;
  onPress?: () => void;
}

function StatementLine({ label, minutes, isTotal, onPress }: StatementLineProps) {
  const { formatSpokenBalance } = useLocale();
  const spokenText = `${label}, ${formatSpokenBalance(minutes)}`;
  const labelTone = onPress ? 'accent' : 'secondaryText';
  const content = (
    <>
      <AppText
        variant={isTotal ? 'calloutStrong' : 'callout'}
        tone={isTotal ? 'text' : labelTone}
        style={styles.label}
      >
        {label}
      </AppText>
      <DurationText isBalance minutes={minutes} variant="calloutStrong" style={styles.value} />
    </>
  );
  return onPress ? (
    <Touchable accessibilityLabel={spokenText} onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenText} style={styles.line}>
      {content}
    </View>
  );
}

export function StatementLines(props: { statement: Statement; preset: RangePreset | undefined }) {
  const { broughtForwardMinutes, periodMinutes, adjustments, overallMinutes } = props.statement;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t, formatDate } = useLocale();
  return (
    <View>
      {broughtForwardMinutes !== 0 && (
        <StatementLine
          label={t('balance.statement.broughtForward')}
          minutes={broughtForwardMinutes}
        />
      )}
      <StatementLine
        label={t(`balance.statement.periods.${props.preset ?? 'custom'}`)}
        minutes={periodMinutes}
      />
      {adjustments.map(({ id, date, minutes, reason }) => (
        <StatementLine
          key={id}
          label={`${reason}, ${formatDate(date, props.preset ? 'dayMonth' : 'medium')}`}
          minutes={minutes}
          onPress={() => navigation.navigate('AdjustmentEditor', { adjustmentId: id })}
        />
      ))}
      <View style={[styles.total, { borderColor: colors.separator }]}>
        <StatementLine isTotal label={t('balance.statement.overall')} minutes={overallMinutes} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    // Equal for the lines that are buttons and those that are not.
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
  total: { borderTopWidth: StyleSheet.hairlineWidth, marginBottom: -spacing.sm },
});
