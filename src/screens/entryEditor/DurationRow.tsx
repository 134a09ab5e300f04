import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { FieldError } from '../../components/ui/FieldError';
import { Row } from '../../components/ui/Row';
import { TextField } from '../../components/ui/TextField';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../components/ui/useLayout';
import {
  type DurationInput,
  parseDurationInput,
  toDurationInput,
} from '../../domain/entries/durationInput';
import { formatDuration } from '../../domain/time/duration';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';

const COMMON_MINUTES = [15, 30, 45, 60, 90, 120];
const LONG_DURATION_MINUTES = 12 * 60;
const FIELD_WIDTH = 48;
/** In a narrower window, the common durations stand in two lines. */
const MIN_SINGLE_LINE_WIDTH = 375;
const UNITS = ['hours', 'minutes'] as const;

interface DurationRowProps {
  /** `null` while the times are invalid. */
  durationMinutes: number | null;
  /** What the user is typing. `null` shows `durationMinutes`. */
  input: DurationInput | null;
  onChangeInput: (input: DurationInput | null) => void;
  onSelect: (durationMinutes: number) => void;
}

function CommonDurations({
  durationMinutes,
  onSelect,
}: Pick<DurationRowProps, 'durationMinutes' | 'onSelect'>) {
  const { colors } = useTheme();
  const { t, formatSpokenDuration } = useLocale();
  const { windowWidth, fontScale } = useLayout();
  const flexBasis = windowWidth / fontScale < MIN_SINGLE_LINE_WIDTH ? '30%' : 0;
  return (
    <View role="radiogroup" aria-label={t('entryEditor.commonDurations')} style={styles.options}>
      {COMMON_MINUTES.map((minutes) => {
        const isSelected = minutes === durationMinutes;
        return (
          <Touchable
            key={minutes}
            role="radio"
            accessibilityLabel={formatSpokenDuration(minutes)}
            aria-checked={isSelected}
            onPress={() => onSelect(minutes)}
            style={[
              styles.option,
              { flexBasis, backgroundColor: isSelected ? colors.accent : colors.fill },
            ]}
          >
            <AppText variant="footnoteStrong" tone={isSelected ? 'onSolid' : 'text'} isTabular>
              {formatDuration(minutes)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function DurationRow({ durationMinutes, input, onChangeInput, onSelect }: DurationRowProps) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const { fontScale } = useLayout();
  const texts = input ?? toDurationInput(durationMinutes);
  const error = input && parseDurationInput(input).error;
  const isLong = !error && (durationMinutes ?? 0) > LONG_DURATION_MINUTES;
  return (
    <View>
      <Row title={t('entryEditor.duration')}>
        <View style={styles.fields}>
          {UNITS.map((unit) => (
            <View key={unit} style={styles.unit}>
              <TextField
                accessibilityLabel={t(`entryEditor.units.${unit}.label`)}
                variant="calloutStrong"
                value={texts[unit]}
                onChangeText={(text) => onChangeInput({ ...texts, [unit]: text })}
                onBlur={error ? undefined : () => onChangeInput(null)}
                keyboardType="number-pad"
                returnKeyType="done"
                selectTextOnFocus
                style={[
                  styles.field,
                  { width: FIELD_WIDTH * fontScale, backgroundColor: colors.fill },
                ]}
              />
              <AppText aria-hidden variant="footnote" tone="secondaryText">
                {t(`entryEditor.units.${unit}.symbol`)}
              </AppText>
            </View>
          ))}
        </View>
      </Row>
      {error && <FieldError message={t(`entryEditor.errors.${error}`)} style={styles.message} />}
      {isLong && (
        <AppText aria-live="polite" variant="footnote" tone="warning" style={styles.message}>
          {t('entryEditor.longDuration')}
        </AppText>
      )}
      <CommonDurations durationMinutes={error ? null : durationMinutes} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
  unit: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    textAlign: 'center',
  },
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
