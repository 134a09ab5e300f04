import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

interface LibraryCardProps {
  name: string;
  licence: string;
  copyright: string | null;
  text: string;
}

export function LibraryCard({ name, licence, copyright, text }: LibraryCardProps) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const credit = copyright ? `${licence} · ${copyright}` : licence;
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`${name}, ${credit}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <AppText variant="calloutStrong">{name}</AppText>
          <AppText variant="footnote" tone="secondaryText">
            {credit}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'down' : 'forward'} color={colors.muted} size={16} />
      </Touchable>
      {isExpanded && (
        <View style={styles.licence}>
          {/* iOS draws nothing for one very long text, and a screen reader cannot skip within it. */}
          {text.split('\n\n').map((paragraph, index) => (
            <AppText key={index} selectable variant="footnote">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  licence: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
