import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { useSyncEngine } from '../../components/sync/useSync';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

const DEVICE_TOPICS = [
  { key: 'settings.privacy.device', icon: 'smartphone', hue: 'blue' },
  { key: 'settings.privacy.tracking', icon: 'lock', hue: 'violet' },
  { key: 'settings.privacy.files', icon: 'document', hue: 'teal' },
  { key: 'settings.privacy.purchases', icon: 'card', hue: 'pink' },
  { key: 'settings.privacy.reminders', icon: 'bell', hue: 'amber' },
  { key: 'settings.privacy.deletion', icon: 'trash', hue: 'slate' },
] as const;

const SYNC_TOPICS = [
  { key: 'sync.privacy.hidden', icon: 'lock', hue: 'green' },
  { key: 'sync.privacy.stored', icon: 'cloud', hue: 'blue' },
  { key: 'sync.privacy.transient', icon: 'eye', hue: 'amber' },
  { key: 'sync.privacy.code', icon: 'key', hue: 'violet' },
  { key: 'sync.privacy.deletion', icon: 'trash', hue: 'slate' },
] as const;

type Topic = (typeof DEVICE_TOPICS | typeof SYNC_TOPICS)[number];

function TopicRows({ topics }: { topics: readonly Topic[] }) {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  return (
    <RowGroup>
      {topics.map(({ key, icon, hue }) => (
        <View key={key}>
          <Row isEmphasized icon={icon} iconColor={getHueColor(hue)} title={t(`${key}.title`)} />
          <AppText variant="callout" tone="secondaryText" style={styles.text}>
            {t(`${key}.text`)}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const hasSync = useSyncEngine() !== null;
  return (
    <Screen header={<BackHeader title={t('settings.privacy.title')} />}>
      <Hero title={t('settings.privacy.headline')} message={t('settings.privacy.summary')}>
        <IconChip icon="shield" color={getHueColor('green')} size={72} />
      </Hero>
      <TopicRows topics={DEVICE_TOPICS} />
      {hasSync && (
        <Section title={t('sync.privacy.title')}>
          <TopicRows topics={SYNC_TOPICS} />
          <Button
            variant="secondary"
            label={t('sync.privacy.manage')}
            onPress={() => navigation.navigate('Sync')}
          />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
