import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { estimateLongestWordWidth } from '../../theme/wordWidth';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useLayout } from '../ui/useLayout';

/** Keeps the eyebrow on one line, so that the buttons under it do not move when it changes. */
const MAX_EYEBROW_SCALE = 1.3;
/** In a narrower window, an enlarged title would wrap three actions onto a second line. */
const MIN_SCALED_TITLE_WIDTH = 360;
const MAX_BACK_TITLE_SCALE = 1.5;
/** A `BackHeader`'s margins and Back button, plus a reserve for the estimate of the title's width. */
const BACK_BUTTON_CLEARANCE = 135;
const ACTIONS_CLEARANCE = 96;

export interface ScreenHeaderProps {
  title: string;
  /** The small line above the title, such as the date. */
  eyebrow?: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

/** The header of a tab's first screen. It scrolls with the content. */
export function ScreenHeader({ title, eyebrow, actions }: ScreenHeaderProps) {
  const maxTitleScale = useLayout().windowWidth < MIN_SCALED_TITLE_WIDTH ? 1 : undefined;
  return (
    <View>
      {eyebrow && (
        <AppText
          variant="footnote"
          tone="secondaryText"
          maxFontSizeMultiplier={MAX_EYEBROW_SCALE}
          style={styles.inset}
        >
          {eyebrow}
        </AppText>
      )}
      <View style={styles.titleLine}>
        <AppText
          role="heading"
          variant="largeTitle"
          maxFontSizeMultiplier={maxTitleScale}
          style={styles.inset}
        >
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
  const titleWidth =
    useLayout().windowWidth - BACK_BUTTON_CLEARANCE - (actions ? ACTIONS_CLEARANCE : 0);
  const fittingScale = titleWidth / estimateLongestWordWidth(title, 'subtitle');
  return (
    <View style={styles.backHeader}>
      <IconButton icon="back" accessibilityLabel={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.backTitles}>
        <AppText
          role="heading"
          variant="subtitle"
          maxFontSizeMultiplier={Math.max(1, Math.min(fittingScale, MAX_BACK_TITLE_SCALE))}
        >
          {title}
        </AppText>
        {eyebrow && (
          <AppText
            variant="footnote"
            tone="secondaryText"
            maxFontSizeMultiplier={MAX_EYEBROW_SCALE}
          >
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
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  backHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  backTitles: { flex: 1 },
});
