import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { BrandMark } from '../components/ui/BrandMark';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useLayout } from '../components/ui/useLayout';
import { useServices } from '../hooks/useServices';
import { useLocale } from '../locales/LocaleProvider';
import { withAlpha } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing, tintAlpha } from '../theme/tokens';
import { useOpenShortcuts } from './useOpenShortcuts';
import { type TabItem, useTabItems } from './useTabItems';

const MIN_EXPANDED_WINDOW_WIDTH = 1100;

interface SidebarItemProps extends Omit<TabItem, 'isSelected'> {
  isExpanded: boolean;
  /** An item without it is a button, not a tab. */
  isSelected?: boolean;
}

function SidebarItem({ label, icon, isExpanded, isSelected, onPress }: SidebarItemProps) {
  const { colors } = useTheme();
  const tone = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        isExpanded ? styles.expandedTab : styles.railTab,
        isSelected && { backgroundColor: withAlpha(colors.accent, tintAlpha.chip) },
      ]}
    >
      <Icon name={icon} color={colors[tone]} />
      <AppText
        variant={isExpanded ? 'calloutStrong' : 'captionStrong'}
        tone={tone}
        maxFontSizeMultiplier={isExpanded ? undefined : 1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The tabs of a wide window. On a tablet it is a narrow rail, which leaves room for two columns. */
export function Sidebar(props: BottomTabBarProps) {
  const { colors } = useTheme();
  const { windowWidth, fontScale } = useLayout();
  const { ShortcutSection } = useServices();
  const { t } = useLocale();
  const openShortcuts = useOpenShortcuts();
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
        {items.map((item) => (
          <SidebarItem key={item.label} {...item} isExpanded={isExpanded} />
        ))}
      </View>
      {ShortcutSection && (
        <SidebarItem
          label={t('desktopApp.shortcuts.title')}
          icon="keyboard"
          isExpanded={isExpanded}
          onPress={openShortcuts}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { gap: spacing.xl, paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  centered: { justifyContent: 'center' },
  tabs: { flex: 1, gap: spacing.xs },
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
