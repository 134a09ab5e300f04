import { ChipGroup, ChoiceChip } from '../ui/ChoiceChip';

interface ClassChipsProps {
  accessibilityLabel: string;
  classNames: readonly string[];
  selectedName: string | undefined;
  /** Receives `undefined` when the selected chip is pressed again. */
  onChange: (className: string | undefined) => void;
}

export function ClassChips({ classNames, selectedName, ...props }: ClassChipsProps) {
  if (classNames.length === 0) return null;
  return (
    <ChipGroup role="group" aria-label={props.accessibilityLabel}>
      {classNames.map((name) => (
        <ChoiceChip
          key={name}
          role="checkbox"
          label={name}
          isSelected={name === selectedName}
          onPress={() => props.onChange(name === selectedName ? undefined : name)}
        />
      ))}
    </ChipGroup>
  );
}
