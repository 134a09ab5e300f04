import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/time/duration';
import { type Suggestion, sumSuggestedMinutes } from '../../domain/timetable/suggestions';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useSuggestionDecision } from './useSuggestions';

interface SuggestionCardProps {
  suggestions: readonly Suggestion[];
  /** The label of the button that confirms all of `suggestions`. */
  confirmLabel: string;
  /** Names the days, when the card covers several. */
  dayNames?: string;
  children?: ReactNode;
}

export function SuggestionCard({
  suggestions,
  confirmLabel,
  dayNames,
  children,
}: SuggestionCardProps) {
  const { t, formatSpokenDuration } = useLocale();
  const { colors } = useTheme();
  const decideSuggestions = useSuggestionDecision();
  const minutes = sumSuggestedMinutes(suggestions);
  const formatSummary = (duration: string) =>
    [dayNames, t('timetable.suggestions.summary', { count: suggestions.length, duration })]
      .filter(Boolean)
      .join(' · ');

  return (
    <Card tint={colors.accent} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText role="heading" variant="calloutStrong">
            {t('timetable.suggestions.title')}
          </AppText>
          <AppText
            variant="footnote"
            tone="secondaryText"
            aria-label={formatSummary(formatSpokenDuration(minutes))}
          >
            {formatSummary(formatDuration(minutes))}
          </AppText>
        </View>
        <Button
          isSmall
          icon="check"
          label={confirmLabel}
          onPress={() => decideSuggestions(suggestions, 'confirmed')}
          style={styles.button}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  // The texts take the spare width; the button fills a line only once it has wrapped.
  texts: { flexGrow: 100, flexShrink: 1, flexBasis: 170, gap: 2 },
  button: { flexGrow: 1 },
});
