import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { DailyReminderRow } from './DailyReminderRow';
import { ReminderRow } from './ReminderRow';

export function RecordingSection() {
  const navigation = useNavigation();
  const { getHueColor } = useTheme();
  const { t } = useLocale();
  return (
    <Section title={t('settings.sections.recording')}>
      <RowGroup>
        <Row
          icon="grid"
          iconColor={getHueColor('violet')}
          title={t('settings.categories')}
          onPress={() => navigation.navigate('Categories')}
        />
        <Row
          icon="calendar"
          iconColor={getHueColor('teal')}
          title={t('settings.timetable')}
          onPress={() => navigation.navigate('Timetable')}
        />
        <Row
          icon="tag"
          iconColor={getHueColor('blue')}
          title={t('classes.title')}
          onPress={() => navigation.navigate('Classes')}
        />
        <Row
          icon="bolt"
          iconColor={getHueColor('pink')}
          title={t('settings.quickAccess')}
          onPress={() => navigation.navigate('QuickAccess')}
        />
        <ReminderRow />
        <DailyReminderRow />
      </RowGroup>
    </Section>
  );
}
