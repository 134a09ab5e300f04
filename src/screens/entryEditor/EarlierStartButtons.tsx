import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChoiceChip';
import { Section } from '../../components/ui/Section';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';

const STEP_MINUTES = [5, 10, 20];

export function EarlierStartButtons({ onPress }: { onPress: (minutes: number) => void }) {
  const { t } = useLocale();
  return (
    <Section title={t('entryEditor.startedEarlier')}>
      <ChipGroup>
        {STEP_MINUTES.map((count) => (
          <Button
            key={count}
            variant="secondary"
            isSmall
            isStepper
            label={t('entryEditor.earlierBy', { count })}
            accessibilityLabel={t('entryEditor.earlierBySpoken', { count })}
            onPress={() => onPress(count)}
            style={styles.button}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
