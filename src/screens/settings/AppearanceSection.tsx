import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { APPEARANCES } from '../../domain/records/appearance';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { savePreferences } from '../../store/actions/settingsActions';

export function AppearanceSection() {
  const store = useAppStore();
  const { t } = useLocale();
  const appearance = useStoreState((state) => state.preferences.appearance);
  return (
    <Section title={t('settings.sections.appearance')}>
      <SegmentedControl
        accessibilityLabel={t('settings.sections.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => void savePreferences(store, { appearance: value })}
      />
    </Section>
  );
}
