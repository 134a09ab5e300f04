import { Sheet } from '../../components/layout/Sheet';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { Benefits } from './Benefits';
import { BillingActions } from './BillingActions';
import { LinkOffer } from './LinkOffer';
import { PlusHero } from './PlusHero';
import { StorefrontTerms } from './StorefrontTerms';
import { useStorefront } from './useStorefront';

export function SubscriptionSheet() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const storefront = useStorefront();
  return (
    <Sheet title={t('subscription.title')}>
      <PlusHero />
      <Benefits />
      {storefront !== undefined && (
        <>
          <BillingActions storefront={storefront} />
          <LinkOffer hasStorefront={storefront !== null} />
        </>
      )}
      <RowGroup>
        <Row
          isEmphasized
          icon="heart"
          iconColor={colors.positive}
          title={t('subscription.alwaysFree.title')}
          subtitle={t('subscription.alwaysFree.message')}
        />
      </RowGroup>
      {storefront && <StorefrontTerms storefront={storefront} />}
    </Sheet>
  );
}
