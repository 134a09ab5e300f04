import { StyleSheet, View } from 'react-native';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { AppText } from '../../components/ui/AppText';
import { IconChip } from '../../components/ui/IconChip';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { selectSurfaceCategories } from '../../surfaces/timerSnapshot';
import { spacing } from '../../theme/tokens';

/** The categories that the widgets and the watch offer. */
export function SurfaceCategories() {
  const { t } = useLocale();
  const categories = useStoreState(selectSurfaceCategories);
  const getCategory = useCategoryLookup();
  if (categories.length === 0) {
    return <AppText variant="calloutStrong">{t('surfaces.noCategories')}</AppText>;
  }
  return (
    <View style={styles.list}>
      {categories.map(({ id }) => {
        const { name, icon, color } = getCategory(id);
        return (
          <View key={id} style={styles.category}>
            <IconChip icon={icon} color={color} size={32} />
            <AppText variant="footnoteStrong" style={styles.name}>
              {name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '50%',
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
