import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

export function AboutSection() {
  const navigation = useNavigation();
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  return (
    <Section title={t('settings.sections.about')}>
      <RowGroup>
        <Row
          icon="shield"
          iconColor={getHueColor('green')}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="document"
          iconColor={getHueColor('slate')}
          title={t('settings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
        <Row
          icon="info"
          iconColor={getHueColor('slate')}
          title={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </RowGroup>
    </Section>
  );
}
