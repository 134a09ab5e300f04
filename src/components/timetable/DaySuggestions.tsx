import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { joinClassName } from '../../domain/classes/classNames';
import { type CalendarDate, getDayRange } from '../../domain/time/calendarDate';
import { type Suggestion, toSuggestionDraft } from '../../domain/timetable/suggestions';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { useCategoryLookup } from '../categories/useCategoryLookup';
import { ActionRow } from '../ui/ActionRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Separator } from '../ui/RowGroup';
import { SuggestionCard } from './SuggestionCard';
import { useSuggestedDays, useSuggestionDecision } from './useSuggestions';

export function SuggestionRow({ suggestion }: { suggestion: Suggestion }) {
  const navigation = useNavigation();
  const { t, formatTimeRange } = useLocale();
  const decideSuggestions = useSuggestionDecision();
  const { color, icon, ...category } = useCategoryLookup()(suggestion.slot.categoryId);
  const name = joinClassName(category.name, suggestion.slot);
  const times = suggestion.intervals
    .map((interval) => formatTimeRange(interval.startMinuteOfDay, interval.endMinuteOfDay))
    .join(', ');

  return (
    <ActionRow
      icon={icon}
      iconColor={color}
      title={name}
      subtitle={`${times} · ${t(`common.places.${suggestion.slot.place}`)}`}
      accessibilityLabel={t('timetable.suggestions.adjust', { name, times })}
      onPress={() =>
        navigation.navigate('EntryEditor', {
          entryId: suggestion.id,
          draft: toSuggestionDraft(suggestion),
        })
      }
      actions={
        <>
          <IconButton
            isPlain
            icon="close"
            accessibilityLabel={t('timetable.suggestions.dismiss', { name, times })}
            onPress={() => decideSuggestions([suggestion], 'dismissed')}
          />
          <IconButton
            isPlain
            icon="check"
            accessibilityLabel={t('timetable.suggestions.confirm', { name, times })}
            onPress={() => decideSuggestions([suggestion], 'confirmed')}
          />
        </>
      }
    />
  );
}

/** The timetable slots of `date` that have ended and are not recorded. */
export function DaySuggestions({ date }: { date: CalendarDate }) {
  const { t } = useLocale();
  const decideSuggestions = useSuggestionDecision();
  const [day] = useSuggestedDays(getDayRange(date));
  if (!day) return null;
  const { suggestions } = day;
  return (
    <SuggestionCard suggestions={suggestions} confirmLabel={t('timetable.suggestions.confirmDay')}>
      {day.hasHalfDayAbsence && (
        <AppText variant="footnote" style={styles.hint}>
          {t('timetable.suggestions.halfDay')}
        </AppText>
      )}
      {suggestions.map((suggestion) => (
        <View key={suggestion.id}>
          <Separator />
          <SuggestionRow suggestion={suggestion} />
        </View>
      ))}
      {suggestions.length > 1 && (
        <>
          <Separator />
          <Button
            isSmall
            variant="plain"
            label={t('timetable.suggestions.dismissDay')}
            onPress={() => decideSuggestions(suggestions, 'dismissed')}
          />
        </>
      )}
    </SuggestionCard>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
