import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { estimateLongestWordWidth } from '../../theme/wordWidth';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconChip } from './IconChip';
import { Touchable, type TouchableProps } from './Touchable';
import { useLayout } from './useLayout';

const MIN_TITLE_WIDTH = 76;
const MIN_SUBTITLE_WIDTH = 110;

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  /** The user's note, truncated to two lines. */
  note?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  icon?: IconName;
  /** Defaults to the accent. */
  iconColor?: string;
  /** Makes the title semibold, for a row that represents a record. */
  isEmphasized?: boolean;
  /** Shown under the row. */
  error?: string;
  onPress?: () => void;
  /** The icon at the trailing edge of a pressable row. Defaults to a chevron; `null` shows none. */
  trailingIcon?: IconName | null;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
  /** A control or number at the trailing edge. It moves under the title when text is large. */
  children?: ReactNode;
}

export function Row({ title, subtitle, value, icon, onPress, children, ...props }: RowProps) {
  const { colors } = useTheme();
  const { isLargeText, fontScale } = useLayout();
  const { trailingIcon = onPress ? 'forward' : null } = props;
  // With less width than this beside it, the trailing content wraps under the texts.
  const flexBasis = Math.max(
    subtitle ? MIN_SUBTITLE_WIDTH : MIN_TITLE_WIDTH,
    estimateLongestWordWidth(title, 'calloutStrong') * fontScale,
  );

  const content = (
    <>
      {icon && !isLargeText && <IconChip icon={icon} color={props.iconColor ?? colors.accent} />}
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View style={!isLargeText && [styles.texts, { flexBasis }]}>
          <AppText variant={props.isEmphasized ? 'calloutStrong' : 'callout'}>{title}</AppText>
          {subtitle && (
            <AppText variant="footnote" tone="secondaryText">
              {subtitle}
            </AppText>
          )}
          {!!props.note && (
            <AppText variant="footnote" tone="secondaryText" numberOfLines={2}>
              {props.note}
            </AppText>
          )}
        </View>
        {value && (
          <AppText variant="callout" tone="secondaryText">
            {value}
          </AppText>
        )}
        {children}
      </View>
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          color={props['aria-checked'] ? colors.accent : colors.muted}
          size={trailingIcon === 'forward' ? 16 : 22}
        />
      )}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable
          accessibilityLabel={
            props.accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')
          }
          role={props.role ?? 'button'}
          aria-checked={props['aria-checked']}
          disabled={props.disabled}
          onPress={() => onPress()}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {props.error && <FieldError message={props.error} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1, paddingVertical: spacing.xs },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
