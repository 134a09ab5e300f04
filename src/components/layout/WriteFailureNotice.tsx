import { StyleSheet, View } from 'react-native';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

/** Every screen and sheet shows it outside its scroll view, for as long as a change is unsaved. */
export function WriteFailureNotice() {
  const store = useAppStore();
  const { t } = useLocale();
  const hasWriteFailed = useStoreState((state) => state.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <View style={styles.container}>
      <Notice
        kind="error"
        message={t('common.writeFailed')}
        actions={[{ label: t('common.retry'), onPress: store.flushWrites }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 760,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
