import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveSettings } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';
import { radius, spacing } from '../../theme/tokens';

const MAX_NAME_LENGTH = 120;
/** A setting is one record, and sync refuses a record over 64 KiB. */
const MAX_STATEMENT_LENGTH = 10_000;
const NAME_FIELDS = [
  { key: 'teacherName', textContentType: 'name' },
  { key: 'schoolName', textContentType: 'organizationName' },
] as const;

// Every field saves as the user types, so that closing the sheet loses nothing.

export function NameFields() {
  const store = useAppStore();
  const settings = useStoreState(selectSettings);
  const { t } = useLocale();
  return NAME_FIELDS.map(({ key, textContentType }) => (
    <Section key={key} title={t(`exports.author.${key}`)}>
      <TextField
        accessibilityLabel={t(`exports.author.${key}`)}
        variant="callout"
        placeholder={t('exports.author.placeholder')}
        value={settings[key]}
        onChangeText={(text) => void saveSettings(store, { [key]: text })}
        maxLength={MAX_NAME_LENGTH}
        textContentType={textContentType}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Section>
  ));
}

/** One row that summarizes the name, the school and the statement, and expands to their fields. */
export function AuthorFields() {
  const store = useAppStore();
  const { teacherName, schoolName, personalStatement } = useStoreState(selectSettings);
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    const names = [teacherName.trim(), schoolName.trim()].filter(Boolean).join(' · ');
    return (
      <RowGroup>
        <Row
          icon="edit"
          title={t('exports.author.title')}
          subtitle={names || t('exports.author.empty')}
          note={personalStatement.trim()}
          trailingIcon="down"
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <NameFields />
      <Section
        title={t('exports.author.personalStatement')}
        footer={t('exports.author.statementHint')}
      >
        <TextField
          accessibilityLabel={t('exports.author.personalStatement')}
          variant="callout"
          placeholder={t('exports.author.statementPlaceholder')}
          value={personalStatement}
          onChangeText={(text) => void saveSettings(store, { personalStatement: text })}
          maxLength={MAX_STATEMENT_LENGTH}
          multiline
          style={styles.statement}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  statement: {
    minHeight: 120,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    textAlignVertical: 'top',
  },
});
