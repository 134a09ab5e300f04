import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientFill } from '../../components/GradientFill';
import { IconChip } from '../../components/IconChip';
import type { IconName } from '../../theme/icons';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '../../theme/palette';
import { radius, spacing } from '../../theme/tokens';

export function PlusHero(props: { icon: IconName; title: string; message: string }) {
  return (
    <Card style={styles.hero}>
      <GradientFill colors={BRAND_GRADIENT} borderRadius={radius.card} />
      <IconChip icon={props.icon} color={ON_BRAND_COLOR} size={52} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered style={styles.text}>
          {props.title}
        </AppText>
        <AppText variant="callout" isCentered style={styles.text}>
          {props.message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, backgroundColor: BRAND_GRADIENT[0] },
  texts: { alignSelf: 'stretch', gap: spacing.xs, paddingBottom: spacing.xs },
  text: { color: ON_BRAND_COLOR },
});
