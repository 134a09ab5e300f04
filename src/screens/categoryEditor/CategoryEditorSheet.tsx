import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { IconChip } from '../../components/ui/IconChip';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextField } from '../../components/ui/TextField';
import {
  type CategoryDraft,
  findCategoryNameError,
  toCategoryDraft,
} from '../../domain/categories/categoryDraft';
import { countCharacters, normalizeCategoryName } from '../../domain/categories/categoryName';
import { type Category, MAX_CATEGORY_NAME_LENGTH } from '../../domain/records/records';
import { useStoreState, useAppStore } from '../../hooks/useStoreState';
import { describeDeletionEffects } from '../../locales/budgetTexts';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { deleteCategory, isCategoryInUse, saveCategory } from '../../store/actions/categoryActions';
import { selectCategories } from '../../store/selectors';
import { listCategoryColours } from '../../theme/categoryAppearance';
import { getCategoryIconName } from '../../theme/icons';
import { getCategoryColor, HUES } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { ColorPicker, IconPicker } from './AppearancePickers';

function createInitialDraft(categories: readonly Category[]): CategoryDraft {
  const [colour = HUES.slate.light] = listCategoryColours(categories);
  return { name: '', colour, icon: 'tag', quickStart: true, archived: false };
}

function isOnlyCategory(categories: readonly Category[], id: string): boolean {
  return categories.every((category) => category.id === id);
}

export function CategoryEditorSheet({ navigation, route }: ScreenProps<'CategoryEditor'>) {
  const store = useAppStore();
  const locale = useLocale();
  const { t } = locale;
  const { scheme } = useTheme();
  const categories = useStoreState(selectCategories);
  const [id] = useState(() => route.params.categoryId ?? store.createId());
  const [original] = useState(() => store.findRecord('categories', id));
  const [draft, setDraft] = useState(() =>
    original ? toCategoryDraft(original) : createInitialDraft(categories),
  );
  const [isNameEdited, setIsNameEdited] = useState(false);
  const sheet = useEditorSheet(draft);
  const submit = original ? sheet.submitChanges : sheet.submit;
  const isRunning = useStoreState((state) => state.entries.running?.categoryId === id);

  const color = getCategoryColor(draft.colour, scheme);
  const icon = getCategoryIconName(draft.icon);
  const nameError = findCategoryNameError(draft.name, id, categories);
  const isLastCategory = isOnlyCategory(categories, id);

  function confirmDeletion({ name }: Category): Promise<boolean> {
    const deletion = { categoryId: id, target: undefined, categories };
    const budgetEffects = describeDeletionEffects(store.getState().budgets, deletion, locale);
    return sheet.confirmDeletion({
      title: t('categories.deleteTitle', { name }),
      message: [t('categories.editor.deleteMessage'), ...budgetEffects].join(' '),
    });
  }

  async function requestDeletion(category: Category): Promise<void> {
    const isInUse = () => isCategoryInUse(store.getState(), id);
    if (!isInUse() && !(await confirmDeletion(category))) return;
    // While the dialog is open, sync can delete the other categories or add an entry.
    if (isOnlyCategory(store.getState().categories, id)) return;
    if (isInUse()) navigation.replace('MoveEntries', { categoryId: id });
    else await sheet.submit(() => deleteCategory(store, id, null));
  }

  return (
    <Sheet
      title={t(original ? 'categories.editor.editTitle' : 'categories.editor.newTitle')}
      action={{
        label: t('common.save'),
        isDisabled: nameError !== null,
        onPress: () => submit(() => saveCategory(store, id, draft)),
      }}
    >
      <Section title={t('categories.editor.name')}>
        <View style={styles.nameLine}>
          <IconChip icon={icon} color={color} size={52} />
          <TextField
            accessibilityLabel={t('categories.editor.name')}
            placeholder={t('categories.editor.namePlaceholder')}
            value={draft.name}
            onChangeText={(name) => {
              setIsNameEdited(true);
              setDraft({ ...draft, name });
            }}
            autoFocus={!original}
            returnKeyType="done"
            style={styles.nameField}
          />
        </View>
        {nameError && isNameEdited && (
          <FieldError
            message={t(`categories.editor.errors.${nameError}`, {
              length: countCharacters(normalizeCategoryName(draft.name)),
              limit: MAX_CATEGORY_NAME_LENGTH,
            })}
          />
        )}
      </Section>
      <ColorPicker colour={draft.colour} onChange={(colour) => setDraft({ ...draft, colour })} />
      <IconPicker
        icon={icon}
        color={color}
        onChange={(name) => setDraft({ ...draft, icon: name })}
      />
      <RowGroup>
        <SwitchRow
          title={t('categories.quickStart')}
          value={draft.quickStart && !draft.archived}
          isDisabled={draft.archived}
          onChange={(quickStart) => setDraft({ ...draft, quickStart })}
        />
        {original && (
          <SwitchRow
            title={t('categories.archived')}
            subtitle={t(`categories.editor.${isRunning ? 'archiveRunningHint' : 'archiveHint'}`)}
            value={draft.archived}
            onChange={(archived) => setDraft({ ...draft, archived })}
          />
        )}
      </RowGroup>
      {original && (
        <Section footer={isLastCategory ? t('categories.editor.lastCategory') : undefined}>
          <Button
            variant="destructive"
            icon="trash"
            label={t('categories.editor.delete')}
            isDisabled={isLastCategory}
            onPress={() => requestDeletion(original)}
          />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameField: { flex: 1, minWidth: 0 },
});
