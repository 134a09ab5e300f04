import { StyleSheet, View } from 'react-native';
import { mixColors } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing, tintAlpha } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  color: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Badge({ label, color, icon, accessibilityLabel }: BadgeProps) {
  const backgroundColor = mixColors(useTheme().colors.surface, color, tintAlpha.label);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText
        aria-label={accessibilityLabel}
        variant="footnoteStrong"
        style={{ color, flexShrink: 1 }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});
