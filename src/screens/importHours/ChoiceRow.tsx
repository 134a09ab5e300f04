import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, ChoiceChip } from '../../components/ui/ChoiceChip';
import { Row, type RowProps } from '../../components/ui/Row';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  color?: string;
}

interface ChoiceRowProps<Value> extends Omit<RowProps, 'onPress' | 'trailingIcon' | 'children'> {
  choices: readonly Choice<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
}

/** A row that expands to its choices, and collapses when one is selected. */
export function ChoiceRow<Value>({
  choices,
  selected,
  onSelect,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Row
        isEmphasized
        {...rowProps}
        trailingIcon={isExpanded ? 'up' : 'forward'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ChipGroup
          role="radiogroup"
          aria-label={rowProps.title}
          style={[styles.choices, { backgroundColor: colors.background }]}
        >
          {choices.map(({ value, ...chipProps }) => (
            <ChoiceChip
              key={String(value)}
              {...chipProps}
              isSelected={value === selected}
              onPress={() => {
                setIsExpanded(false);
                onSelect(value);
              }}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.field,
  },
});
