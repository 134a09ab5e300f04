import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { ActionRow } from '../../components/ui/ActionRow';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { Touchable } from '../../components/ui/Touchable';
import type { Category } from '../../domain/records/records';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { moveCategory, setCategoryQuickStart } from '../../store/actions/categoryActions';
import { getCategoryIconName } from '../../theme/icons';
import { getCategoryColor } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';

interface CategoryRowProps {
  category: Category;
  index: number;
  categoryCount: number;
  /** Replaces the quick-start switch and the drag handle, for a keyboard or a single tap. */
  showsMoveButtons: boolean;
}

export const CategoryRow = memo(function CategoryRow(props: CategoryRowProps) {
  const { category, index, categoryCount } = props;
  const { name, quickStart } = category;
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { colors, scheme } = useTheme();
  const color = getCategoryColor(category.colour, scheme);
  const isFirst = index === 0;
  const isLast = index === categoryCount - 1;

  function moveBy(offset: number): void {
    void moveCategory(store, category.id, index + offset);
    AccessibilityInfo.announceForAccessibility(
      t('categories.moved', { name, position: index + offset + 1, total: categoryCount }),
    );
  }

  const moveButtons = (
    <>
      <IconButton
        isPlain
        isStepper
        icon="up"
        accessibilityLabel={`${t('categories.moveUp')}: ${name}`}
        isDisabled={isFirst}
        onPress={() => moveBy(-1)}
      />
      <IconButton
        isPlain
        isStepper
        icon="down"
        accessibilityLabel={`${t('categories.moveDown')}: ${name}`}
        isDisabled={isLast}
        onPress={() => moveBy(1)}
      />
    </>
  );

  const switchAndHandle = (
    <>
      <Touchable
        role="switch"
        accessibilityLabel={`${t('categories.quickStart')}: ${name}`}
        aria-checked={quickStart}
        onPress={() => setCategoryQuickStart(store, category, !quickStart)}
        style={styles.control}
      >
        <View
          style={[
            styles.bolt,
            quickStart
              ? { backgroundColor: color, borderColor: color }
              : { borderColor: colors.muted },
          ]}
        >
          <Icon name="bolt" size={15} color={quickStart ? colors.onSolid : colors.muted} />
        </View>
      </Touchable>
      <Sortable.Handle>
        <View
          accessible
          role="img"
          aria-label={t('categories.reorderNamed', { name })}
          accessibilityActions={[
            ...(isFirst ? [] : [{ name: 'moveUp', label: t('categories.moveUp') }]),
            ...(isLast ? [] : [{ name: 'moveDown', label: t('categories.moveDown') }]),
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            moveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          style={[styles.control, styles.handle]}
        >
          <Icon name="reorder" size={22} color={colors.muted} />
        </View>
      </Sortable.Handle>
    </>
  );

  return (
    <RowGroup>
      <ActionRow
        title={name}
        icon={getCategoryIconName(category.icon)}
        iconColor={color}
        accessibilityLabel={t('categories.editNamed', { name })}
        onPress={() => navigation.navigate('CategoryEditor', { categoryId: category.id })}
        actions={props.showsMoveButtons ? moveButtons : switchAndHandle}
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  handle: { cursor: 'pointer' },
  bolt: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
