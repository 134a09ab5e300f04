import { useState } from 'react';
import { Platform } from 'react-native';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectActiveCategories } from '../../store/selectors';
import { HUES } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';

const PHONE_PLATFORMS = ['ios', 'android'] as const;
type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

/** `key` names the guide's texts under `surfaces`. */
const GUIDES = {
  ios: [
    { key: 'ios.widget', icon: 'grid', hue: 'indigo' },
    { key: 'ios.lockScreen', icon: 'lock', hue: 'slate' },
    { key: 'ios.liveActivity', icon: 'timer', hue: 'violet' },
    { key: 'ios.voice', icon: 'microphone', hue: 'pink' },
    { key: 'ios.actionButton', icon: 'bolt', hue: 'amber' },
    { key: 'ios.watch', icon: 'watch', hue: 'teal' },
    { key: 'appIcon', icon: 'smartphone', hue: 'blue' },
  ],
  android: [
    { key: 'android.widget', icon: 'grid', hue: 'indigo' },
    { key: 'android.notification', icon: 'bell', hue: 'violet' },
    { key: 'android.voice', icon: 'microphone', hue: 'pink' },
    { key: 'appIcon', icon: 'smartphone', hue: 'blue' },
  ],
} as const;

/** A phone shows its platform's guides. The desktop app shows a platform selector. */
export function SetupSection() {
  const { t } = useLocale();
  const { scheme } = useTheme();
  const [platform, setPlatform] = useState<PhonePlatform>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );
  const name = useStoreState((state) => selectActiveCategories(state)[0]?.name ?? '…');
  return (
    <Section title={t('surfaces.setup')} footer={t(`surfaces.${platform}.footer`)}>
      {Platform.OS === 'web' && (
        <SegmentedControl
          accessibilityLabel={t('surfaces.phone')}
          options={PHONE_PLATFORMS.map((value) => ({ value, label: t(`surfaces.${value}.name`) }))}
          value={platform}
          onChange={setPlatform}
        />
      )}
      <RowGroup>
        {GUIDES[platform].map(({ key, icon, hue }) => (
          <Row
            key={key}
            icon={icon}
            iconColor={HUES[hue][scheme]}
            title={t(`surfaces.${key}.title`)}
            subtitle={t(`surfaces.${key}.steps`, { name })}
            isEmphasized
          />
        ))}
      </RowGroup>
    </Section>
  );
}
