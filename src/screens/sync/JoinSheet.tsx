import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../components/layout/Sheet';
import { useRequiredSyncEngine } from '../../components/sync/useSync';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { Hero } from '../../components/ui/Hero';
import { IconChip } from '../../components/ui/IconChip';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { useLayout } from '../../components/ui/useLayout';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectIsOnboarded } from '../../store/selectors';
import type { AccountDownload } from '../../sync/accountOperations';
import {
  CODE_LENGTH,
  type CodeError,
  normalizeCodeText,
  parseSyncCode,
  type SyncCode,
} from '../../sync/encryption/syncCode';
import type { SyncProgress } from '../../sync/recordExchange';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { JoinPreview } from './JoinPreview';
import { SyncProgressBar } from './SyncProgressBar';
import { useAccountOperation } from './useAccountOperation';
import { useSheetCompletion } from './useSheetCompletion';

/** Takes the code. A device with records of its own then shows what joining will merge. */
export function JoinSheet() {
  const engine = useRequiredSyncEngine();
  const { t } = useLocale();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const hasOwnRecords = useStoreState(selectIsOnboarded);
  const [text, setText] = useState('');
  const [codeError, setCodeError] = useState<CodeError | null>(null);
  const [progress, setProgress] = useState<SyncProgress | null>(null);
  const [account, setAccount] = useState<{ code: SyncCode; download: AccountDownload }>();
  const { runOperation, isRunning, failure, clearFailure } = useAccountOperation();
  const closeSheet = useSheetCompletion();
  const [controller] = useState(() => new AbortController());
  useEffect(() => () => controller.abort(), [controller]);

  function changeText(value: string): void {
    setText(value);
    setCodeError(null);
    clearFailure();
  }

  async function submitCode(): Promise<void> {
    const parsed = parseSyncCode(text);
    if ('error' in parsed) return setCodeError(parsed.error);
    const { code } = parsed;
    if (!hasOwnRecords) return runOperation(() => engine.joinAccount(code), closeSheet);
    const options = { signal: controller.signal, onProgress: setProgress };
    await runOperation(
      () => engine.downloadAccount(code, options),
      (download) => setAccount({ code, download }),
    );
    setProgress(null);
  }

  if (account) return <JoinPreview {...account} />;
  const counts = { length: normalizeCodeText(text).length, expected: CODE_LENGTH };
  return (
    <Sheet title={t('sync.join.title')}>
      <Hero title={t('sync.join.headline')} message={t('sync.join.message')}>
        <IconChip icon="link" color={colors.accent} size={56} />
      </Hero>
      <Section title={t('sync.join.field')}>
        <TextField
          accessibilityLabel={t('sync.join.field')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitCode}
          editable={!isRunning}
          placeholder="XXXX XXXX XXXX XXXX XXXX XXXX XXXX"
          multiline
          numberOfLines={isLargeText ? 4 : 2}
          submitBehavior="blurAndSubmit"
          // react-native-web does not know `submitBehavior`.
          blurOnSubmit
          returnKeyType="go"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          variant="headline"
          style={styles.field}
        />
        {codeError && <FieldError message={t(`sync.join.errors.${codeError}`, counts)} />}
      </Section>
      {failure && <Notice kind="error" message={t(`sync.failures.${failure}`)} />}
      <Button label={t('sync.join.continue')} isBusy={isRunning} onPress={submitCode} />
      {progress && <SyncProgressBar progress={progress} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.lg, letterSpacing: 1, textAlignVertical: 'top' },
});
