import { type ChangeEvent, type KeyboardEvent, type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/ui/AppText';
import { useLayout } from '../../src/components/ui/useLayout';
import { useTheme } from '../../src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../src/theme/tokens';
import { useTextStyle } from '../../src/theme/useTextStyle';
import { useUnsavedDraft } from '../unsavedWork';

/** Matches the input of a field whose text is not its value yet. */
export const UNCOMMITTED_INPUT = 'input[data-uncommitted=true]';

const ARROW_STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

interface TypedFieldProps<Value> {
  accessibilityLabel: string;
  value: Value;
  /** Shown in place of the input while that has no focus. */
  displayText: string;
  errorMessage: string;
  /** The length of the longest text that `format` returns. */
  characterCount: number;
  format: (value: Value) => string;
  parse: (text: string) => Value | null;
  /** Returns the value that an arrow key leads to. `step` is 1 or -1. */
  addStep: (value: Value, step: number) => Value;
  onChange: (value: Value) => void;
  /** A button at the trailing edge. */
  children?: ReactNode;
}

/**
 * A text input that calls `onChange` only for finished text: on blur, on Enter and on a paste.
 * Text that does not parse stays with its error, until it is corrected or Escape reverts it.
 */
export function TypedField<Value>({ value, format, parse, ...props }: TypedFieldProps<Value>) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { fontFamily, fontSize } = useTextStyle('calloutStrong').style;
  const errorId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [draft, setDraft] = useState<{ text: string; baseValue: Value; isInvalid?: true } | null>(
    null,
  );
  // A value that another control sets replaces the text.
  if (draft && draft.baseValue !== value) setDraft(null);
  useUnsavedDraft(draft !== null);
  const isInputShown = isFocused || draft !== null;

  function commitText(text: string): void {
    const parsedValue = parse(text);
    setDraft(parsedValue === null ? { text, baseValue: value, isInvalid: true } : null);
    if (parsedValue !== null && parsedValue !== value) props.onChange(parsedValue);
  }

  function handleChange({ target, nativeEvent }: ChangeEvent<HTMLInputElement>): void {
    const text = target.value;
    const isWholeText =
      nativeEvent instanceof InputEvent && !nativeEvent.isComposing && nativeEvent.data === text;
    if (isWholeText && text.length > 1) commitText(text);
    else setDraft({ text, baseValue: value });
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    const step = ARROW_STEPS[event.key];
    if (step) {
      event.preventDefault();
      const typedValue = parse(event.currentTarget.value) ?? value;
      setDraft({ text: format(props.addStep(typedValue, step)), baseValue: value });
    } else if (event.key === 'Enter' && draft) commitText(draft.text);
    else if (event.key === 'Escape') setDraft(null);
  }

  return (
    <View style={[styles.field, isLargeText && styles.stackedField]}>
      <View style={[styles.pill, { backgroundColor: colors.fill }]}>
        <View style={styles.value}>
          <AppText
            aria-hidden
            variant="calloutStrong"
            isTabular
            style={[styles.text, isInputShown && styles.hidden]}
          >
            {props.displayText}
          </AppText>
          {/* Reserves the input's width, so that nothing moves when it gets the focus. */}
          <AppText
            aria-hidden
            variant="calloutStrong"
            isTabular
            style={[styles.text, styles.sizer]}
          >
            {'0'.repeat(props.characterCount)}
          </AppText>
          <input
            autoComplete="off"
            spellCheck={false}
            aria-label={props.accessibilityLabel}
            aria-invalid={draft?.isInvalid}
            aria-describedby={draft?.isInvalid && errorId}
            data-uncommitted={draft !== null}
            value={draft?.text ?? format(value)}
            onChange={handleChange}
            onKeyDown={handleKeyDown}
            onFocus={({ target }) => {
              setIsFocused(true);
              target.select();
            }}
            onBlur={() => {
              setIsFocused(false);
              if (draft) commitText(draft.text);
            }}
            style={{
              position: 'absolute',
              inset: 0,
              width: '100%',
              padding: 0,
              border: 0,
              borderRadius: radius.control,
              outline: `2px solid ${draft?.isInvalid ? colors.negative : colors.accent}`,
              background: 'none',
              color: colors.text,
              fontFamily,
              fontSize,
              fontVariantNumeric: 'tabular-nums',
              textAlign: 'center',
              // Transparent, not hidden, so that it takes clicks and keyboard focus.
              opacity: isInputShown ? 1 : 0,
            }}
          />
        </View>
        {props.children}
      </View>
      {draft?.isInvalid && (
        <AppText id={errorId} role="alert" variant="footnote" tone="negative">
          {props.errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'flex-end', flexShrink: 1, gap: spacing.xs },
  stackedField: { alignItems: 'flex-start' },
  pill: { flexDirection: 'row', borderRadius: radius.control },
  value: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  text: { paddingHorizontal: spacing.md, textAlign: 'center' },
  hidden: { opacity: 0 },
  sizer: { height: 0, overflow: 'hidden' },
});
