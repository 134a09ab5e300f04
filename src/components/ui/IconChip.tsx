import { StyleSheet, View } from 'react-native';
import { withAlpha } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { radius, tintAlpha } from '../../theme/tokens';
import { Icon } from './Icon';

interface IconChipProps {
  icon: IconName;
  color: string;
  size?: number;
}

export function IconChip({ icon, color, size = 36 }: IconChipProps) {
  const backgroundColor = withAlpha(color, tintAlpha.chip);
  return (
    <View style={[styles.chip, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
