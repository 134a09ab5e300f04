import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import type { Offer } from '../../domain/subscription/plans';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

interface PlanCardProps {
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({ offer, isSelected, onPress }: PlanCardProps) {
  const { colors } = useTheme();
  const { t } = useLocale();
  const title = t(`subscription.plans.${offer.plan}`);
  const price = t(`subscription.prices.${offer.plan}`, { price: offer.product.formattedPrice });
  const saving =
    offer.savingPercent > 0 && t('subscription.saving', { percent: offer.savingPercent });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[title, price, saving].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Card
        tint={isSelected ? colors.accent : undefined}
        style={[styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}
      >
        <View style={styles.body}>
          <View style={styles.texts}>
            <AppText variant="footnoteStrong" tone={isSelected ? 'text' : 'secondaryText'}>
              {title}
            </AppText>
            <AppText variant="headline">{price}</AppText>
          </View>
          {saving && (
            <View>
              <Badge label={saving} color={colors.positive} />
            </View>
          )}
        </View>
        <Icon
          name={isSelected ? 'checkCircle' : 'circle'}
          color={isSelected ? colors.accent : colors.muted}
          size={22}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md, borderWidth: 2 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
