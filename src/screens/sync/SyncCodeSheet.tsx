import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { useRequiredSyncEngine } from '../../components/sync/useSync';
import { Button } from '../../components/ui/Button';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { Notice } from '../../components/ui/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { SyncCodeCard } from './SyncCodeCard';
import { useAccountOperation } from './useAccountOperation';
import { useSheetCompletion } from './useSheetCompletion';

/** Asks the user to keep a new code, which takes effect only when they confirm that. */
export function SyncCodeSheet({ route }: ScreenProps<'SyncCode'>) {
  const { purpose } = route.params;
  const engine = useRequiredSyncEngine();
  const { t } = useLocale();
  const { colors } = useTheme();
  const [code] = useState(engine.generateCode);
  const { runOperation, isRunning, failure } = useAccountOperation();
  const closeSheet = useSheetCompletion();
  const applyCode = purpose === 'setUp' ? engine.setUpAccount : engine.changeCode;
  return (
    <Sheet
      title={t(`sync.${purpose}.title`)}
      footer={
        <Button
          label={t('sync.code.confirmKept')}
          isBusy={isRunning}
          onPress={() => runOperation(() => applyCode(code), closeSheet)}
        />
      }
    >
      {failure && <Notice kind="error" message={t(`sync.failures.${failure}`)} />}
      <Hero title={t(`sync.${purpose}.headline`)} message={t(`sync.${purpose}.message`)}>
        <IconChip icon="key" color={colors.accent} size={72} />
      </Hero>
      <SyncCodeCard code={code} instruction={t('sync.code.keep')} />
    </Sheet>
  );
}
