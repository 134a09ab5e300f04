import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';

/** `progress` is from 0 to 1. */
export function ReadingProgress({ progress }: { progress: number }) {
  const { t } = useLocale();
  const label = t('holidays.import.reading');
  return (
    <Card>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={styles.content}
      >
        <AppText variant="calloutStrong">{label}</AppText>
        <ProgressBar value={progress} maximum={1} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
