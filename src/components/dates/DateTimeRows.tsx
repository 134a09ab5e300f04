import { useServices } from '../../hooks/useServices';
import type { DateFieldProps, TimeFieldProps } from '../../services/dateTimeFields';
import { Row, type RowProps } from '../ui/Row';

type FieldRowProps<FieldProps> = Pick<RowProps, 'title' | 'subtitle' | 'error'> &
  Omit<FieldProps, 'accessibilityLabel'>;

export function DateRow({ value, onChange, ...rowProps }: FieldRowProps<DateFieldProps>) {
  const { DateField } = useServices();
  return (
    <Row {...rowProps}>
      <DateField accessibilityLabel={rowProps.title} value={value} onChange={onChange} />
    </Row>
  );
}

export function TimeRow({ value, onChange, ...rowProps }: FieldRowProps<TimeFieldProps>) {
  const { TimeField } = useServices();
  return (
    <Row {...rowProps}>
      <TimeField accessibilityLabel={rowProps.title} value={value} onChange={onChange} />
    </Row>
  );
}
