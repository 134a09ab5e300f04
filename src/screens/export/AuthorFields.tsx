import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { saveSettings } from '../../store/actions/settingsActions';
import { selectSettings } from '../../store/selectors';

const MAX_NAME_LENGTH = 120;
const FIELDS = [
  { key: 'teacherName', textContentType: 'name' },
  { key: 'schoolName', textContentType: 'organizationName' },
] as const;

/** Saves as the user types, so that closing the sheet loses nothing. */
export function AuthorFields() {
  const store = useAppStore();
  const settings = useStoreState(selectSettings);
  const { t } = useLocale();
  return FIELDS.map(({ key, textContentType }) => (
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
