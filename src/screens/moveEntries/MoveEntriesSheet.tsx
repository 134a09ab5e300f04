import { useState } from 'react';
import { View } from 'react-native';
import { useCategoryLookup } from '../../components/categories/useCategoryLookup';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { getSeriesId } from '../../domain/timetable/timetable';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { describeDeletionEffects } from '../../locales/budgetTexts';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import {
  deleteCategory,
  selectCategoryUsage,
  setCategoryArchived,
} from '../../store/actions/categoryActions';
import { selectCategories } from '../../store/selectors';

/** Opens instead of a deletion that the category's entries or timetable slots block. */
export function MoveEntriesSheet({ route }: ScreenProps<'MoveEntries'>) {
  const { categoryId } = route.params;
  const store = useAppStore();
  const locale = useLocale();
  const { t } = locale;
  const getCategory = useCategoryLookup();
  const categories = useStoreState(selectCategories);
  const budgets = useStoreState((state) => state.budgets);
  const [usage] = useState(() => selectCategoryUsage(store.getState(), categoryId));
  const [targetId, setTargetId] = useState<string | null>(null);
  const sheet = useEditorSheet(null);

  const source = categories.find(({ id }) => id === categoryId);
  const targets = categories.filter(({ id }) => id !== categoryId);
  const target = targets.find(({ id }) => id === targetId);
  const { name } = getCategory(categoryId);
  const slotCount = new Set(usage.timetableSlots.map(getSeriesId)).size;
  const usageText = [
    usage.entries.length > 0 && t('categories.move.entryCount', { count: usage.entries.length }),
    slotCount > 0 && t('categories.move.slotCount', { count: slotCount }),
  ]
    .filter(Boolean)
    .join(t('categories.move.and'));

  const budgetEffects = describeDeletionEffects(
    budgets,
    { categoryId, target, categories },
    locale,
  );

  async function requestDeletion(): Promise<void> {
    if (!target) return;
    const values = { name, records: usageText, target: target.name };
    const isConfirmed = await sheet.confirmDeletion({
      title: t('categories.deleteTitle', { name }),
      message: [t('categories.move.confirmation', values), ...budgetEffects].join(' '),
    });
    // Another device can delete `target` while the dialog is open.
    const hasTarget = store.getState().categories.some(({ id }) => id === target.id);
    if (isConfirmed && hasTarget)
      await sheet.submit(() => deleteCategory(store, categoryId, target.id));
  }

  const archiveAction = source && {
    label: t('categories.move.archiveInstead'),
    onPress: () => sheet.submit(() => setCategoryArchived(store, source, true)),
  };

  return (
    <Sheet
      title={t('categories.move.title')}
      action={{ label: t('categories.move.action'), isDisabled: !target, onPress: requestDeletion }}
    >
      <Notice
        kind="info"
        message={t('categories.move.blocked', { name, records: usageText })}
        actions={archiveAction && !source.archived ? [archiveAction] : []}
      />
      <Section title={t('categories.move.target')}>
        <View role="radiogroup" aria-label={t('categories.move.target')}>
          <RowGroup>
            {targets.map(({ id, archived }) => {
              const appearance = getCategory(id);
              return (
                <Row
                  key={id}
                  role="radio"
                  aria-checked={id === targetId}
                  title={appearance.name}
                  subtitle={archived ? t('categories.archived') : undefined}
                  icon={appearance.icon}
                  iconColor={appearance.color}
                  trailingIcon={id === targetId ? 'checkCircle' : 'circle'}
                  onPress={() => setTargetId(id)}
                />
              );
            })}
          </RowGroup>
        </View>
      </Section>
    </Sheet>
  );
}
