import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Omits the round background, for use inside a card. */
  isPlain?: boolean;
  isDisabled?: boolean;
  isStepper?: boolean;
}

export function IconButton({ icon, isPlain, isDisabled, onPress, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel}
      isStepper={props.isStepper}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} color={colors.accent} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
