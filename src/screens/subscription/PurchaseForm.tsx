import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import type { Plan } from '../../domain/subscription/plans';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { BillingFlowNotice } from './BillingFlowNotice';
import { PlanCard } from './PlanCard';
import type { BillingFlow } from './useBillingFlow';
import { useOffers } from './useOffers';

export function PurchaseForm({ flow }: { flow: BillingFlow }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { offers, reloadOffers } = useOffers();
  const [selectedPlan, setSelectedPlan] = useState<Plan | null>(null);

  if (offers === 'loading') {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="callout" tone="secondaryText" isCentered>
          {t('subscription.loadingPrices')}
        </AppText>
      </Card>
    );
  }
  const retryActions = [{ label: t('common.retry'), onPress: reloadOffers }];
  if (offers === 'unreachable') {
    return <Notice kind="error" message={t('subscription.pricesFailed')} actions={retryActions} />;
  }
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  if (!selectedOffer) {
    return <Notice kind="info" message={t('subscription.notSold')} actions={retryActions} />;
  }

  const { plan, product } = selectedOffer;
  const price = t(`subscription.prices.${plan}`, { price: product.formattedPrice });
  return (
    <>
      <View role="radiogroup" aria-label={t('subscription.choosePlan')} style={styles.plans}>
        {offers.map((offer) => (
          <PlanCard
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            onPress={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      <AppText variant="footnote" tone="secondaryText" isCentered>
        {t('subscription.renewal', { price })}
      </AppText>
      {/* Above the button, because on a small screen the space below it can be out of view. */}
      {flow.result?.kind === 'purchase' && <BillingFlowNotice outcome={flow.result.outcome} />}
      <Button
        label={t('subscription.subscribe')}
        isBusy={flow.runningKind === 'purchase'}
        isDisabled={flow.runningKind === 'restore'}
        onPress={() => flow.purchase(product.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', paddingVertical: spacing.xxl },
  plans: { gap: spacing.sm },
});
