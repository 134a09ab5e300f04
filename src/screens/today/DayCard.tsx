import { Pressable, StyleSheet, View } from 'react-native';
import { DayStrip } from '../../components/entries/DayStrip';
import {
  TimerCardFrame,
  timerCardStyles,
  TimerLabels,
} from '../../components/timer/TimerCardFrame';
import { useSuggestionDecision } from '../../components/timetable/useSuggestions';
import { Button } from '../../components/ui/Button';
import { acceptPress } from '../../components/ui/pressGuard';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../components/ui/useLayout';
import type { DayReport } from '../../domain/counting/report';
import { formatDuration } from '../../domain/time/duration';
import { sumSuggestedMinutes } from '../../domain/timetable/suggestions';
import { useLocale } from '../../locales/LocaleProvider';
import type { SuggestedDay } from '../../store/suggestedDays';
import { useTheme } from '../../theme/ThemeProvider';

/** In a narrower window, the labels and Confirm fit on a line only in their short form. */
const MIN_FULL_HEADER_WIDTHS = { single: 375, columns: 840 };

interface DayCardProps {
  day: DayReport;
  /** `undefined` while no slot waits. */
  suggestedDay: SuggestedDay | undefined;
  onOpenDay: () => void;
}

/** Today's top card while no timer runs. */
export function DayCard({ day, suggestedDay, onOpenDay }: DayCardProps) {
  const { colors } = useTheme();
  const { t, formatSpokenDuration } = useLocale();
  const { isLargeText, hasColumns, windowWidth, fontScale } = useLayout();
  const minFullWidth = MIN_FULL_HEADER_WIDTHS[hasColumns ? 'columns' : 'single'];
  const isNarrow = !isLargeText && windowWidth / fontScale < minFullWidth;
  const decideSuggestions = useSuggestionDecision();
  const suggestions = suggestedDay?.suggestions ?? [];
  const title = suggestedDay
    ? t('today.slots.title', { count: suggestions.length })
    : t('timer.idleTitle');
  const formatSubtitle = (formatMinutes: (minutes: number) => string) =>
    suggestedDay
      ? t(isNarrow ? 'today.slots.shortTotal' : 'today.slots.total', {
          duration: formatMinutes(sumSuggestedMinutes(suggestions)),
        })
      : t('timer.idleHint');

  // After a half-day absence, only the user knows which slots were worked.
  const button = suggestedDay?.hasHalfDayAbsence ? (
    <Button isSmall label={t('today.slots.choose')} onPress={onOpenDay} />
  ) : (
    <Button
      isSmall
      icon={isNarrow ? undefined : 'check'}
      label={t('today.slots.confirm')}
      accessibilityLabel={t('timetable.suggestions.confirmDay')}
      onPress={() => decideSuggestions(suggestions, 'confirmed')}
    />
  );

  return (
    <TimerCardFrame tint={colors.accent}>
      <View style={timerCardStyles.line}>
        <Touchable
          accessibilityLabel={[
            title,
            formatSubtitle(formatSpokenDuration),
            t('today.openDay'),
          ].join(', ')}
          onPress={onOpenDay}
          style={[timerCardStyles.line, timerCardStyles.fill]}
        >
          <TimerLabels title={title} subtitle={formatSubtitle(formatDuration)} />
        </Touchable>
        {suggestedDay && !isLargeText && button}
      </View>
      {/* The header is the labelled control; the strip only extends its touch area. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => acceptPress(event) && onOpenDay()}
        style={styles.strip}
      >
        <DayStrip day={day} suggestions={suggestions} />
      </Pressable>
      {suggestedDay && isLargeText && button}
    </TimerCardFrame>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, justifyContent: 'center' },
});
