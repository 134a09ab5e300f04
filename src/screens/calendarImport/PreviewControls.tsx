import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useLayout } from '../../components/ui/useLayout';
import { isMixedCalendar } from '../../domain/absences/holidayCandidates';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import type { CalendarType, useCalendarCandidates } from './useCalendarCandidates';

const MIN_HINT_WIDTH = 130;

/** The controls that apply to every period of the preview. */
export function PreviewControls(props: { preview: ReturnType<typeof useCalendarCandidates> }) {
  const { candidates, calendarType, setCalendarType, setSelected } = props.preview;
  const { t } = useLocale();
  const { fontScale } = useLayout();
  const newCandidates = candidates.filter(({ isAdded }) => !isAdded);
  if (newCandidates.length === 0) {
    return <Notice kind="success" message={t('holidays.import.allAdded')} />;
  }

  const newKeys = newCandidates.map(({ key }) => key);
  const isAllSelected = newCandidates.every(({ isSelected }) => isSelected);
  return (
    <>
      <Section title={t('holidays.import.addAs')}>
        <SegmentedControl<CalendarType>
          accessibilityLabel={t('holidays.import.addAs')}
          options={[
            { value: 'holiday', label: t('holidays.import.title') },
            { value: 'publicHoliday', label: t('holidays.public.title') },
          ]}
          value={calendarType}
          onChange={setCalendarType}
        />
      </Section>
      {isMixedCalendar(candidates.length) && (
        <Notice kind="info" message={t('holidays.import.mixedCalendar')} />
      )}
      <View style={styles.selection}>
        <AppText
          variant="footnote"
          tone="secondaryText"
          style={[styles.hint, { flexBasis: MIN_HINT_WIDTH * fontScale }]}
        >
          {t('holidays.import.checkDates')}
        </AppText>
        <Button
          isSmall
          variant="plain"
          label={t(isAllSelected ? 'holidays.import.selectNone' : 'holidays.import.selectAll')}
          onPress={() => setSelected(newKeys, !isAllSelected)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  hint: { flexGrow: 1, paddingLeft: spacing.xs },
});
