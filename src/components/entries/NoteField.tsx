import { StyleSheet } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../domain/records/records';
import { useLocale } from '../../locales/LocaleProvider';
import { radius, spacing } from '../../theme/tokens';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';

const COUNTER_MIN_LENGTH = 400;

/** Accepts text over the limit and shows an error, because `maxLength` would truncate a paste. */
export function NoteField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const { t } = useLocale();
  const lengths = { length: text.trim().length, limit: MAX_NOTE_LENGTH };
  const isTooLong = lengths.length > MAX_NOTE_LENGTH;
  const showsCounter = lengths.length >= COUNTER_MIN_LENGTH && !isTooLong;
  return (
    <Section
      title={t('common.note')}
      footer={showsCounter ? t('common.noteLength', lengths) : undefined}
    >
      <TextField
        accessibilityLabel={t('common.note')}
        variant="callout"
        placeholder={t('entryEditor.notePlaceholder')}
        value={text}
        onChangeText={onChange}
        multiline
        style={styles.field}
      />
      {isTooLong && <FieldError message={t('common.noteTooLong', lengths)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 96,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    textAlignVertical: 'top',
  },
});
