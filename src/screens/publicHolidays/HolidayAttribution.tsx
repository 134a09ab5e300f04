import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';

const LINKS = [
  {
    label: 'date-holidays',
    url: 'https://github.com/commenthol/date-holidays/blob/master/LICENSE',
  },
  { label: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
];

/** The data's licence requires its authors, its source and a link to the licence. */
export function HolidayAttribution() {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.attribution}>
      <AppText variant="footnote" tone="secondaryText">
        {t('holidays.public.attribution')}
      </AppText>
      <View style={styles.links}>
        {LINKS.map(({ label, url }) => (
          <Touchable
            key={url}
            role="link"
            accessibilityLabel={label}
            onPress={() => openUrl(url)}
            style={styles.link}
          >
            <AppText variant="footnoteStrong" tone="accent">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { paddingHorizontal: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  link: { justifyContent: 'center' },
});
