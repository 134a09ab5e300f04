import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { ScreenFrame, useScreenScrollProps } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Section } from '../../components/ui/Section';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { moveCategory } from '../../store/actions/categoryActions';
import { selectActiveCategories } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { ArchivedCategories } from './ArchivedCategories';
import { CategoryRow } from './CategoryRow';

const AUTO_SCROLL_MARGIN = 72;

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const store = useAppStore();
  const { t } = useLocale();
  const scrollProps = useScreenScrollProps();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The tab bar covers the scroll view's bottom edge, so a drag scrolls from above it.
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const autoScrollMargins: [number, number] = [
    AUTO_SCROLL_MARGIN,
    AUTO_SCROLL_MARGIN + tabBarHeight,
  ];
  const categories = useStoreState(selectActiveCategories);
  const [showsMoveButtons, setShowsMoveButtons] = useState(false);

  const header = (
    <BackHeader
      title={t('categories.title')}
      actions={
        <>
          {categories.length > 1 && (
            <IconButton
              icon={showsMoveButtons ? 'check' : 'list'}
              accessibilityLabel={t(`categories.${showsMoveButtons ? 'hide' : 'show'}MoveButtons`)}
              onPress={() => setShowsMoveButtons(!showsMoveButtons)}
            />
          )}
          <IconButton
            icon="add"
            accessibilityLabel={t('categories.add')}
            onPress={() => navigation.navigate('CategoryEditor', {})}
          />
        </>
      }
    />
  );

  return (
    <ScreenFrame header={header}>
      <Animated.ScrollView ref={scrollRef} {...scrollProps}>
        {categories.length > 0 ? (
          <Section>
            <AppText variant="footnote" tone="secondaryText" style={{ padding: spacing.xs }}>
              {t(showsMoveButtons ? 'categories.moveButtonsHint' : 'categories.hint')}
            </AppText>
            <Sortable.Grid
              data={categories}
              renderItem={({ item, index }) => (
                <CategoryRow
                  category={item}
                  index={index}
                  categoryCount={categories.length}
                  showsMoveButtons={showsMoveButtons}
                />
              )}
              onDragEnd={({ key, toIndex }) => void moveCategory(store, key, toIndex)}
              scrollableRef={scrollRef}
              autoScrollActivationOffset={autoScrollMargins}
              autoScrollMaxOverscroll={autoScrollMargins}
              customHandle
              dragActivationDelay={0}
              // A drag activates in the next frame. By default, moving 5 pt before then cancels it.
              dragActivationFailOffset={Infinity}
              overDrag="vertical"
              activeItemScale={1.02}
              inactiveItemOpacity={1}
              rowGap={spacing.sm}
              hapticsEnabled
            />
          </Section>
        ) : (
          <EmptyState
            icon="archive"
            title={t('categories.empty.title')}
            message={t('categories.empty.message')}
          />
        )}
        <ArchivedCategories />
      </Animated.ScrollView>
    </ScreenFrame>
  );
}
