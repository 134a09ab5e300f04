import { StyleSheet, View } from 'react-native';
import { type DateRange, getIsoWeek } from '../domain/calendarDate';
import { MAX_RANGE_YEARS, RANGE_PRESETS, type RangePreset } from '../domain/reportRange';
import type { RangeMode, RangeSelection } from '../hooks/useRangeSelection';
import type { Locale } from '../locales/locale';
import { useLocale } from '../locales/LocaleProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Columns } from './Columns';
import { DateRow } from './DateTimeRows';
import { IconButton } from './IconButton';
import { RowGroup } from './RowGroup';
import { SegmentedControl } from './SegmentedControl';

const MODES: readonly RangeMode[] = [...RANGE_PRESETS, 'custom'];

const PROBLEM_KEYS = {
  unsupportedDate: 'common.unsupportedDate',
  endBeforeStart: 'reports.range.endBeforeStart',
  tooLong: 'reports.range.tooLong',
} as const;

interface RangePickerProps {
  /** From `useRangeSelection`. */
  selection: RangeSelection;
  /** Puts the presets and the period side by side in a wide window. */
  hasColumns?: boolean;
}

function formatPeriod(preset: RangePreset, range: DateRange, { t, formatDate }: Locale): string {
  if (preset === 'month') return formatDate(range.fromDate, 'monthYear');
  if (preset === 'week') {
    const { weekNumber, year } = getIsoWeek(range.fromDate);
    return `${t('common.weekNumber', { number: weekNumber })} · ${year}`;
  }
  const [fromYear, toYear] = [range.fromDate.slice(0, 4), range.toDate.slice(0, 4)];
  return fromYear === toYear ? fromYear : `${fromYear}/${toYear.slice(2)}`;
}

function PeriodStepper({ preset, selection }: { preset: RangePreset; selection: RangeSelection }) {
  const locale = useLocale();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="back"
        accessibilityLabel={locale.t(`reports.range.previous.${preset}`)}
        onPress={() => selection.movePeriod(-1)}
      />
      <AppText aria-live="polite" variant="headline" isCentered style={styles.period}>
        {formatPeriod(preset, selection.range, locale)}
      </AppText>
      <IconButton
        icon="forward"
        accessibilityLabel={locale.t(`reports.range.next.${preset}`)}
        onPress={() => selection.movePeriod(1)}
      />
    </View>
  );
}

function CustomRangeFields({ selection }: { selection: RangeSelection }) {
  const { t } = useLocale();
  const { draft, problem, setDraft } = selection;
  return (
    <RowGroup>
      <DateRow
        title={t('reports.range.from')}
        value={draft.fromDate}
        onChange={(fromDate) => setDraft({ ...draft, fromDate })}
      />
      <DateRow
        title={t('reports.range.to')}
        value={draft.toDate}
        error={problem ? t(PROBLEM_KEYS[problem], { count: MAX_RANGE_YEARS }) : undefined}
        onChange={(toDate) => setDraft({ ...draft, toDate })}
      />
    </RowGroup>
  );
}

/** Presets with previous and next, and a custom range. */
export function RangePicker({ selection, hasColumns }: RangePickerProps) {
  const { t } = useLocale();
  const { mode } = selection;
  const weekKey = mode === 'week' && !selection.includesToday ? 'otherWeek' : 'week';
  const presets = (
    <SegmentedControl
      accessibilityLabel={t('reports.range.label')}
      options={MODES.map((value) => ({
        value,
        label: t(`reports.range.modes.${value === 'week' ? weekKey : value}`),
      }))}
      value={mode}
      onChange={selection.selectMode}
    />
  );
  const period =
    mode === 'custom' ? (
      <CustomRangeFields selection={selection} />
    ) : (
      <PeriodStepper preset={mode} selection={selection} />
    );

  if (hasColumns) return <Columns leading={presets} trailing={period} />;
  return (
    <View style={styles.stack}>
      {presets}
      {period}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  period: { flex: 1 },
});
