import { StyleSheet, View } from 'react-native';
import { MAX_RANGE_YEARS, RANGE_PRESETS } from '../../domain/reports/reportRange';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { Columns } from '../ui/Columns';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DateRow } from './DateTimeRows';
import { PeriodStepper } from './PeriodStepper';
import type { RangeMode, RangeSelection } from './useRangeSelection';

const MODES: readonly RangeMode[] = [...RANGE_PRESETS, 'custom'];

const RANGE_ERROR_KEYS = {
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

function CustomRangeFields({ selection }: { selection: RangeSelection }) {
  const { t } = useLocale();
  const { draft, rangeError, setDraft } = selection;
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
        error={rangeError ? t(RANGE_ERROR_KEYS[rangeError], { count: MAX_RANGE_YEARS }) : undefined}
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
      <PeriodStepper preset={mode} range={selection.range} onMove={selection.movePeriod} />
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
});
