import { StyleSheet } from 'react-native';
import { ChipGroup, ChoiceChip } from '../../components/ui/ChoiceChip';
import { FieldError } from '../../components/ui/FieldError';
import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { useLocale } from '../../locales/LocaleProvider';
import { radius } from '../../theme/tokens';

const REASON_PRESETS = ['broughtAlong', 'paidOut', 'writtenOff'] as const;

export type ReasonPreset = (typeof REASON_PRESETS)[number];

interface ReasonFieldProps {
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSelectPreset: (preset: ReasonPreset) => void;
}

export function ReasonField({ text, error, onChangeText, onSelectPreset }: ReasonFieldProps) {
  const { t } = useLocale();
  return (
    <Section title={t('balance.editor.reason')}>
      <ChipGroup role="radiogroup" aria-label={t('balance.editor.presetGroup')}>
        {REASON_PRESETS.map((preset) => {
          const label = t(`balance.editor.presets.${preset}`);
          return (
            <ChoiceChip
              key={preset}
              label={label}
              isSelected={text === label}
              onPress={() => onSelectPreset(preset)}
            />
          );
        })}
      </ChipGroup>
      <TextField
        accessibilityLabel={t('balance.editor.reason')}
        variant="callout"
        placeholder={t('balance.editor.reasonPlaceholder')}
        value={text}
        onChangeText={onChangeText}
        returnKeyType="done"
        style={styles.field}
      />
      {error && <FieldError message={error} />}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { borderRadius: radius.card } });
