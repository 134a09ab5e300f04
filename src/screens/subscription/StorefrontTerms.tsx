import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChoiceChip';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../locales/LocaleProvider';
import type { Storefront } from '../../services/billing';

/** The terms and links that the storefronts require beside a subscription offer. */
export function StorefrontTerms({ storefront }: { storefront: Storefront }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openUrl = useOpenUrl();

  function openPrivacy(): void {
    const params = { screen: 'Privacy', initial: false } as const;
    navigation.navigate('Tabs', { screen: 'SettingsTab', params }, { pop: true });
  }

  return (
    <>
      <AppText variant="footnote" tone="secondaryText" isCentered>
        {t('subscription.terms', { store: storefront.name })}
      </AppText>
      <ChipGroup style={styles.links}>
        <Button
          isSmall
          variant="plain"
          label={t('subscription.termsOfUse')}
          onPress={() => openUrl(storefront.termsUrl)}
        />
        <Button isSmall variant="plain" label={t('subscription.privacy')} onPress={openPrivacy} />
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', gap: 0 },
});
