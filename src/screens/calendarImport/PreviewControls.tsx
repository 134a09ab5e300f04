import { StyleSheet, View } from 'react-native';
import type { HolidayPreview } from '../../components/absences/useHolidayPreview';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useLayout } from '../../components/ui/useLayout';
import type { CalendarType } from '../../domain/absences/calendars/calendarSuggestions';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';

const MIN_HINT_WIDTH = 130;

interface PreviewControlsProps {
  preview: HolidayPreview;
  calendarType: CalendarType;
  /** The file has events that are probably not holidays. */
  isMixed: boolean;
  onChangeType: (type: CalendarType) => void;
}

/** The controls that apply to every period of the preview. */
export function PreviewControls({ preview, calendarType, ...props }: PreviewControlsProps) {
  const { t } = useLocale();
  const { fontScale } = useLayout();
  const newCandidates = preview.candidates.filter(({ isAdded }) => !isAdded);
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
          onChange={props.onChangeType}
        />
      </Section>
      {newCandidates.length === 0 ? (
        <Notice kind="success" message={t('holidays.import.allAdded')} />
      ) : (
        <View style={styles.selection}>
          <AppText
            variant="footnote"
            tone="secondaryText"
            style={[styles.hint, { flexBasis: MIN_HINT_WIDTH * fontScale }]}
          >
            {t(props.isMixed ? 'holidays.import.mixedCalendar' : 'holidays.import.checkDates')}
          </AppText>
          <Button
            isSmall
            variant="plain"
            label={t(isAllSelected ? 'holidays.import.selectNone' : 'holidays.import.selectAll')}
            onPress={() => preview.editCandidates(newKeys, { isSelected: !isAllSelected })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  hint: { flexGrow: 1, paddingLeft: spacing.xs },
});
