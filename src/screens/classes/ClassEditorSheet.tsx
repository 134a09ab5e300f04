import { useState } from 'react';
import { ClassChips } from '../../components/classes/ClassChips';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { FieldError } from '../../components/ui/FieldError';
import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/useToast';
import { isClassNameTooLong, parseClassName } from '../../domain/classes/classNames';
import { MAX_CLASS_NAME_LENGTH } from '../../domain/records/records';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { renameClass, undoClassRename } from '../../store/actions/classActions';
import { useClassUsage } from './useClassUsage';

export function ClassEditorSheet({ route }: ScreenProps<'ClassEditor'>) {
  const fromName = route.params.className;
  const store = useAppStore();
  const showToast = useToast();
  const { t } = useLocale();
  const allNames = useClassUsage().map(({ className }) => className);
  // A snapshot, so that the saved name does not turn the rename into a merge while the sheet closes.
  const [otherNames] = useState(allNames.filter((name) => name !== fromName));
  const [id] = useState(store.createId);
  const [text, setText] = useState(fromName);
  const sheet = useEditorSheet(text);
  const toName = text === fromName ? fromName : parseClassName(text, otherNames);
  const isMerge = toName !== undefined && otherNames.includes(toName);
  const canSave = toName !== undefined && toName !== fromName && !isClassNameTooLong(toName);

  function saveName(): void {
    if (!canSave) return;
    void sheet.submit(() => {
      showToast({
        message: t(isMerge ? 'classes.editor.merged' : 'classes.editor.renamed', { toName }),
        action: { label: t('common.undo'), onPress: () => undoClassRename(store, id) },
      });
      return renameClass(store, { id, fromName, toName });
    });
  }

  return (
    <Sheet
      title={t('classes.editor.title')}
      action={{
        label: t(isMerge ? 'classes.editor.merge' : 'common.save'),
        isDisabled: !canSave,
        onPress: saveName,
      }}
    >
      <Section
        title={t('classes.editor.name')}
        footer={
          isMerge
            ? t('classes.editor.mergeHint', { fromName, toName })
            : t('classes.editor.renameHint')
        }
      >
        <TextField
          accessibilityLabel={t('classes.editor.name')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={text}
          onChangeText={setText}
        />
        {isClassNameTooLong(toName) && (
          <FieldError message={t('classes.tooLong', { limit: MAX_CLASS_NAME_LENGTH })} />
        )}
      </Section>
      {otherNames.length > 0 && (
        <Section title={t('classes.editor.mergeInto')}>
          <ClassChips
            accessibilityLabel={t('classes.editor.mergeInto')}
            classNames={otherNames}
            selectedName={toName}
            onChange={(name) => setText(name ?? fromName)}
          />
        </Section>
      )}
    </Sheet>
  );
}
