import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Section } from '../../components/ui/Section';
import { Touchable } from '../../components/ui/Touchable';
import { useLocale } from '../../locales/LocaleProvider';
import { CATEGORY_ICONS, type CategoryIconName, type IconName } from '../../theme/icons';
import { type Hue, HUES } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

const HUE_NAMES = Object.keys(HUES) as Hue[];
const ICON_NAMES = Object.keys(CATEGORY_ICONS) as CategoryIconName[];
const COLUMN_COUNT = 6;

interface Swatch {
  label: string;
  backgroundColor: string;
  icon: IconName | null;
  isSelected: boolean;
  onPress: () => void;
}

function SwatchGrid({ title, swatches }: { title: string; swatches: readonly Swatch[] }) {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title} style={styles.grid}>
        {swatches.map(({ label, backgroundColor, icon, isSelected, onPress }) => (
          <Touchable
            key={label}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor }]}>
              {icon && (
                <Icon name={icon} color={colors[isSelected ? 'onSolid' : 'secondaryText']} />
              )}
            </View>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

/** `colour` is the stored light-theme color. */
export function ColorPicker(props: { colour: string; onChange: (colour: string) => void }) {
  const { t } = useLocale();
  const { getHueColor } = useTheme();
  const swatches = HUE_NAMES.map((hue): Swatch => {
    const isSelected = HUES[hue].light === props.colour.toUpperCase();
    return {
      label: t(`categories.hues.${hue}`),
      backgroundColor: getHueColor(hue),
      icon: isSelected ? 'check' : null,
      isSelected,
      onPress: () => props.onChange(HUES[hue].light),
    };
  });
  return <SwatchGrid title={t('categories.editor.color')} swatches={swatches} />;
}

interface IconPickerProps {
  icon: CategoryIconName;
  /** Fills the selected icon. */
  color: string;
  onChange: (icon: CategoryIconName) => void;
}

export function IconPicker(props: IconPickerProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const swatches = ICON_NAMES.map((icon): Swatch => ({
    label: t(`categories.icons.${icon}`),
    backgroundColor: icon === props.icon ? props.color : colors.fill,
    icon,
    isSelected: icon === props.icon,
    onPress: () => props.onChange(icon),
  }));
  return <SwatchGrid title={t('categories.editor.icon')} swatches={swatches} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  cell: {
    alignItems: 'center',
    // Rounded down, so that layout rounding never wraps the last column.
    flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`,
    flexGrow: 1,
    paddingVertical: spacing.xs,
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.pill,
  },
});
