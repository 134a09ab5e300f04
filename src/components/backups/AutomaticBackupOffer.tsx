import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../locales/LocaleProvider';
import { Notice } from '../ui/Notice';
import { useAutomaticBackups } from './useAutomaticBackups';

/** For onboarding, where an automatic backup can only exist because the storage lost its data. */
export function AutomaticBackupOffer() {
  const navigation = useNavigation();
  const { t, formatDate } = useLocale();
  const [backup] = useAutomaticBackups().backups;
  if (!backup) return null;
  return (
    <Notice
      kind="warning"
      message={t('storage.automatic.offer', { date: formatDate(backup.date, 'medium') })}
      actions={[
        {
          label: t('storage.automatic.offerAction'),
          onPress: () => navigation.navigate('Restore'),
        },
      ]}
    />
  );
}
