import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useLayout } from '../../components/ui/useLayout';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../locales/LocaleProvider';
import { CODE_LENGTH, splitCodeGroups, type SyncCode } from '../../sync/encryption/syncCode';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

const FIRST_LINE_GROUP_COUNT = 4;
/** In a narrower window, the first line's groups fit only in a smaller font. */
const MIN_LARGE_CODE_WIDTH = 375;
const MASKED_CODE = '•'.repeat(CODE_LENGTH);

function formatCodeLines(code: string, isLargeText: boolean): string {
  const groups = splitCodeGroups(code);
  if (isLargeText) return groups.join(' ');
  const lines = [groups.slice(0, FIRST_LINE_GROUP_COUNT), groups.slice(FIRST_LINE_GROUP_COUNT)];
  return lines.map((line) => line.join(' ')).join('\n');
}

/** A screen reader would pronounce a group as a word or a number. */
function spellCode(code: SyncCode): string {
  return splitCodeGroups(code)
    .map((group) => [...group].join(' '))
    .join(', ');
}

/** The code is masked until the user asks for it, because a teacher's screen is often projected. */
export function SyncCodeCard({ code, instruction }: { code: SyncCode; instruction: string }) {
  const { logger } = useServices();
  const { colors } = useTheme();
  const { t } = useLocale();
  const { windowWidth, fontScale, isLargeText } = useLayout();
  const isNarrow = windowWidth / fontScale < MIN_LARGE_CODE_WIDTH;
  const [isShown, setIsShown] = useState(false);
  const [copyOutcome, setCopyOutcome] = useState<'copied' | 'failed' | null>(null);
  useAnnouncement(copyOutcome === 'copied' ? t('sync.code.copied') : null);

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(splitCodeGroups(code).join(' ')).catch((error: unknown) =>
      logger.logError('Copying the sync code failed', error),
    );
    setCopyOutcome(isCopied ? 'copied' : 'failed');
  }

  return (
    <Card>
      <AppText variant="footnote" tone="secondaryText">
        {instruction}
      </AppText>
      <View
        accessible
        role="group"
        aria-label={isShown ? spellCode(code) : t('sync.code.hidden')}
        style={[styles.codeBox, { backgroundColor: colors.background }]}
      >
        <AppText
          variant={isNarrow ? 'headline' : 'subtitle'}
          tone={isShown ? 'text' : 'secondaryText'}
          selectable={isShown}
          isTabular
          isCentered
          style={!isNarrow && styles.code}
        >
          {formatCodeLines(isShown ? code : MASKED_CODE, isLargeText)}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          isSmall
          variant="secondary"
          label={t(isShown ? 'sync.code.hide' : 'sync.code.show')}
          onPress={() => setIsShown(!isShown)}
          style={styles.button}
        />
        <Button
          isSmall
          variant="secondary"
          icon={copyOutcome === 'copied' ? 'check' : undefined}
          label={t(copyOutcome === 'copied' ? 'sync.code.copied' : 'sync.code.copy')}
          onPress={copyCode}
          style={styles.button}
        />
      </View>
      {copyOutcome === 'failed' && <FieldError message={t('sync.code.copyFailed')} />}
      <AppText variant="footnote" tone="secondaryText">
        {t('sync.code.warning')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeBox: { padding: spacing.md, borderRadius: radius.field },
  code: { letterSpacing: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
