import { View } from 'react-native';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';

interface ChangeScopePickerProps {
  currentFromDate: CalendarDate;
  isCorrection: boolean;
  onChange: (isCorrection: boolean) => void;
}

export function ChangeScopePicker({
  currentFromDate,
  isCorrection,
  onChange,
}: ChangeScopePickerProps) {
  const { t, formatDate } = useLocale();
  const date = formatDate(currentFromDate, 'medium');
  return (
    <Section title={t('settings.scheduleEditor.scope')}>
      <View role="radiogroup" aria-label={t('settings.scheduleEditor.scope')}>
        <RowGroup>
          {(['fromDate', 'correction'] as const).map((scope) => {
            const isSelected = (scope === 'correction') === isCorrection;
            return (
              <Row
                key={scope}
                role="radio"
                aria-checked={isSelected}
                title={t(`settings.scheduleEditor.${scope}`)}
                subtitle={t(`settings.scheduleEditor.${scope}Hint`, { date })}
                trailingIcon={isSelected ? 'checkCircle' : 'circle'}
                onPress={() => onChange(scope === 'correction')}
              />
            );
          })}
        </RowGroup>
      </View>
    </Section>
  );
}
