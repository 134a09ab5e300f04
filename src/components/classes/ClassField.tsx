import { useState } from 'react';
import { isClassNameTooLong, parseClassName } from '../../domain/classes/classNames';
import { MAX_CLASS_NAME_LENGTH } from '../../domain/records/records';
import { useLocale } from '../../locales/LocaleProvider';
import { FieldError } from '../ui/FieldError';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { useLayout } from '../ui/useLayout';
import { ClassChips } from './ClassChips';
import { useRecentClassNames } from './useRecentClassNames';

interface ClassFieldProps {
  title?: string;
  initialName: string | undefined;
  /** The name can be too long: see `isClassNameTooLong`. */
  onChange: (className: string | undefined) => void;
}

/** One text field, with the recent classes as chips if there are any. */
export function ClassField({ title, initialName, onChange }: ClassFieldProps) {
  const { t } = useLocale();
  const { isLargeText } = useLayout();
  const { recentNames, chipNames } = useRecentClassNames();
  const [text, setText] = useState(initialName ?? '');
  // Two spellings can both be in use, after an import or a merge.
  const parseText = (value: string) =>
    recentNames.includes(value) ? value : parseClassName(value, recentNames);
  const className = parseText(text);
  const label = title ?? t('classes.field');

  function changeText(value = ''): void {
    setText(value);
    onChange(parseText(value));
  }

  return (
    <Section title={label}>
      <ClassChips
        accessibilityLabel={t('classes.recent')}
        classNames={chipNames}
        selectedName={className}
        onChange={changeText}
      />
      <TextField
        accessibilityLabel={label}
        variant="callout"
        placeholder={t(isLargeText ? 'classes.shortPlaceholder' : 'classes.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
      />
      {isClassNameTooLong(className) && (
        <FieldError message={t('classes.tooLong', { limit: MAX_CLASS_NAME_LENGTH })} />
      )}
    </Section>
  );
}
