import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

const TOPICS = [
  { key: 'device', icon: 'smartphone', hue: 'blue' },
  { key: 'tracking', icon: 'lock', hue: 'violet' },
  { key: 'files', icon: 'document', hue: 'teal' },
  { key: 'purchases', icon: 'card', hue: 'pink' },
  { key: 'reminders', icon: 'bell', hue: 'amber' },
  { key: 'deletion', icon: 'trash', hue: 'slate' },
] as const;

export function PrivacyScreen() {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  return (
    <Screen header={<BackHeader title={t('settings.privacy.title')} />}>
      <Hero title={t('settings.privacy.headline')} message={t('settings.privacy.summary')}>
        <IconChip icon="shield" color={getHueColor('green')} size={72} />
      </Hero>
      <RowGroup>
        {TOPICS.map(({ key, icon, hue }) => (
          <Row
            key={key}
            isEmphasized
            icon={icon}
            iconColor={getHueColor(hue)}
            title={t(`settings.privacy.${key}.title`)}
            subtitle={t(`settings.privacy.${key}.text`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
