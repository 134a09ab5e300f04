import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { TextField } from '../../components/ui/TextField';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../components/ui/useLayout';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  return (
    <View>
      <TextField
        accessibilityLabel={t('entryList.search')}
        placeholder={t(
          isLargeText ? 'entryList.shortSearchPlaceholder' : 'entryList.searchPlaceholder',
        )}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[styles.field, value !== '' && styles.filledField]}
      />
      <View style={[styles.accessory, styles.leading]}>
        <Icon name="search" color={colors.secondaryText} size={18} />
      </View>
      {value !== '' && (
        <Touchable
          accessibilityLabel={t('entryList.clearSearch')}
          onPress={() => onChange('')}
          style={[styles.accessory, styles.trailing]}
        >
          <Icon name="close" color={colors.secondaryText} size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: MIN_TOUCH_SIZE },
  filledField: { paddingRight: MIN_TOUCH_SIZE },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leading: { left: spacing.xs / 2, pointerEvents: 'none' },
  trailing: { right: 0 },
});
