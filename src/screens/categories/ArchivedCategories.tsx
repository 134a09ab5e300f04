import { useNavigation } from '@react-navigation/native';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { ActionRow } from '../../components/ui/ActionRow';
import { IconButton } from '../../components/ui/IconButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { setCategoryArchived } from '../../store/actions/categoryActions';
import { selectCategories } from '../../store/selectors';

export function ArchivedCategories() {
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useLocale();
  const getCategory = useCategoryLookup();
  const categories = useStoreState((state) =>
    selectCategories(state).filter((category) => category.archived),
  );
  if (categories.length === 0) return null;
  return (
    <Section title={t('categories.archived')} footer={t('categories.archivedHint')}>
      <RowGroup>
        {categories.map((category) => {
          const { name, color, icon } = getCategory(category.id);
          return (
            <ActionRow
              key={category.id}
              title={name}
              icon={icon}
              iconColor={color}
              accessibilityLabel={t('categories.editNamed', { name })}
              onPress={() => navigation.navigate('CategoryEditor', { categoryId: category.id })}
              actions={
                <IconButton
                  isPlain
                  icon="refresh"
                  accessibilityLabel={t('categories.unarchiveNamed', { name })}
                  onPress={() => setCategoryArchived(store, category, false)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
