import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '../../theme/palette';
import { radius } from '../../theme/tokens';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

export function BrandMark({ size }: { size: number }) {
  return (
    <View style={[styles.mark, { width: size, height: size }]}>
      <GradientFill colors={BRAND_GRADIENT} borderRadius={radius.pill} />
      <Icon name="bell" color={ON_BRAND_COLOR} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
