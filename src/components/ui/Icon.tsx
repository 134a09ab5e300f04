import Ionicons from '@expo/vector-icons/Ionicons';
import { SymbolView } from 'expo-symbols';
import { Platform } from 'react-native';
import { type IconName, ICONS } from '../../theme/icons';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color, size = 20 }: IconProps) {
  const { symbol, ionicon } = ICONS[name];
  return Platform.OS === 'ios' ? (
    <SymbolView aria-hidden name={symbol} size={size} tintColor={color} />
  ) : (
    <Ionicons aria-hidden name={ionicon} size={size} color={color} />
  );
}
