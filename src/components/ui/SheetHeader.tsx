import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { estimateTextWidth } from '../../theme/wordWidth';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

/** In a narrower window, a title that needs two lines moves under the buttons. */
const MIN_INLINE_TITLE_WIDTH = 360;
const MIN_SIDE_WIDTH = 88;
const MAX_HEADER_TEXT_SCALE = 1.4;

/** Marks the parent of a sheet's confirming button, by which a browser's `SheetBoundary` finds it. */
export const SHEET_ACTION_PROPS = { dataSet: { sheetAction: true } };

interface SheetAction {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export interface SheetHeaderProps {
  title: string;
  /** The confirming action, such as Save. Without one, the leading button reads Close. */
  action?: SheetAction;
}

function HeaderButton({ label, isConfirming, ...props }: SheetAction & { isConfirming?: boolean }) {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={styles.button}
    >
      <AppText
        variant={isConfirming ? 'calloutStrong' : 'callout'}
        tone="accent"
        maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function SheetHeader({ title, action }: SheetHeaderProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { windowWidth, fontScale } = useLayout();
  const inlineWidth = estimateTextWidth(title, 'headline') + 2 * (MIN_SIDE_WIDTH + spacing.xl);
  const isTitleInline = windowWidth / fontScale >= Math.min(inlineWidth, MIN_INLINE_TITLE_WIDTH);
  const heading = (
    <AppText
      role="heading"
      variant="headline"
      isCentered
      maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
      style={isTitleInline ? styles.title : styles.stackedTitle}
    >
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.side}>
          <HeaderButton
            label={t(action ? 'common.cancel' : 'common.close')}
            onPress={navigation.goBack}
          />
        </View>
        {isTitleInline && heading}
        <View {...SHEET_ACTION_PROPS} style={[styles.side, styles.trailingSide]}>
          {action && <HeaderButton {...action} isConfirming />}
        </View>
      </View>
      {!isTitleInline && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  bar: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row', minWidth: MIN_SIDE_WIDTH },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  stackedTitle: { paddingBottom: spacing.xs },
  button: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
