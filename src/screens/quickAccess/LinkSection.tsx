import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { buildStartLink, STOP_LINK, TODAY_LINK } from '../../domain/timer/timerLink';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectActiveCategories } from '../../store/selectors';
import { spacing } from '../../theme/tokens';

export function LinkSection() {
  const { t } = useLocale();
  const categories = useStoreState(selectActiveCategories);
  const links = [
    { label: t('surfaces.stopTimer'), url: STOP_LINK },
    { label: t('surfaces.todayTotal'), url: TODAY_LINK },
    ...categories.map(({ id, name }) => ({
      label: t('timer.start', { name }),
      url: buildStartLink(id),
    })),
  ];
  return (
    <Section title={t('surfaces.linkList.title')} footer={t('surfaces.linkList.footer')}>
      <RowGroup>
        {links.map(({ label, url }) => (
          <View key={url} style={styles.link}>
            <AppText variant="calloutStrong">{label}</AppText>
            <AppText selectable variant="footnote" tone="secondaryText">
              {url}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
