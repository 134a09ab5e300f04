import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';

export function RecordingSection() {
  const navigation = useNavigation();
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  return (
    <RowGroup>
      <Row
        icon="grid"
        iconColor={getHueColor('violet')}
        title={t('settings.categories')}
        onPress={() => navigation.navigate('Categories')}
      />
      <Row
        icon="tag"
        iconColor={getHueColor('blue')}
        title={t('classes.title')}
        onPress={() => navigation.navigate('Classes')}
      />
      <Row
        icon="bell"
        iconColor={getHueColor('red')}
        title={t('settings.reminders')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <Row
        icon="bolt"
        iconColor={getHueColor('pink')}
        title={t('settings.quickAccess')}
        onPress={() => navigation.navigate('QuickAccess')}
      />
    </RowGroup>
  );
}
