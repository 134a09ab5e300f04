import { StyleSheet, View, type ViewProps } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Defaults to the accent. */
  color?: string;
  role?: 'radio' | 'checkbox';
}

export function ChoiceChip({ label, isSelected, icon, role = 'radio', ...props }: ChoiceChipProps) {
  const { colors } = useTheme();
  const color = props.color ?? colors.accent;
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => props.onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? color : colors.surface }]}
    >
      {icon && <Icon name={icon} color={isSelected ? colors.onSolid : color} size={16} />}
      <AppText
        variant="callout"
        tone={isSelected ? 'onSolid' : 'text'}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays out chips or small buttons in lines that wrap. */
export function ChipGroup({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
