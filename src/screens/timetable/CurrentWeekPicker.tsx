import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import {
  getRotationWeek,
  getWeekAStartDate,
  ROTATION_WEEKS,
} from '../../domain/timetable/timetable';
import { useTodayDate } from '../../hooks/useClock';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveSettings } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';

export function CurrentWeekPicker() {
  const store = useAppStore();
  const { t } = useLocale();
  const todayDate = useTodayDate();
  const { weekAStartDate } = useStoreState(selectSettings);
  return (
    <Section title={t('timetable.currentWeek')} footer={t('timetable.currentWeekHint')}>
      <SegmentedControl
        accessibilityLabel={t('timetable.currentWeek')}
        options={ROTATION_WEEKS.map((value) => ({
          value,
          label: t(`timetable.rotations.${value}`),
        }))}
        // Sync can deliver A/B slots with settings that have no `weekAStartDate`.
        value={weekAStartDate === null ? 'unknown' : getRotationWeek(todayDate, weekAStartDate)}
        onChange={(week) => {
          if (week === 'unknown') return;
          void saveSettings(store, { weekAStartDate: getWeekAStartDate(todayDate, week) });
        }}
      />
    </Section>
  );
}
