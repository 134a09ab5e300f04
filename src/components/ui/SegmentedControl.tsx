import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments that do not fit on one line wrap. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={props.accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.thumb, { backgroundColor: colors.thumb }]} />}
            <AppText variant={isSelected ? 'footnoteStrong' : 'footnote'} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  thumb: {
    position: 'absolute',
    inset: 3,
    borderRadius: radius.control,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
});
