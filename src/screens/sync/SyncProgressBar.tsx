import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useLocale } from '../../locales/LocaleProvider';
import type { SyncProgress } from '../../sync/recordExchange';
import { spacing } from '../../theme/tokens';

export function SyncProgressBar({ progress }: { progress: SyncProgress }) {
  const { t, languageTag } = useLocale();
  const { direction, doneCount, totalCount } = progress;
  const text = t(`sync.progress.${direction}`, {
    done: doneCount.toLocaleString(languageTag),
    total: totalCount.toLocaleString(languageTag),
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.progress}
    >
      <ProgressBar value={doneCount} maximum={totalCount} />
      <AppText variant="footnote" tone="secondaryText" isTabular isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: spacing.sm },
});
