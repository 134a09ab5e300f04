import { View } from 'react-native';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { HOLIDAY_RULES, ROTATION_WEEKS } from '../../domain/records/records';
import { createWeekLookup, getHolidayRule } from '../../domain/timetable/rotation';
import type { ChangeDates } from '../../domain/timetable/timetable';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveCurrentWeek, saveHolidayRule } from '../../store/actions/timetableActions';

/** The rotation is shared by all timetables, so a change never starts later than today. */
export function RotationSettings({ fromDate, todayDate }: ChangeDates) {
  const store = useAppStore();
  const { t } = useLocale();
  const week = useStoreState((state) => createWeekLookup(state)(todayDate));
  const rule = useStoreState((state) => getHolidayRule(state.rotationChanges, todayDate));
  const dates = { fromDate: fromDate < todayDate ? fromDate : todayDate, todayDate };
  return (
    <>
      <Section
        title={t('timetable.currentWeek')}
        footer={fromDate < todayDate ? undefined : t('timetable.currentWeekHint')}
      >
        <SegmentedControl
          accessibilityLabel={t('timetable.currentWeek')}
          options={ROTATION_WEEKS.map((value) => ({
            value,
            label: t(`timetable.rotations.${value}`),
          }))}
          value={week}
          onChange={(value) => void saveCurrentWeek(store, value, dates)}
        />
      </Section>
      <Section title={t('timetable.holidayRule')}>
        <View role="radiogroup" aria-label={t('timetable.holidayRule')}>
          <RowGroup>
            {HOLIDAY_RULES.map((value) => (
              <Row
                key={value}
                role="radio"
                aria-checked={value === rule}
                title={t(`timetable.holidayRules.${value}.title`)}
                subtitle={t(`timetable.holidayRules.${value}.hint`)}
                trailingIcon={value === rule ? 'checkCircle' : 'circle'}
                onPress={() => void saveHolidayRule(store, value, dates)}
              />
            ))}
          </RowGroup>
        </View>
      </Section>
    </>
  );
}
