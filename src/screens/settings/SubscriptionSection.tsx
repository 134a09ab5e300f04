import { useNavigation } from '@react-navigation/native';
import { useOwnEntitlementStatus } from '../../components/subscription/useIsEntitled';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { BillingFlowNotice } from '../subscription/BillingFlowNotice';
import { useBillingFlow } from '../subscription/useBillingFlow';
import { useStorefront } from '../subscription/useStorefront';
import { useSubscriptionSummary } from '../subscription/useSubscriptionSummary';

export function SubscriptionSection() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  const { getHueColor } = useTheme();
  const status = useOwnEntitlementStatus();
  const summary = useSubscriptionSummary();
  const storefront = useStorefront();
  const flow = useBillingFlow();
  return (
    <Section>
      <RowGroup>
        <Row
          icon="sparkles"
          iconColor={getHueColor('violet')}
          title={t('subscription.title')}
          subtitle={summary}
          onPress={() => navigation.navigate('Subscription')}
        />
        {storefront && status !== 'inactive' && (
          <Row
            icon="card"
            iconColor={getHueColor('teal')}
            title={t('subscription.manage')}
            trailingIcon="external"
            onPress={() => openUrl(storefront.managementUrl)}
          />
        )}
        {storefront && status !== 'active' && (
          <Row
            icon="refresh"
            iconColor={getHueColor('green')}
            title={t('subscription.restore')}
            subtitle={flow.runningKind ? t('subscription.restoring') : undefined}
            trailingIcon={null}
            onPress={flow.restore}
          />
        )}
      </RowGroup>
      {flow.result && <BillingFlowNotice outcome={flow.result.outcome} />}
    </Section>
  );
}
