import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { withAlpha } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing, tintAlpha } from '../theme/tokens';
import { useTabItems } from './useTabItems';

// Android draws no blur here, so its bar is opaque.
const SURFACE_ALPHA = Platform.OS === 'android' ? 1 : 0.7;

export function TabBar(props: BottomTabBarProps) {
  const { colors, scheme } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const items = useTabItems(props);
  const barStyle = {
    paddingBottom: Math.max(props.insets.bottom, spacing.sm),
    paddingLeft: props.insets.left,
    paddingRight: props.insets.right,
    borderColor: colors.separator,
    backgroundColor: withAlpha(colors.surface, SURFACE_ALPHA),
  };
  return (
    <View
      style={styles.container}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <BlurView tint={scheme} intensity={80} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={[styles.bar, barStyle]}>
        {items.map(({ label, icon, isSelected, onPress }) => (
          <Touchable
            key={label}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
          >
            <View
              style={[
                styles.iconFrame,
                isSelected && { backgroundColor: withAlpha(colors.accent, tintAlpha.chip) },
              ]}
            >
              <Icon name={icon} color={isSelected ? colors.accent : colors.secondaryText} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              tone={isSelected ? 'accent' : 'secondaryText'}
              maxFontSizeMultiplier={1}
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
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: { flexDirection: 'row', paddingTop: spacing.sm, borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  iconFrame: {
    width: 48,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
