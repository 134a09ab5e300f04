import { StyleSheet, View } from 'react-native';
import { useEntitlementStatus } from '../../components/subscription/useIsEntitled';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { GradientFill } from '../../components/ui/GradientFill';
import { IconChip } from '../../components/ui/IconChip';
import { useLocale } from '../../locales/LocaleProvider';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '../../theme/palette';
import { radius, spacing } from '../../theme/tokens';
import { useSubscriptionSummary } from './useSubscriptionSummary';

const STATUS_ICONS = {
  active: 'checkCircle',
  inactive: 'sparkles',
  suspended: 'card',
  unverified: 'clock',
} as const;

export function PlusHero() {
  const { t } = useLocale();
  const status = useEntitlementStatus();
  const summary = useSubscriptionSummary();
  return (
    <Card style={styles.hero}>
      <GradientFill colors={BRAND_GRADIENT} borderRadius={radius.card} />
      <IconChip icon={STATUS_ICONS[status]} color={ON_BRAND_COLOR} size={52} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered style={styles.text}>
          {t(`subscription.headlines.${status}`)}
        </AppText>
        <AppText variant="callout" isCentered style={styles.text}>
          {status === 'active' ? summary : t(`subscription.introductions.${status}`)}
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
