import { Pressable, StyleSheet, View } from 'react-native';
import { getDurationMs, getStartMoment } from '../../domain/entries/timeEntry';
import type { TimeEntry } from '../../domain/records/records';
import { MS_PER_MINUTE } from '../../domain/time/calendarDate';
import { toLocalTime } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { useCategoryLookup } from '../categories/useCategoryLookup';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconChip } from '../ui/IconChip';
import { Pulse } from '../ui/Pulse';
import { Touchable } from '../ui/Touchable';
import { useLayout } from '../ui/useLayout';
import { TimerDigits } from './TimerDigits';

/** Each text keeps to one line, so the card has one height and the tiles under it never move. */
function TimerLabels({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View style={styles.fill}>
      <AppText variant="calloutStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText
        variant="footnote"
        tone="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {subtitle}
      </AppText>
    </View>
  );
}

function RunningHeader({ entry, onPress }: { entry: TimeEntry; onPress: () => void }) {
  const { t, formatDate, formatTime, formatSpokenDuration } = useLocale();
  const { name, color, icon } = useCategoryLookup()(entry.categoryId);
  const now = useNow();
  const start = toLocalTime(getStartMoment(entry));
  const dayPrefix =
    start.date === toLocalTime(now).date ? '' : `${formatDate(start.date, 'dayMonth')} `;
  const since = t('timer.since', { time: dayPrefix + formatTime(start.minuteOfDay) });
  const elapsedMinutes = Math.floor(getDurationMs(entry, now.timestampMs) / MS_PER_MINUTE);
  const duration = formatSpokenDuration(elapsedMinutes);
  return (
    <Touchable
      accessibilityLabel={t('timer.editRunning', { name, duration })}
      onPress={onPress}
      style={styles.line}
    >
      <Pulse>
        <IconChip icon={icon} color={color} />
      </Pulse>
      <TimerLabels title={name} subtitle={`${since} · ${t(`common.places.${entry.place}`)}`} />
    </Touchable>
  );
}

interface TimerCardProps {
  onEdit: (entryId: string) => void;
  onStop: () => void;
}

export function TimerCard({ onEdit, onStop }: TimerCardProps) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { isLargeText } = useLayout();
  const getCategory = useCategoryLookup();
  const entry = useStoreState((state) => state.entries.running);
  const stopButton = (
    <Button
      variant="inverse"
      icon="stop"
      isSmall
      label={t('timer.stop')}
      isDisabled={!entry}
      onPress={onStop}
    />
  );
  return (
    <Card tint={entry ? getCategory(entry.categoryId).color : colors.accent} style={styles.card}>
      {entry ? (
        <RunningHeader entry={entry} onPress={() => onEdit(entry.id)} />
      ) : (
        <View style={styles.line}>
          <IconChip icon="timer" color={colors.accent} />
          <TimerLabels title={t('timer.idleTitle')} subtitle={t('timer.idleHint')} />
        </View>
      )}
      <View style={styles.line}>
        {/* The header is the labelled control; the digits only extend its touch area. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={entry ? () => onEdit(entry.id) : undefined}
          style={styles.fill}
        >
          <TimerDigits startMs={entry?.start ?? null} />
        </Pressable>
        {entry && !isLargeText && stopButton}
      </View>
      {isLargeText && stopButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  fill: { flex: 1 },
});
