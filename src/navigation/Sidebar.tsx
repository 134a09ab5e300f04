import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { withAlpha } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing, tintAlpha } from '../theme/tokens';
import { useTabItems } from './useTabItems';

const MIN_EXPANDED_WINDOW_WIDTH = 1100;

/** The tabs of a wide window. On a tablet it is a narrow rail, which leaves room for two columns. */
export function Sidebar(props: BottomTabBarProps) {
  const { colors } = useTheme();
  const { windowWidth, fontScale } = useLayout();
  const items = useTabItems(props);
  const isExpanded = windowWidth / fontScale >= MIN_EXPANDED_WINDOW_WIDTH;
  const sidebarStyle = {
    width: isExpanded ? 220 * fontScale : 100,
    paddingTop: props.insets.top + spacing.xl,
    backgroundColor: colors.surface,
  };
  return (
    <View style={[styles.sidebar, sidebarStyle]}>
      <View style={[styles.brand, !isExpanded && styles.centered]}>
        <BrandMark size={36} />
        {isExpanded && <AppText variant="subtitle">Afterbell</AppText>}
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {items.map(({ label, icon, isSelected, onPress }) => (
          <Touchable
            key={label}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={[
              isExpanded ? styles.expandedTab : styles.railTab,
              isSelected && { backgroundColor: withAlpha(colors.accent, tintAlpha.chip) },
            ]}
          >
            <Icon name={icon} color={isSelected ? colors.accent : colors.secondaryText} />
            <AppText
              variant={isExpanded ? 'calloutStrong' : 'captionStrong'}
              tone={isSelected ? 'accent' : 'secondaryText'}
              maxFontSizeMultiplier={isExpanded ? undefined : 1}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { gap: spacing.xl, paddingHorizontal: spacing.sm },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  centered: { justifyContent: 'center' },
  tabs: { gap: spacing.xs },
  expandedTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
  },
  railTab: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
});
