import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayStrip } from '../../components/entries/DayStrip';
import { SuggestionRow } from '../../components/timetable/DaySuggestions';
import { useSuggestionDecision } from '../../components/timetable/useSuggestions';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChoiceChip';
import { Row } from '../../components/ui/Row';
import { Separator } from '../../components/ui/RowGroup';
import { formatDuration } from '../../domain/time/duration';
import { sumSuggestedMinutes } from '../../domain/timetable/suggestions';
import type { Translate } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import type { MissedDay } from '../../store/missedDays';
import { spacing } from '../../theme/tokens';
import { useUnworkedMarking } from './useUnworkedMarking';

function describeDay(
  day: MissedDay,
  t: Translate,
  formatMinutes: (minutes: number) => string,
): string {
  const { suggestions, report } = day;
  const parts =
    suggestions.length > 0
      ? [
          t('timetable.slotCount', { count: suggestions.length }),
          formatMinutes(sumSuggestedMinutes(suggestions)),
        ]
      : [t('catchUp.noHours', { duration: formatMinutes(report.plan.dueMinutes) })];
  if (report.recordedMinutes > 0) {
    parts.push(t('catchUp.recorded', { duration: formatMinutes(report.recordedMinutes) }));
  }
  if (day.hasHalfDayAbsence) parts.push(t('catchUp.halfDay'));
  return parts.join(' · ');
}

interface MissedDayCardProps {
  day: MissedDay;
  /** Whether the sheet's Confirm includes the day's slots. */
  isSelected: boolean;
  onToggle: () => void;
}

export function MissedDayCard({ day, isSelected, onToggle }: MissedDayCardProps) {
  const navigation = useNavigation();
  const { t, formatDate, formatSpokenDuration } = useLocale();
  const decideSuggestions = useSuggestionDecision();
  const markUnworked = useUnworkedMarking();
  const [isExpanded, setIsExpanded] = useState(false);
  const { date, suggestions, report } = day;
  const hasSlots = suggestions.length > 0;
  const dateText = formatDate(date, 'full');

  function renderAction(label: string, onPress: () => void) {
    return (
      <Button
        isSmall
        variant="secondary"
        label={label}
        accessibilityLabel={`${label}, ${dateText}`}
        onPress={onPress}
        style={styles.action}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row
        isEmphasized
        title={dateText}
        subtitle={describeDay(day, t, formatDuration)}
        {...(hasSlots && {
          role: 'checkbox',
          'aria-checked': isSelected,
          accessibilityLabel: `${dateText}, ${describeDay(day, t, formatSpokenDuration)}`,
          trailingIcon: isSelected ? 'checkCircle' : 'circle',
          onPress: onToggle,
        })}
      />
      {hasSlots && (
        <View style={styles.strip}>
          <DayStrip isCompact day={report} suggestions={suggestions} />
        </View>
      )}
      {isExpanded &&
        suggestions.map((suggestion) => (
          <View key={suggestion.id}>
            <Separator />
            <SuggestionRow suggestion={suggestion} />
          </View>
        ))}
      <ChipGroup style={styles.actions}>
        {hasSlots && !isExpanded
          ? renderAction(t('catchUp.change'), () => setIsExpanded(true))
          : renderAction(t('common.addTime'), () =>
              navigation.navigate('EntryEditor', { draft: { date } }),
            )}
        {renderAction(t('catchUp.away'), () => navigation.navigate('AbsenceEditor', { date }))}
        {report.recordedMinutes === 0
          ? renderAction(t('catchUp.didNotWork'), () => markUnworked([date]))
          : renderAction(t('timetable.suggestions.dismissDay'), () =>
              decideSuggestions(suggestions, 'dismissed'),
            )}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingTop: spacing.xs },
  strip: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  actions: { gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  action: { paddingHorizontal: spacing.md },
});
