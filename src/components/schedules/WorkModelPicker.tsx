import { StyleSheet, View } from 'react-native';
import { WORK_MODELS, type WorkModel } from '../../domain/records/records';
import { useLocale } from '../../locales/LocaleProvider';
import type { IconName } from '../../theme/icons';
import type { Hue } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export const WORK_MODEL_STYLES: Record<WorkModel, { icon: IconName; hue: Hue }> = {
  simple: { icon: 'clock', hue: 'blue' },
  weeklyHours: { icon: 'calendar', hue: 'teal' },
  teachingLoad: { icon: 'school', hue: 'violet' },
};

export function WorkModelPicker(props: { model: WorkModel; onChange: (model: WorkModel) => void }) {
  const { colors, getHueColor } = useTheme();
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('workTerms.model')} style={styles.group}>
      {WORK_MODELS.map((model) => {
        const isSelected = model === props.model;
        const { icon, hue } = WORK_MODEL_STYLES[model];
        return (
          <Card
            key={model}
            tint={isSelected ? colors.accent : undefined}
            style={[styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}
          >
            <Row
              role="radio"
              aria-checked={isSelected}
              isEmphasized
              icon={icon}
              iconColor={getHueColor(hue)}
              title={t(`workTerms.models.${model}`)}
              subtitle={t(`workTerms.modelHints.${model}`)}
              trailingIcon={isSelected ? 'checkCircle' : 'circle'}
              onPress={() => props.onChange(model)}
            />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs, borderWidth: 2 },
});
