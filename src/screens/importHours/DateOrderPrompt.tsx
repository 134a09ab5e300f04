import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  type AmbiguousDate,
  DATE_ORDERS,
  type DateOrder,
} from '../../domain/imports/csv/dateCells';
import { useLocale } from '../../locales/LocaleProvider';

interface DateOrderPromptProps {
  ambiguousDate: AmbiguousDate;
  onSelect: (dateOrder: DateOrder) => void;
}

export function DateOrderPrompt({ ambiguousDate, onSelect }: DateOrderPromptProps) {
  const { t, formatDate } = useLocale();
  return (
    <EmptyState
      icon="calendar"
      title={t('imports.dateOrder.title', { cell: ambiguousDate.cell })}
      message={t('imports.dateOrder.message')}
    >
      {DATE_ORDERS.map((order) => (
        <Button
          key={order}
          variant="secondary"
          label={formatDate(ambiguousDate[order], 'medium')}
          style={{ alignSelf: 'stretch' }}
          onPress={() => onSelect(order)}
        />
      ))}
    </EmptyState>
  );
}
