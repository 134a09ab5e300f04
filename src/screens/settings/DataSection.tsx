import { useNavigation } from '@react-navigation/native';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useSyncEngine, useSyncState } from '../../components/sync/useSync';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

export function DataSection() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const engine = useSyncEngine();
  const state = useSyncState();
  const { getHueColor } = useTheme();
  const rowProps = {
    icon: 'cloud',
    iconColor: getHueColor('blue'),
    title: t('sync.title'),
  } as const;
  return (
    <Section>
      <RowGroup>
        <Row
          icon="archive"
          iconColor={getHueColor('teal')}
          title={t('settings.backupAndImport')}
          onPress={() => navigation.navigate('Backup')}
        />
        {engine ? (
          <Row
            {...rowProps}
            subtitle={t(`sync.states.${state}.title`)}
            onPress={() => navigation.navigate('Sync')}
          />
        ) : (
          <SwitchRow
            {...rowProps}
            subtitle={t('sync.unavailable')}
            value={false}
            isDisabled
            onChange={() => {}}
          />
        )}
      </RowGroup>
      <SyncNotice />
    </Section>
  );
}
