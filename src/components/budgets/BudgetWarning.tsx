import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function BudgetWarning({ message, isExceeded }: { message: string; isExceeded: boolean }) {
  const { colors } = useTheme();
  const tone = isExceeded ? 'negative' : 'warning';
  return (
    <View style={styles.line}>
      <Icon name="warning" color={colors[tone]} size={14} />
      <AppText variant="footnote" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
