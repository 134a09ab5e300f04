import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** The small line above the title, such as the date. */
  eyebrow?: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

/** The header of a tab's first screen. It scrolls with the content. */
export function ScreenHeader({ title, eyebrow, actions }: ScreenHeaderProps) {
  return (
    <View>
      {eyebrow && (
        <AppText variant="footnote" tone="secondaryText" style={styles.inset}>
          {eyebrow}
        </AppText>
      )}
      <View style={styles.titleLine}>
        <AppText role="heading" variant="largeTitle" style={styles.inset}>
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

/** The header of a pushed screen. It does not scroll, so that Back is always visible. */
export function BackHeader({ title, eyebrow, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <View style={styles.backHeader}>
      <IconButton icon="back" accessibilityLabel={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.backTitles}>
        <AppText role="heading" variant="subtitle" maxFontSizeMultiplier={1.1}>
          {title}
        </AppText>
        {eyebrow && (
          <AppText variant="footnote" tone="secondaryText" maxFontSizeMultiplier={1.3}>
            {eyebrow}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  inset: { paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
  backHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  backTitles: { flex: 1 },
});
