import { useNavigation } from '@react-navigation/native';
import { useRequiredSyncEngine, useSyncStatus } from '../../components/sync/useSync';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useToast } from '../../components/ui/useToast';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { useAccountOperation } from './useAccountOperation';

export function AccountRows() {
  const navigation = useNavigation();
  const engine = useRequiredSyncEngine();
  const { isChangingCode } = useSyncStatus();
  const { dialogs } = useServices();
  const { t } = useLocale();
  const { colors, getHueColor } = useTheme();
  const showToast = useToast();
  const { runOperation, isRunning, failure } = useAccountOperation();

  function confirmAndRun(name: 'unlinkDevice' | 'deleteSyncedData'): Promise<void> {
    const request = {
      title: t(`sync.${name}.prompt`),
      message: t(`sync.${name}.message`),
      confirmLabel: t(`sync.${name}.confirm`),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    };
    return runOperation(
      async () => ((await dialogs.requestConfirmation(request)) ? engine[name]() : null),
      () => showToast({ message: t(`sync.${name}.done`) }),
    );
  }

  return (
    <>
      {failure && <Notice kind="error" message={t(`sync.failures.${failure}`)} />}
      <RowGroup>
        <Row
          isEmphasized
          icon="key"
          iconColor={getHueColor('amber')}
          title={t('sync.changeCode.title')}
          subtitle={t('sync.changeCode.subtitle')}
          disabled={isRunning || isChangingCode}
          onPress={() => navigation.navigate('SyncCode', { purpose: 'changeCode' })}
        />
        <Row
          isEmphasized
          icon="link"
          iconColor={getHueColor('slate')}
          title={t('sync.unlinkDevice.title')}
          subtitle={t('sync.unlinkDevice.subtitle')}
          disabled={isRunning}
          onPress={() => confirmAndRun('unlinkDevice')}
        />
        <Row
          isEmphasized
          icon="trash"
          iconColor={colors.negative}
          title={t('sync.deleteSyncedData.title')}
          subtitle={t('sync.deleteSyncedData.subtitle')}
          disabled={isRunning}
          onPress={() => confirmAndRun('deleteSyncedData')}
        />
      </RowGroup>
    </>
  );
}
